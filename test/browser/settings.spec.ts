import { readFileSync } from 'node:fs';
import { createExportFile } from '../support/createExportFile';
import { expect, navigateTo, test } from './support/previewTest';
import { chooseExport } from './support/restoreActions';

function press(page, name) {
  return page.getByRole('button', { name }).click();
}

test('dragging the slider past its end stops at the maximum', async ({ page, openApp }) => {
  await openApp();
  await navigateTo(page, '/settings');
  await press(page, 'Keep history for');

  await page.getByRole('slider').hover();
  await page.mouse.down();
  await page.mouse.move(page.viewportSize().width - 1, 300, { steps: 5 });
  await page.mouse.up();
  await press(page, /^Save$/);

  await expect(page.getByRole('button', { name: 'Keep history for, 365 days' })).toBeVisible();
});

test('a restored file is exported again, on expo-sqlite', async ({ page, openApp }) => {
  const file = createExportFile({ scanCount: 30, entryCount: 1200 });
  await openApp();
  await navigateTo(page, '/settings');

  await press(page, /^Restore/);
  await chooseExport(page, JSON.stringify(file));
  await press(page, 'Add to this phone');
  await press(page, 'Done');
  await press(page, /^Export/);
  const download = page.waitForEvent('download');
  await press(page, 'Save or share file');

  const exportedFile = JSON.parse(readFileSync(await (await download).path(), 'utf8'));
  expect(exportedFile).toEqual({ ...file, exportedAt: expect.any(Number) });
});

test('Delete all data completes on expo-sqlite', async ({ page, openApp }) => {
  await openApp();
  await navigateTo(page, '/settings');

  await press(page, /^Delete all data/);
  await press(page, /^Delete all$/);

  await expect(page.getByText('All your data was deleted')).toBeVisible();
});

test('first run follows a swipe and ends in the shield’s setup', async ({ page, openApp }) => {
  await openApp({ isOnboarded: false });

  await page.getByTestId('slides').hover();
  await page.mouse.wheel(page.viewportSize().width, 0);
  await expect(page.getByRole('heading', { name: 'Get warned in time' })).toBeInViewport();
  await press(page, 'Next');
  await press(page, 'Turn on the shield');

  await expect(page).toHaveURL(/\/shield\/setup$/);
});
