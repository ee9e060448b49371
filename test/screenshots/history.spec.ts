import { expect, test } from './screenshotTest';

test('history', async ({ page, openApp, capture }) => {
  await openApp();
  await page.getByRole('tab', { name: 'History' }).click();
  await capture('history-empty');

  await page.evaluate(() => window.previewDevice.loadSampleData());
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  await capture('history');

  await page.getByRole('button', { name: 'Kind: All kinds' }).click();
  await capture('history-filter');
  await page.getByRole('radio', { name: 'Shield alerts' }).click();
  await page.getByRole('searchbox').fill('100%');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await capture('history-no-match');

  await page.getByRole('button', { name: 'Clear history' }).click();
  await capture('history-clear');
});

test('long history', async ({ page, openApp, capture }) => {
  await openApp();
  await page.evaluate(async () => {
    const { services, normalizeUrl } = window.previewDevice;
    for (let index = 0; index < 60; index += 1) {
      const host =
        index % 2
          ? `secure.login.accounts.customer-${index}.billing.example`
          : `a-very-long-registrable-domain-name-${index}.example`;
      await services.scans.runStaticScan(normalizeUrl(host), { trigger: 'manual' });
    }
  });
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText('Today')).toBeVisible();
  await page.mouse.move(330, 300);
  await page.mouse.down();
  await page.mouse.move(200, 300, { steps: 10 });
  await page.mouse.up();
  await capture('history-swipe');

  await page.mouse.click(335, 300);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await capture('history-undo');
});
