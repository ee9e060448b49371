import { expect, navigateTo, scanFromHome, test } from './screenshotTest';

async function waitForResult(page) {
  await expect(page.getByRole('button', { name: 'Share result' })).toBeVisible();
}

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

const RESULTS = [
  ['result-lookalike', 'paypa1-login.example/verify', 'Static scan'],
  ['result-safe-static', 'https://en.wikipedia.org/wiki/Phishing?utm_source=newsletter', 'Static scan'],
  [
    'result-long-link',
    `https://paypal.com.${'secure-account-review.'.repeat(4)}check.example/${'session/'.repeat(20)}`,
    'Static scan',
  ],
  ['result-homograph', 'https://pаypal.com/', 'Static scan'],
  ['result-wrapper', 'https://www.google.com/url?q=https://paypa1-login.example/', 'Static scan'],
  ['result-redirects', 'start.example/chain', 'Full scan'],
  ['result-ends-at-ip', 'start.example/to-ip', 'Full scan'],
  ['result-scam-page', 'portal.example/brand-sign-in', 'Full scan'],
  ['result-failed', 'example.com', 'Full scan'],
];

for (const [name, link, buttonName] of RESULTS) {
  test(name, async ({ page, openApp, capture }) => {
    await openApp();
    await scanFromHome(page, link, buttonName);
    await waitForResult(page);
    await capture(name);
  });
}

test('headers and trackers', async ({ page, openApp, capture }) => {
  await openApp();
  await scanFromHome(page, 'daily.example/news', 'Full scan');
  await waitForResult(page);
  await openTab(page, 'Trackers');
  await capture('result-trackers');
  await openTab(page, 'Headers');
  await capture('result-headers');
});

test('cookies', async ({ page, openApp, capture }) => {
  await openApp();
  await scanFromHome(page, 'shop.example/cookies', 'Full scan');
  await waitForResult(page);
  await openTab(page, 'Headers');
  await page.getByText('1 cookie without Secure').scrollIntoViewIfNeeded();
  await capture('result-cookies');
});

test('running scan', async ({ page, openApp, capture }) => {
  await openApp();
  await page.evaluate(() => window.previewDevice.services.settings.updateSettings({ timeoutSec: 30 }));
  await scanFromHome(page, 'slow.example/stalled', 'Full scan');
  await expect(page.getByText('Following the link')).toBeVisible();
  await capture('result-running');
});

test('IOC hit', async ({ page, openApp, capture }) => {
  await openApp();
  await page.evaluate(() =>
    window.previewDevice.services.iocLists.createList('Mine', {
      type: null,
      value: 'bad.test',
      note: 'Seen in a text message',
    }),
  );
  await scanFromHome(page, 'https://bad.test/x');
  await waitForResult(page);
  await capture('result-ioc-hit');
  await page.evaluate(() => window.previewDevice.standIns.networkMonitor.setNetwork('offline'));
  await openTab(page, 'Redirects');
  await capture('result-offline-not-scanned');
  await page.getByRole('button', { name: 'Open anyway' }).click();
  await capture('result-open-anyway');
});

test('deleted scan', async ({ page, openApp, capture }) => {
  await openApp();
  await navigateTo(page, '/scan/deleted');
  await expect(page.getByText('This scan is gone')).toBeVisible();
  await capture('result-not-found');
});
