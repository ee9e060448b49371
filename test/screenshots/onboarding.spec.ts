import { test } from './screenshotTest';

test('first run', async ({ page, openApp, capture }) => {
  await openApp({ isOnboarded: false });
  await capture('onboarding-check');
  await page.getByRole('button', { name: 'Next' }).click();
  await page.waitForTimeout(600);
  await capture('onboarding-shield');
  await page.getByRole('button', { name: 'Next' }).click();
  await page.waitForTimeout(600);
  await capture('onboarding-privacy');
});

test('first run on a phone without the shield', async ({ page, openApp, capture }) => {
  await openApp({ isOnboarded: false });
  await page.evaluate(() => (window.previewDevice.standIns.notificationSource.isSupported = false));
  await page.getByRole('button', { name: 'Next' }).click();
  await page.waitForTimeout(600);
  await capture('onboarding-shield-unsupported');
});
