import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listNonEmptyTables, scanAtAge } from '../support/backups';
import { createExportFile } from '../support/createExportFile';
import { navigateTo, openTab, press, renderApp, restartApp, setUpDevice } from '../support/renderApp';
import { executeSql, listScans } from '../support/shieldActions';

const getDevice = setUpDevice();

async function openSettings() {
  await renderApp(getDevice());
  await openTab('Settings');
}

async function chooseRetention(days) {
  await press(/^Keep history for/);
  await press(days, 'radio');
}

async function chooseRestoreFile(content) {
  getDevice().standIns.fileStore.setNextFile('export.json', content);
  await press(/^Restore/);
  await press('Choose export file');
}

function adjustSlider(name, actionName) {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('check 1: a fresh install has no history and no IOC lists', async () => {
  await renderApp(getDevice(), { isOnboarded: false });
  await press('Skip');

  await openTab('History');
  expect(await screen.findByText('No scans yet.')).toBeOnTheScreen();
  await openTab('Lists');
  expect(await screen.findByText(/^No .*lists yet/)).toBeOnTheScreen();
  expect(await listNonEmptyTables(getDevice())).toEqual(['settings', 'shield_status']);
});

test('check 12: with retention at 7 days, an 8-day-old scan is gone after a restart', async () => {
  await scanAtAge(getDevice(), 'old.example', 8);
  await scanAtAge(getDevice(), 'recent.example', 6);
  await openSettings();

  await chooseRetention('7');
  await press('Save');
  await press('Delete');
  await waitFor(() => expect(screen.queryByText('Save')).toBeNull());
  await restartApp(getDevice());
  await openTab('History');

  expect(await screen.findByRole('button', { name: /recent\.example/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /old\.example/ })).toBeNull();
});

test('check 12: a scan that passes the limit while the app is closed is gone at launch', async () => {
  await getDevice().services.settings.updateSettings({ retentionDays: 7 });
  await scanAtAge(getDevice(), 'old.example', 8);

  await renderApp(getDevice());
  await openTab('History');

  expect(await screen.findByText('No scans yet.')).toBeOnTheScreen();
});

test('shortening retention says how much it deletes, and cancelling keeps it all', async () => {
  await scanAtAge(getDevice(), 'old.example', 8);
  await openSettings();

  await chooseRetention('7');
  await press('Save');
  await screen.findByText('Delete 1 history item?');
  await press('Cancel');
  await restartApp(getDevice());

  expect(await listScans(getDevice())).toHaveLength(1);
});

test('a limit survives a restart', async () => {
  await openSettings();

  await press(/^Timeout/);
  await press('Increase');
  await press('Save');
  await screen.findByRole('button', { name: 'Timeout, 16 seconds' });
  await restartApp(getDevice());
  await openTab('Settings');

  expect(await screen.findByRole('button', { name: 'Timeout, 16 seconds' })).toBeOnTheScreen();
});

test('the controls stop at the end of the range', async () => {
  await openSettings();
  await press(/^Maximum redirects/);
  await press('1', 'radio');

  adjustSlider('Maximum redirects', 'decrement');

  expect(screen.getByText('1 redirect')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Decrease' })).toBeDisabled();
});

test('a failed save is shown in the sheet, which keeps the value', async () => {
  await openSettings();
  await executeSql(
    getDevice(),
    `CREATE TRIGGER full_disk BEFORE UPDATE ON settings BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`,
  );

  await chooseRetention('365');
  await press('Save');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByText('365 days')).toBeOnTheScreen();
});

test('export warns about its content, then shares the file', async () => {
  await scanAtAge(getDevice(), 'recent.example', 0);
  await openSettings();
  const { sharedFiles } = getDevice().standIns.fileStore;

  await press(/^Export/);
  await screen.findByText(/links you checked and your feed addresses/);
  await press('Save or share file');

  await waitFor(() => expect(screen.queryByText('Keep this file private')).toBeNull());
  expect(JSON.parse(sharedFiles[0].text)).toMatchObject({ version: 1, scans: [{ url: 'recent.example' }] });
});

test('restored history older than the retention setting survives a restart', async () => {
  await openSettings();

  await chooseRestoreFile(JSON.stringify(createExportFile({ maxAgeDays: 100 })));
  await screen.findByRole('switch', { name: 'Keep history for 180 days', checked: true });
  await press('Add to this phone');
  await screen.findByText('Your data is back');
  await restartApp(getDevice());

  expect(await listScans(getDevice())).toHaveLength(2);
});

test('declining the longer retention says what will be deleted', async () => {
  await openSettings();
  await chooseRestoreFile(JSON.stringify(createExportFile({ maxAgeDays: 100 })));

  await press('Keep history for 180 days', 'switch');

  expect(await screen.findByText('1 history item over 90 days old won’t be kept.')).toBeOnTheScreen();
});

test('a file that is no export gets a message', async () => {
  await openSettings();

  await chooseRestoreFile('bad.test');

  expect(await screen.findByText(/This isn’t a Pretap export/)).toBeOnTheScreen();
});

test('Delete all data asks first, then returns to first run', async () => {
  await scanAtAge(getDevice(), 'recent.example', 0);
  await openSettings();

  await press(/^Delete all data/);
  await press('Delete all');

  expect(await screen.findByText('All your data was deleted')).toBeOnTheScreen();
  await press('Skip');
  await openTab('History');
  expect(await screen.findByText('No scans yet.')).toBeOnTheScreen();
});

test('the scoring page shows the verdicts’ ranges', async () => {
  await renderApp(getDevice());

  await navigateTo('/settings/scoring');

  expect(await screen.findByText('20 to 49')).toBeOnTheScreen();
});

test('Credits shows the notice that a license requires', async () => {
  await renderApp(getDevice());
  await navigateTo('/settings/credits');

  await press(/^SCOWL/);

  expect(await screen.findByText(/distribute and sell these word lists/)).toBeOnTheScreen();
});
