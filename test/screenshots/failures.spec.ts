import { navigateTo, test } from './screenshotTest';

test('unknown route', async ({ page, openApp, capture }) => {
  await openApp();
  await navigateTo(page, '/nowhere');
  await capture('failure-unknown-route');
});

test('database that cannot open', async ({ openApp, capture }) => {
  await openApp({ isOnboarded: false, databaseFailure: 'file is not a database' });
  await capture('failure-database');
});

test('full disk at launch', async ({ openApp, capture }) => {
  await openApp({ isOnboarded: false, databaseFailure: 'database or disk is full' });
  await capture('failure-disk-full');
});

test('render error', async ({ page, openApp, capture }) => {
  await openApp();
  await page.evaluate(() => {
    const malformedResult = { scan: { normalizedUrl: 'https://a.test/' } };
    window.previewDevice.services.scans.getScanWithChildren = async () => malformedResult;
  });
  await navigateTo(page, '/scan/malformed');
  await page.getByText('This screen ran into a problem').waitFor();
  await capture('failure-render-error');
});
