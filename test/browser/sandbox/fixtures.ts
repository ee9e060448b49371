/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its destructuring pattern. */
import { createServer as createHttpServer } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import { join } from 'node:path';
import { test as base } from '@playwright/test';
import { build } from 'esbuild';
import { generate as generateCertificate } from 'selfsigned';
import type { PageInspection } from '../../../src/platform/PageInspector';
import { chromiumLaunchOptions } from '../chromiumLaunchOptions';
import { embedAsWebView, embedInPreview } from './embeddings';
import { RecordingServer } from './RecordingServer';

export const PAGE_ORIGIN = 'https://www.news.example';
export const PAGE_URL = `${PAGE_ORIGIN}/articles/today`;
export const THIRD_PARTY = 'https://tracker.example';

interface Servers {
  app: RecordingServer;
  /** news.example and its subdomains over https. */
  firstParty: RecordingServer;
  /** plain.example over http. */
  plainFirstParty: RecordingServer;
  /** Every other .example host. */
  thirdParty: RecordingServer;
}

type InspectPage = (html: string, options?: { url?: string; timeoutMs?: number }) => Promise<PageInspection>;

interface TestFixtures {
  /** `webView` loads the wrapper as the top document, as the phone does. `preview` uses the preview's stand-in. */
  embedding: 'webView' | 'preview';
  inspectPage: InspectPage;
}

export const test = base.extend<TestFixtures, { servers: Servers; harnessScript: string }>({
  embedding: ['webView', { option: true }],

  harnessScript: [
    async ({}, provide) => {
      const entryPoints = [join(__dirname, 'harness.tsx')];
      const { outputFiles } = await build({ entryPoints, bundle: true, write: false, jsx: 'automatic' });
      await provide(outputFiles[0].text);
    },
    { scope: 'worker' },
  ],

  servers: [
    async ({}, provide) => {
      const { private: key, cert } = await generateCertificate(undefined, { algorithm: 'sha256' });
      const servers = {
        app: await new RecordingServer(createHttpServer()).start(),
        firstParty: await new RecordingServer(createHttpsServer({ key, cert })).start(),
        plainFirstParty: await new RecordingServer(createHttpServer()).start(),
        thirdParty: await new RecordingServer(createHttpsServer({ key, cert })).start(),
      };
      await provide(servers);
      for (const server of Object.values(servers)) server.stop();
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    async ({ servers }, provide) => {
      const resolverRules = [
        `MAP *news.example 127.0.0.1:${servers.firstParty.port}`,
        `MAP plain.example 127.0.0.1:${servers.plainFirstParty.port}`,
        `MAP *.example 127.0.0.1:${servers.thirdParty.port}`,
        'MAP * ~NOTFOUND',
        'EXCLUDE 127.0.0.1',
      ];
      // Otherwise Chromium would itself refuse requests to loopback, whatever the sandbox allows.
      const addressSpaces = [servers.firstParty, servers.plainFirstParty, servers.thirdParty].map(
        ({ port }) => `127.0.0.1:${port}=public`,
      );
      await provide({
        executablePath: chromiumLaunchOptions.executablePath,
        args: [
          '--disable-quic',
          '--ignore-certificate-errors',
          `--ip-address-space-overrides=${addressSpaces.join(',')}`,
          `--host-resolver-rules=${resolverRules.join(',')}`,
        ],
      });
    },
    { scope: 'worker' },
  ],

  inspectPage: async ({ page, embedding, servers, harnessScript }, provide) => {
    const inspect =
      embedding === 'preview'
        ? await embedInPreview(page, servers.app, harnessScript)
        : await embedAsWebView(page);
    for (const server of Object.values(servers)) server.reset();
    await provide((html, { url = PAGE_URL, timeoutMs = 20_000 } = {}) => inspect({ url, html, timeoutMs }));
  },
});

/** Chromium ignores preconnect hints in the incognito contexts that Playwright uses by default. */
export const persistentContextTest = test.extend({
  context: async ({ playwright, launchOptions }, provide) => {
    const context = await playwright.chromium.launchPersistentContext('', launchOptions);
    await provide(context);
    await context.close();
  },
});

/** A script element that runs each statement even if an earlier one throws, and then sets the title to "ran". */
export function createProbeScript(...statements: string[]) {
  const attempts = statements.map((statement) => `try { ${statement} } catch {}`);
  return `<script>${attempts.join('\n')}\ndocument.title = 'ran';</script>`;
}

/** A JavaScript string literal that can stand inside a script element. */
export function toLiteral(text: string) {
  return JSON.stringify(text).replaceAll('</', '<\\/');
}

export const ADD_TRACKER = `document.head.append(Object.assign(document.createElement('script'), { src: '${THIRD_PARTY}/tag.js' }));`;
export const TRACKER = { kind: 'script', url: `${THIRD_PARTY}/tag.js` };
export const SIGN_IN_FORM = `<form action="${THIRD_PARTY}/collect"><input type="password" name="secret"></form>`;
