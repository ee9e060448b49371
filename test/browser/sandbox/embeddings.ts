import type { Page } from '@playwright/test';
import type { PageInspection, PageInspectionRequest } from '../../../src/platform/PageInspector';
import { InspectionQueue } from '../../../src/platform/pageInspector/InspectionQueue';
import type { RecordingServer } from './RecordingServer';

type Inspect = (request: Omit<PageInspectionRequest, 'signal'>) => Promise<PageInspection>;

/** Makes `page` act as the phone's web view: about:blank at the top, and the message bridge in every frame. */
export async function embedAsWebView(page: Page): Promise<Inspect> {
  const queue = new InspectionQueue();
  queue.registerHost();
  await page.exposeFunction('postToApp', (message) => queue.getSession()?.onMessage(message));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (message) => postToApp(message) };');

  const loadWrapper = async (wrapperDocument: string) => {
    await page.goto('about:blank');
    await page.setContent(wrapperDocument, { waitUntil: 'commit' });
  };
  let loading = Promise.resolve();
  queue.subscribe(() => {
    const session = queue.getSession();
    if (session) loading = loadWrapper(session.wrapperDocument);
  });

  return async (request) => {
    const inspection = await queue.inspectPage({ ...request, signal: new AbortController().signal });
    await loading;
    return inspection;
  };
}

/** Opens a page that holds a text field and the preview's stand-in. `harnessScript` is harness.tsx, bundled. */
export async function embedInPreview(
  page: Page,
  server: RecordingServer,
  harnessScript: string,
): Promise<Inspect> {
  server.serve('/harness.js', harnessScript);
  server.serve(
    '/',
    '<meta charset="utf-8"><link rel="icon" href="data:,"><input aria-label="Link"><script src="/harness.js"></script>',
    'text/html',
  );
  await page.goto(`http://127.0.0.1:${server.port}/`);
  return (request) => page.evaluate((value) => window.inspectPage(value), request);
}
