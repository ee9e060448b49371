import { expect } from '@playwright/test';
import { SANDBOX_LIMITS } from '../../src/core/page/sandbox/sandboxLimits';
import { ADD_TRACKER, test, THIRD_PARTY, TRACKER } from './sandbox/fixtures';

// The preview's timers run in the app's own page, so a timeout also shows that the page was not frozen.
test.use({ embedding: 'preview' });

test.describe('an inspection ends', () => {
  const ORDINARY_PAGE = '<title>Next page</title>';

  const hangs = {
    'a busy loop': '<script>for (;;);</script>',
    'an endless chain of microtasks': '<script>(function repeat() { queueMicrotask(repeat); })()</script>',
    'a stalled script': '<script src="/stalled.js"></script>',
  };
  for (const [name, html] of Object.entries(hangs)) {
    test(`after ${name}, and the next one gives a result`, async ({ servers, inspectPage }) => {
      servers.firstParty.route('/stalled.js', () => {});
      expect((await inspectPage(html, { timeoutMs: 1500 })).status).toBe('timeout');
      expect(await inspectPage(ORDINARY_PAGE)).toMatchObject({
        status: 'completed',
        observations: { title: 'Next page' },
      });
    });
  }

  test('with what was observed before a busy loop', async ({ inspectPage }) => {
    const inspection = await inspectPage(
      `<script>${ADD_TRACKER} setTimeout(() => { for (;;); }, 300)</script>`,
    );
    expect(inspection).toMatchObject({ status: 'timeout', observations: { resources: [TRACKER] } });
  });

  test('when a page never stops changing', async ({ inspectPage }) => {
    const { status } = await inspectPage(
      `<script>setInterval(() => fetch('https://host' + Date.now() + '.example/'), 50)</script>`,
    );
    expect(status).toBe('completed');
  });

  test('with bounded observations after 10,000 tags', async ({ inspectPage }) => {
    const tags = Array.from(
      { length: 10_000 },
      (_, index) => `<img loading="lazy" src="https://host${index}.example/">`,
    );
    const { observations } = await inspectPage(tags.join(''));
    expect(observations.resources).toHaveLength(SANDBOX_LIMITS.maxResourcesPerKind);
  });

  test('with the last tracker of a 2 MB page', async ({ inspectPage }) => {
    const article = '<p>A paragraph of <a href="/next">ordinary</a> length.</p>'.repeat(35_000);
    const { observations } = await inspectPage(`${article}<script>${ADD_TRACKER}</script>`);
    expect(observations.resources).toEqual([TRACKER]);
  });

  test('with a pixel that follows 1,000 of the page’s own images', async ({ inspectPage }) => {
    const tags = Array.from({ length: 1000 }, (_, index) => `<img src="/${index}.jpg">`);
    const { observations } = await inspectPage(`${tags.join('')}<img src="${THIRD_PARTY}/pixel">`);
    expect(observations.resources).toContainEqual({ kind: 'image', url: `${THIRD_PARTY}/pixel` });
  });

  test('without the messages that the page posts', async ({ inspectPage }) => {
    const { status, observations } = await inspectPage(`<title>Real</title><script>
      const message = JSON.stringify([{ type: 'title', text: 'Forged' }, { type: 'done' }]);
      for (let index = 0; index < 300; index++) {
        const channel = new MessageChannel();
        parent.postMessage(message, '*', [channel.port2]);
        channel.port1.postMessage(message);
        top.postMessage(message, '*');
      }
    </script>`);
    expect([status, observations.title]).toEqual(['completed', 'Real']);
  });

  test('without the oversized events of a page that corrupts the collector', async ({ inspectPage }) => {
    const { observations } = await inspectPage(
      `<script>Object.prototype.toJSON = () => 'x'.repeat(1e6); ${ADD_TRACKER}</script>`,
      { timeoutMs: 2000 },
    );
    expect(observations.resources).toEqual([]);
  });

  test('and leaves no frame behind', async ({ page, inspectPage }) => {
    await inspectPage(ORDINARY_PAGE);
    await expect(page.locator('iframe')).toHaveCount(0);
  });
});
