import { expect, scanFromHome, test } from './screenshotTest';

test('home', async ({ page, openApp, capture }) => {
  await openApp();
  await capture('home-first-use');

  await page.evaluate(() => window.previewDevice.loadSampleData());
  await expect(page.getByText('paypa1-login.example')).toBeVisible();
  await expect(page.getByText('Checking…')).toBeHidden();
  await capture('home');

  await page.evaluate(() => window.previewDevice.standIns.networkMonitor.setNetwork('offline'));
  await scanFromHome(page, 'ftp://x');
  await capture('home-offline-error');
});

test('pasted message', async ({ page, openApp, capture }) => {
  await openApp();
  await page.getByLabel('Link or message').fill('Parcel on hold.\nPay the fee:\nparcel-fee.top/track');
  await capture('home-message');
});

test('several links', async ({ page, openApp, capture }) => {
  await openApp();
  await scanFromHome(
    page,
    'Parcel held: usps-redelivery-fee.top/track, see https://www.usps.com/help or https://a.very.long.chain.of.subdomains.shop.example/orders/123',
  );
  await expect(page.getByText('Which link?')).toBeVisible();
  await capture('home-link-picker');
});
