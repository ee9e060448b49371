import { chooseExport } from '../browser/support/restoreActions';
import { createExportFile } from '../support/createExportFile';
import { expect, navigateTo, test } from './screenshotTest';

function press(page, name) {
  return page.getByRole('button', { name }).click();
}

test('settings', async ({ page, openApp, capture }) => {
  await openApp();
  await navigateTo(page, '/settings');
  await capture('settings');
  await press(page, 'Timeout');
  await capture('settings-timeout');
  await press(page, 'Close');
  await press(page, /^Export/);
  await capture('settings-export');
  await press(page, 'Close');
  await page.getByText(/^Pretap \d/).scrollIntoViewIfNeeded();
  await capture('settings-end');
  await press(page, 'Delete all data');
  await capture('settings-delete-all');
});

test('retention', async ({ page, openApp, capture }) => {
  await openApp();
  await page.evaluate(
    async (text) => {
      const { backup } = window.previewDevice.services;
      await backup.restore(await backup.previewRestore(new TextEncoder().encode(text)));
    },
    JSON.stringify(createExportFile({ scanCount: 200, maxAgeDays: 80 })),
  );
  await navigateTo(page, '/settings');
  await press(page, 'Keep history for');
  await page.getByRole('radio', { name: '30' }).click();
  await expect(page.getByText(/^Deletes/)).toBeVisible();
  await capture('settings-retention');
  await press(page, /^Save$/);
  await capture('settings-retention-confirm');
});

test('restore', async ({ page, openApp, capture }) => {
  await openApp();
  await navigateTo(page, '/settings/restore');
  await capture('restore-start');
  await chooseExport(page, 'bad.test\nworse.test\n');
  await expect(page.getByText('This file can’t be restored')).toBeVisible();
  await capture('restore-refused');
  const content = JSON.stringify(createExportFile({ scanCount: 320, entryCount: 12_408, maxAgeDays: 400 }));
  await chooseExport(page, content);
  await expect(page.getByText('Ready to restore')).toBeVisible();
  await capture('restore-preview');
  await press(page, 'Add to this phone');
  await expect(page.getByText('Your data is back')).toBeVisible({ timeout: 20_000 });
  await capture('restore-done');
  await press(page, 'Done');
  await navigateTo(page, '/settings/restore');
  await chooseExport(page, content);
  await expect(page.getByText('Nothing new in this file')).toBeVisible({ timeout: 20_000 });
  await capture('restore-nothing-new');
});

test('progress', async ({ page, openApp, capture }) => {
  await openApp();
  // Holds each step at 40%, which otherwise passes too quickly to photograph.
  const holdStep = (methodName) =>
    page.evaluate((name) => {
      window.previewDevice.services.backup[name] = (...parameters) =>
        new Promise(() => parameters.at(-1).onProgress(0.4));
    }, methodName);
  await navigateTo(page, '/settings');
  await holdStep('shareExport');
  await press(page, /^Export/);
  await press(page, 'Save or share file');
  await capture('settings-export-progress');
  await press(page, 'Cancel');
  await press(page, /^Restore/);
  await chooseExport(page, JSON.stringify(createExportFile({ scanCount: 48, entryCount: 900 })));
  await holdStep('restore');
  await press(page, 'Add to this phone');
  await capture('restore-progress');
  await press(page, 'Back');
  await capture('restore-stop');
  await press(page, 'Stop');
  await holdStep('previewRestore');
  await press(page, /^Restore/);
  await chooseExport(page, '{}');
  await capture('restore-reading');
});

for (const [pageName, lastText] of [
  ['privacy', 'Erase it'],
  ['scoring', 'No scanner catches everything'],
  ['credits', 'Ionicons'],
]) {
  test(`${pageName} page`, async ({ page, openApp, capture }) => {
    await openApp();
    await navigateTo(page, `/settings/${pageName}`);
    await capture(`settings-${pageName}`);
    await page.getByText(lastText).scrollIntoViewIfNeeded();
    await capture(`settings-${pageName}-end`);
  });
}

test('license notice', async ({ page, openApp, capture }) => {
  await openApp();
  await navigateTo(page, '/settings/credits');
  await page.getByRole('button', { name: /^SCOWL/ }).click();
  await capture('settings-license');
});
