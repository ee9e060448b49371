import {
  exportData,
  listNonEmptyTables,
  previewData,
  restoreData,
  scanAtAge,
} from '../../../test/support/backups';
import { createExportFile } from '../../../test/support/createExportFile';
import { importText, listEntryValues } from '../../../test/support/iocLists';
import {
  enableShield,
  executeSql,
  IP_LINK,
  listHistoryEvents,
  listScans,
  postMessage,
} from '../../../test/support/shieldActions';
import { TestDevice } from '../../../test/support/TestDevice';
import { waitUntil } from '../../../test/support/waitUntil';

let device;
beforeEach(async () => (device = await TestDevice.create()));
afterEach(() => device.dispose());

const NO_FILTER = { searchText: '', type: null };

function addSameFeed({ feeds }) {
  return device.services.feeds.addFeed({ url: feeds[0].url, name: 'Here', format: null });
}

function waitUntilEmpty() {
  return waitUntil(async () => (await listNonEmptyTables(device)).length === 0);
}

/** Pauses the next restore once, after it has staged history events, until `action` has ended. */
function runAfterStaging(action) {
  const { database } = device.services.context;
  const read = database.read.bind(database);
  const countStagedEvents = ({ executor }) =>
    executor.executeStatement('SELECT count(*) FROM staging.history_events', []);
  const readSpy = jest.spyOn(database, 'read').mockImplementation(async (operation) => {
    const result = await read(operation);
    const [[stagedCount]] = await read(countStagedEvents).catch(() => [[0]]);
    if (stagedCount > 0) {
      readSpy.mockRestore();
      await action();
    }
    return result;
  });
}

test('a preview counts new and present items', async () => {
  const file = createExportFile({ scanCount: 3, entryCount: 5 });
  await restoreData(device, { ...file, scans: file.scans.slice(0, 1), history: file.history.slice(0, 1) });

  expect((await previewData(device, file)).counts).toEqual({
    history: { newCount: 2, presentCount: 1 },
    scans: { newCount: 2, presentCount: 1 },
    iocLists: { newCount: 0, presentCount: 1 },
    iocEntries: { newCount: 0, presentCount: 5 },
    feeds: { newCount: 0, presentCount: 1 },
  });
});

test('a preview writes nothing', async () => {
  await previewData(device, createExportFile());

  expect(await listNonEmptyTables(device)).toEqual([]);
});

test('restoring twice adds nothing the second time', async () => {
  const { exportedAt, ...data } = createExportFile();
  await restoreData(device, data);

  await restoreData(device, data);

  expect(await exportData(device)).toEqual(data);
});

test('what is on the phone stays', async () => {
  const scan = await scanAtAge(device, 'here.example', 0);

  await restoreData(device, createExportFile());

  expect(await listScans(device)).toContainEqual(scan);
});

test('a list gets its deleted entry back and keeps its edited one', async () => {
  const { iocLists } = device.services;
  const list = await importText(device, 'list.txt', 'a.test\nb.test\nc.test');
  const data = await exportData(device);
  const [firstEntry, secondEntry] = (await iocLists.searchEntries(list.id, NO_FILTER)).entries;
  await iocLists.deleteEntry(firstEntry);
  await iocLists.updateEntry(secondEntry, { type: null, value: 'edited.test', note: '' });

  await restoreData(device, data);

  expect(await listEntryValues(device, list.id)).toEqual(['a.test', 'edited.test', 'c.test']);
  expect((await iocLists.getList(list.id)).entryCount).toBe(3);
});

test('a restored entry matches scans', async () => {
  await restoreData(device, createExportFile());

  expect((await scanAtAge(device, 'www.parcel-1.test', 0)).verdict).toBe('malicious');
});

test('a feed added on both phones stays one feed with its own download', async () => {
  const file = createExportFile();
  const { feed, list } = await addSameFeed(file);
  await device.services.feeds.refreshFeed(feed.id);
  const downloadedValues = await listEntryValues(device, list.id);

  await restoreData(device, file);

  expect(await device.services.feeds.listFeeds()).toHaveLength(1);
  expect(await listEntryValues(device, list.id)).toEqual(downloadedValues);
});

test('events about a feed added on both phones open this phone’s list', async () => {
  const file = createExportFile();
  file.history.push({ ...file.history[0], id: 'fetch', kind: 'feed_fetch', refId: file.iocLists[0].id });
  const { list } = await addSameFeed(file);

  await restoreData(device, file);

  expect((await listHistoryEvents(device)).at(-1)).toMatchObject({ id: 'fetch', refId: list.id });
});

