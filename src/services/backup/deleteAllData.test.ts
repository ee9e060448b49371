import { exportData, listNonEmptyTables } from '../../../test/support/backups';
import { runFullScan, startFullScan, waitForScan } from '../../../test/support/dynamicScans';
import { createDomainLines, importText } from '../../../test/support/iocLists';
import { enableShield, IP_LINK, postMessage } from '../../../test/support/shieldActions';
import { TestDevice } from '../../../test/support/TestDevice';
import { waitUntil } from '../../../test/support/waitUntil';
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
  expect(device.readDatabaseFiles()).toContain(MARKER);

  await device.services.backup.deleteAllData();

  expect(device.readDatabaseFiles().includes(MARKER)).toBe(false);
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

test('the database gives its storage back', async () => {
  await device.services.context.database.checkpoint();
  const oldByteCount = device.readDatabaseFiles().length;

  await device.services.backup.deleteAllData();

  expect(device.readDatabaseFiles().length).toBeLessThan(oldByteCount / 2);
});

test('a scan and a feed refresh in progress store nothing afterwards', async () => {
  const { backup, feeds } = device.services;
  device.standIns.networkMonitor.setNetwork('wifi');
  const { feed } = await feeds.addFeed({
    url: 'https://feeds.example/feeds/plain.txt',
    name: '',
    format: null,
  });
  const scanId = await startFullScan(device, 'a.example/chain');
  const refreshing = feeds.refreshFeed(feed.id);

  await backup.deleteAllData();
  await Promise.allSettled([refreshing, waitForScan(device, scanId)]);

  await waitUntil(async () => (await listNonEmptyTables(device)).length === 1);
  expect(await listNonEmptyTables(device)).toEqual(['shield_status']);
});
