import { test as base, expect } from '@playwright/test';
import { startProxy } from '../../../dev/server/startProxy';
import { startTestServer } from '../../server/startTestServer';
import { servePreview } from './servePreview';

/**
 * Adds two fixtures. `server` answers for the fixture hosts. `openApp` loads the app, on an empty database and
 * past the first-run slides unless `isOnboarded` is false. In the page, `window.previewDevice` drives the device.
 */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.close();
  },

  openApp: async ({ page, server }, provide) => {
    const preview = await servePreview();
    const proxy = await startProxy({
      previewOrigin: preview.origin,
      testServerPort: server.port,
      allowsRealHosts: false,
    });
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    // The preview's dialogs stand in for system screens, where the user agrees.
    page.on('dialog', (dialog) => dialog.accept());

    await provide(async (options = {}) => {
      const previewOptions = { proxyOrigin: proxy.origin, isOnboarded: true, ...options };
      await page.addInitScript(
        (injectedOptions) => (window.previewOptions = injectedOptions),
        previewOptions,
      );
      await page.goto(preview.origin);
      await expect(page.getByRole('heading').first()).toBeVisible();
    });

    await page.close();
    await Promise.all([proxy.close(), preview.close()]);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

export function navigateTo(page, path) {
  return page.evaluate((href) => window.previewDevice.router.navigate(href), path);
}

/** Scans `text` from Home. `buttonName` is "Static scan" or "Full scan". */
export async function scanFromHome(page, text, buttonName = 'Static scan') {
  await page.getByLabel('Link or message').fill(text);
  await page.getByRole('button', { name: buttonName, exact: true }).click();
}