test('a scan may come batches before its parent', async () => {
  const file = createExportFile({ scanCount: 300 });
  file.scans[0].parentScanId = file.scans[299].id;

  await restoreData(device, file);

  expect((await listScans(device))[0].parentScanId).toBe(file.scans[299].id);
});

test('a queued follow-up is never run', async () => {
  await enableShield(device);
  const file = createExportFile();
  Object.assign(file.scans[0], { status: 'queued', trigger: 'shield' });

  await restoreData(device, file);
  device.restartProcess();
  await device.services.startup.runBackgroundTask();

  expect(device.requestedUrls).toEqual([]);
  expect((await listScans(device))[0].status).toBe('failed');
});

test('a failure in the last step leaves nothing behind', async () => {
  await executeSql(
    device,
    `CREATE TRIGGER full_disk BEFORE INSERT ON history_events BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`,
  );

  await expect(restoreData(device, createExportFile(), { retentionDays: 365 })).rejects.toThrow(
    'disk is full',
  );

  await waitUntilEmpty();
});

test('a cancelled restore leaves nothing behind', async () => {
  const restoring = restoreData(device, createExportFile(), { signal: AbortSignal.abort() });

  await expect(restoring).rejects.toThrow('aborted');

  await waitUntilEmpty();
});

test('the shield alerts while history is being staged, and sees none of it', async () => {
  await enableShield(device);
  let storedUrls;
  runAfterStaging(async () => {
    await postMessage(device, IP_LINK);
    storedUrls = (await listHistoryEvents(device)).map(({ summary }) => summary);
  });

  await restoreData(device, createExportFile());

  expect(storedUrls).toEqual([IP_LINK]);
});

test('cancelling after the last batch leaves nothing behind', async () => {
  const controller = new AbortController();
  runAfterStaging(() => controller.abort());

  await expect(restoreData(device, createExportFile(), { signal: controller.signal })).rejects.toThrow(
    'aborted',
  );

  await waitUntilEmpty();
});

test('process death before the last transaction adds nothing', async () => {
  runAfterStaging(() => device.restartProcess());
  await expect(restoreData(device, createExportFile())).rejects.toThrow();

  await device.services.startup.startApp();

  await waitUntil(async () => (await listNonEmptyTables(device)).length === 1);
  expect(await listNonEmptyTables(device)).toEqual(['shield_status']);
});

test('a restore that a full disk stopped succeeds once there is room', async () => {
  const { exportedAt, ...data } = createExportFile({ scanCount: 500 });
  await executeSql(device, 'PRAGMA max_page_count = 80');
  await expect(restoreData(device, data)).rejects.toThrow('disk is full');
  await executeSql(device, 'PRAGMA max_page_count = 100000');

  await restoreData(device, data);

  expect(await exportData(device)).toEqual(data);
});

test('regexes past the limit across all lists are refused in the preview', async () => {
  await importText(
    device,
    'here.txt',
    Array.from({ length: 49 }, (_, index) => `/here${index}.*/`).join('\n'),
  );
  const file = createExportFile();
  file.iocEntries.forEach((entry, index) =>
    Object.assign(entry, { type: 'regex', value: `there${index}.*` }),
  );

  await expect(previewData(device, file)).rejects.toThrow('51 regexes');
});

test.each([
  [80, null],
  [100, { retentionDays: 90, expiredCount: 1, suggestedDays: 180, overLimitCount: 0 }],
  [400, { retentionDays: 90, expiredCount: 2, suggestedDays: 365, overLimitCount: 1 }],
  [900, { retentionDays: 90, expiredCount: 2, suggestedDays: null, overLimitCount: 2 }],
])(
  'a preview reports what retention would delete of history up to %i days old',
  async (maxAgeDays, expected) => {
    const preview = await previewData(device, createExportFile({ scanCount: 2, maxAgeDays }));

    expect(preview.retentionConflict).toEqual(expected);
  },
);

test('a file over the size limit is refused unread', async () => {
  jest
    .spyOn(device.standIns.fileStore, 'pickFile')
    .mockResolvedValue({ status: 'tooLarge', name: 'film.mp4' });

  await expect(device.services.backup.pickExport()).rejects.toThrow('over the limit of 80 MB');
});
