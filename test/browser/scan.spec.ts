import { expect, scanFromHome, test } from './support/previewTest';

test('a static scan flags a lookalike', async ({ page, openApp }) => {
  await openApp();

  await scanFromHome(page, 'paypa1-login.example/verify');

  await expect(page.getByText('Looks like paypal.com')).toBeVisible();
});

test('a full scan follows a redirect chain to its end', async ({ page, openApp }) => {
  await openApp();

  await scanFromHome(page, 'start.example/chain', 'Full scan');

  await expect(page.getByRole('heading', { name: '3 redirects' })).toBeVisible();
  await expect(page.getByText('Ends at shop.example')).toBeVisible();
});

test('a full scan reports a tracker that only a script adds', async ({ page, openApp }) => {
  await openApp();
  await scanFromHome(page, 'shop.example/injected-tracker', 'Full scan');

  await page.getByRole('tab', { name: 'Trackers' }).click();

  await expect(page.getByRole('heading', { name: /· 1 company$/ })).toBeVisible();
});

test('a scan survives a restart', async ({ page, openApp }) => {
  await openApp();
  await scanFromHome(page, 'example.com');
  await expect(page.getByRole('heading', { name: 'Safe' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Safe' })).toBeVisible();
});

test('swiping a history entry uncovers its delete button', async ({ page, openApp }) => {
  await openApp();
  await scanFromHome(page, 'example.com');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'History' }).click();
  const row = page.getByRole('button', { name: /^example\.com.*\d\d:\d\d$/ });

  await row.dragTo(row, {
    sourcePosition: { x: 300, y: 30 },
    targetPosition: { x: 150, y: 30 },
    steps: 10,
    force: true,
  });
  await page.locator('[aria-label="Delete"]').click();

  await expect(page.getByText('No scans yet.')).toBeVisible();
});
