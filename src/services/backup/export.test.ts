import { exportData, restoreData, scanAtAge } from '../../../test/support/backups';
import { createExportFile } from '../../../test/support/createExportFile';
import { runFullScan } from '../../../test/support/dynamicScans';
import { importText } from '../../../test/support/iocLists';
import { enableShield, IP_LINK, postMessage } from '../../../test/support/shieldActions';
import { TestDevice } from '../../../test/support/TestDevice';
import { purgeRetiredEntries } from '../ioc/generations';
import { writeExport } from './writeExport';

let device;
let newDevice;
beforeEach(async () => ([device, newDevice] = await Promise.all([TestDevice.create(), TestDevice.create()])));
afterEach(() => Promise.all([device.dispose(), newDevice.dispose()]));

async function useEveryFeature() {
  const { iocLists, feeds, scans, shield } = device.services;
  await enableShield(device);
  const list = await iocLists.createList('Mine “é” 🙂', {
    type: null,
    value: 'zzz.test',
    note: 'a "b" \\ ]}',
  });
  for (const value of [
    'bad.test',
    '198.51.100.0/24',
    '2001:db8::1',
    '/pay(pal|ment)\\.x/',
    `https://a.test/${'é'.repeat(3000)}`,
  ]) {
    await iocLists.addEntry(list.id, { type: null, value, note: '' });
  }
  await iocLists.deleteList((await importText(device, 'gone.txt', 'gone.test')).id);
  await iocLists.setListEnabled((await importText(device, 'campaign.txt', 'b.test\na.test')).id, false);
  const { feed } = await feeds.addFeed({
    url: 'https://feeds.example/feeds/plain.txt',
    name: '',
    format: null,
  });
  await feeds.refreshFeed(feed.id);
  await scans.openLink(await scanAtAge(device, 'bad.test/x', 1));
  for (const link of [
    'paypa1-login.example/verify',
    'daily.example/news',
    'a.example/chain',
    'unserved.invalid',
  ]) {
    await runFullScan(device, link);
  }
  await postMessage(device, IP_LINK);
  await shield.runBackgroundTask();
  device.standIns.networkMonitor.setNetwork('offline');
  await postMessage(device, `${IP_LINK}?queued`);
}

/** Pauses the next export once, after it has read a page of `section`, until `action` has ended. */
function runAfterFirstPage(section, action) {
  const { database } = device.services.context;
  const read = database.read.bind(database);
  const sectionField = { scans: '"normalizedUrl"', iocEntries: '"listId"' }[section];
  const readSpy = jest.spyOn(database, 'read').mockImplementation(async (operation) => {
    const result = await read(operation);
    if (result?.records?.[0].includes(sectionField)) {
      readSpy.mockRestore();
      await action();
    }
    return result;
  });
}

test('an export restored into an empty database exports the same data again', async () => {
  await useEveryFeature();
  const data = await exportData(device);
  expect(new Set(data.history.map(({ kind }) => kind)).size).toBe(6);

  await restoreData(newDevice, data);

  expect(await exportData(newDevice)).toEqual(data);
});

test('a restored scan has the result that the original has', async () => {
  const { scan } = await runFullScan(device, 'daily.example/news');

  await restoreData(newDevice, await exportData(device));

  const expectedResult = await device.services.scans.getScanWithChildren(scan.id);
  expect(await newDevice.services.scans.getScanWithChildren(scan.id)).toEqual(expectedResult);
});

test('data of many pages is exported whole and in order', async () => {
  const { exportedAt, ...data } = createExportFile({ scanCount: 1100, entryCount: 2100 });
  await restoreData(device, data);

  expect(await exportData(device)).toEqual(data);
});

test('a scan stored during an export is left out together with its event', async () => {
  const { exportedAt, ...data } = createExportFile({ scanCount: 300 });
  await restoreData(device, data);
  let storedScan;
  runAfterFirstPage('scans', async () => (storedScan = await scanAtAge(device, 'late.example', 0)));

  expect(await exportData(device)).toEqual(data);
  expect(storedScan).toBeDefined();
});

test('a deletion during an export makes it start over', async () => {
  const file = createExportFile({ scanCount: 600 });
  await restoreData(device, file);
  runAfterFirstPage('scans', () => device.services.history.deleteEvent(file.history[0].id));

  const { scans, history } = await exportData(device);

  expect([scans.length, history.length]).toEqual([599, 599]);
});

test('a feed refreshed during an export is exported as its new download', async () => {
  const file = createExportFile({ entryCount: 2500 });
  await restoreData(device, file);
  runAfterFirstPage('iocEntries', async () => {
    await device.services.feeds.refreshFeed(file.feeds[0].id);
    await purgeRetiredEntries(device.services.context.database);
  });

  const { iocEntries } = await exportData(device);

  expect(iocEntries.map(({ value }) => value).sort()).toEqual([
    '198.51.100.0/24',
    'bad.test',
    'https://worse.test/login',
  ]);
});

test('an event whose scan is gone does not make the export unrestorable', async () => {
  const scan = await scanAtAge(device, 'gone.example', 0);
  await device.services.history.clearHistory();
  await device.services.scans.openLink(scan);

  await restoreData(newDevice, await exportData(device));

  expect((await exportData(newDevice)).history).toEqual([]);
});

test('the size limit counts UTF-8 bytes', async () => {
  await device.services.iocLists.createList('é€🙂');
  await exportData(device);
  const byteCount = Buffer.byteLength(device.standIns.fileStore.sharedFiles[0].text);
  const writeWithLimit = (maxByteCount) => writeExport(device.services.context, () => {}, { maxByteCount });

  await expect(writeWithLimit(byteCount)).resolves.toBeUndefined();
  await expect(writeWithLimit(byteCount - 1)).rejects.toThrow('the most Pretap can restore');
});

test('a cancelled export shares nothing', async () => {
  await expect(device.services.backup.shareExport({ signal: AbortSignal.abort() })).rejects.toThrow();

  expect(device.standIns.fileStore.sharedFiles).toEqual([]);
});

test('an export deletes the cached file of the one before', async () => {
  await exportData(device);
  await exportData(device);

  expect(device.standIns.fileStore.cachedFileCount).toBe(1);
});
