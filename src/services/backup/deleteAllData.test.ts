import { exportData, listNonEmptyTables, readDatabaseFiles } from '../../../test/support/backups';
import { runFullScan } from '../../../test/support/dynamicScans';
import { createDomainLines, importText } from '../../../test/support/iocLists';
import { enableShield, IP_LINK, postMessage } from '../../../test/support/shieldActions';
import { TestDevice } from '../../../test/support/TestDevice';
import { DEFAULT_SHIELD_CONFIG } from '../../core/model/shield';

const MARKER = 'marker-4f9c';

let device;
beforeEach(async () => {
  device = await TestDevice.create();
  const { feeds, settings, shield } = device.services;
  await enableShield(device);
  await settings.updateSettings({ timeoutSec: 20 });
  await importText(device, `${MARKER}.txt`, createDomainLines(3000, MARKER));
  await feeds.addFeed({ url: `https://feeds.example/${MARKER}`, name: '', format: null });
  await runFullScan(device, `${MARKER}.example/landing`);
  await shield.setAppIgnored(`example.${MARKER}`, true);
  await shield.trustedHosts.restoreHost({ host: `${MARKER}.example`, createdAt: 0 });
  device.standIns.networkMonitor.setNetwork('offline');
  await postMessage(device, `${IP_LINK}?${MARKER}`, `app.${MARKER}`);
  await exportData(device);
});
afterEach(() => device.dispose());

test('no table keeps a row, except the shield’s new status', async () => {
  await device.services.backup.deleteAllData();

  expect(await listNonEmptyTables(device)).toEqual(['shield_status']);
});

test('the database’s files keep none of the deleted bytes', async () => {
  expect(readDatabaseFiles(device)).toContain(MARKER);

  await device.services.backup.deleteAllData();

  expect(readDatabaseFiles(device).includes(MARKER)).toBe(false);
});

test('the shield returns to its defaults and stores nothing more', async () => {
  await device.services.backup.deleteAllData();
  await postMessage(device, IP_LINK);

  expect((await device.services.shield.getOverview()).config).toEqual(DEFAULT_SHIELD_CONFIG);
  expect(await listNonEmptyTables(device)).toEqual(['shield_status']);
});

test('displayed alerts are dismissed', async () => {
  expect(device.standIns.alertPresenter.displayedAlerts).toHaveLength(1);

  await device.services.backup.deleteAllData();

  expect(device.standIns.alertPresenter.displayedAlerts).toEqual([]);
});

test('cached export files are deleted', async () => {
  await device.services.backup.deleteAllData();

  expect(device.standIns.fileStore.cachedFileCount).toBe(0);
});
