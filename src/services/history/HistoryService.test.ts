import { restoreData } from '../../../test/support/backups';
import { createExportFile } from '../../../test/support/createExportFile';
import { runFullScan, startFullScan, waitForScan } from '../../../test/support/dynamicScans';
import { enableShield, IP_LINK, listJobs, listScans, postMessage } from '../../../test/support/shieldActions';
import { TestDevice } from '../../../test/support/TestDevice';
import { NO_HISTORY_FILTER } from '../../core/model/history';
import { normalizeUrl } from '../../core/url/normalizeUrl';
import { findings, redirectHops } from '../../database/schema/scans';

let device;
beforeEach(async () => {
  device = await TestDevice.create();
});
afterEach(() => device.dispose());

async function scanLinks(...links) {
  const scans = [];
  for (const link of links)
    scans.push(await device.services.scans.runStaticScan(normalizeUrl(link), { trigger: 'manual' }));
  return scans;
}

function listEntries(filter = {}, cursor = null, limit = 50) {
  return device.services.history.listEntries({ ...NO_HISTORY_FILTER, ...filter }, cursor, limit);
}

async function listSummaries(filter) {
  return (await listEntries(filter)).map(({ summary }) => summary);
}

async function deleteNewestEvent() {
  const [entry] = await listEntries();
  return device.services.history.deleteEvent(entry.id);
}

function countRows(table) {
  return device.services.context.database.read(({ orm }) => orm.$count(table));
}

async function receiveAlertWhileOffline() {
  await enableShield(device);
  device.standIns.networkMonitor.setNetwork('offline');
  await postMessage(device, IP_LINK);
}

describe('listing', () => {
  test('entries come newest first', async () => {
    await scanLinks('a.test', 'b.test');

    expect(await listSummaries()).toEqual(['https://b.test/', 'https://a.test/']);
  });

  test('pages neither skip nor repeat events of the same millisecond', async () => {
    jest.spyOn(device.standIns.clock, 'now').mockReturnValue(1_800_000_000_000);
    await scanLinks('a.test', 'b.test', 'c.test');

    const firstPage = await listEntries({}, null, 2);
    const secondPage = await listEntries({}, firstPage[1], 2);

    expect([...firstPage, ...secondPage].map(({ summary }) => summary)).toEqual([
      'https://c.test/',
      'https://b.test/',
      'https://a.test/',
    ]);
  });

  test('the kind filter keeps one kind', async () => {
    const [scan] = await scanLinks('a.test');
    await device.services.scans.openLink(scan);

    expect(await listEntries({ kind: 'open_anyway' })).toMatchObject([{ kind: 'open_anyway' }]);
  });

  test('the verdict filter keeps one verdict', async () => {
    await scanLinks('example.com', IP_LINK);

    expect(await listSummaries({ verdict: 'safe' })).toEqual(['https://example.com/']);
  });

  test.each([
    ['%', 'https://a.test/100%25'],
    ['_', 'https://a.test/a_b'],
    ["'", "https://a.test/it's"],
    ['  A_B ', 'https://a.test/a_b'],
    ['München', 'https://xn--mnchen-3ya.de/'],
  ])('searching for %j finds only %s', async (searchText, expectedSummary) => {
    await scanLinks('a.test/100%25', 'a.test/a_b', 'a.test/axb', "a.test/it's", 'münchen.de');

    expect(await listSummaries({ searchText })).toEqual([expectedSummary]);
  });

  test('a shield alert carries its follow-up', async () => {
    await receiveAlertWhileOffline();

    expect(await listEntries()).toMatchObject([
      { kind: 'shield_alert', followUp: { kind: 'dynamic', status: 'queued' } },
    ]);
  });
});

describe('deleting', () => {
  test('a scan goes with its findings and hops', async () => {
    await runFullScan(device, 'start.example/to-ip');

    await deleteNewestEvent();

    expect([await listScans(device), await countRows(findings), await countRows(redirectHops)]).toEqual([
      [],
      0,
      0,
    ]);
  });

  test('a shield alert goes with its queued follow-up', async () => {
    await receiveAlertWhileOffline();

    await deleteNewestEvent();

    expect([await listScans(device), await listJobs(device)]).toEqual([[], []]);
  });

  test('an opened-link event leaves its scan', async () => {
    const [scan] = await scanLinks('a.test');
    await device.services.scans.openLink(scan);

    await deleteNewestEvent();

    expect(await listScans(device)).toEqual([scan]);
  });

  test('the link leaves the database files', async () => {
    await scanLinks('a.test/private-token');

    await deleteNewestEvent();

    expect(device.readDatabaseFiles()).not.toContain('private-token');
  });

  test('undo brings back the same result', async () => {
    const result = await runFullScan(device, 'start.example/to-ip');

    await device.services.history.undoDeletion(await deleteNewestEvent());

    expect(await device.services.scans.getScanWithChildren(result.scan.id)).toEqual(result);
  });

  test('undo links a follow-up to its alert again', async () => {
    await receiveAlertWhileOffline();
    const entries = await listEntries();

    await device.services.history.undoDeletion(await deleteNewestEvent());

    expect(await listEntries()).toEqual(entries);
  });

  test('undo does not leave a stopped scan running', async () => {
    const scanId = await startFullScan(device, 'slow.example/stalled');
    const deletedRows = await deleteNewestEvent();
    device.services.scans.cancelScan(scanId);
    await waitForScan(device, scanId);

    await device.services.history.undoDeletion(deletedRows);

    expect(await listScans(device)).toMatchObject([{ status: 'failed' }]);
  });

  test('clearing removes every event and scan', async () => {
    await scanLinks('a.test', IP_LINK);

    await device.services.history.clearHistory();

    expect([await listEntries(), await listScans(device)]).toEqual([[], []]);
  });

  test('clearing leaves IOC lists', async () => {
    await device.services.iocLists.createList('Mine');

    await device.services.history.clearHistory();

    expect(await device.services.iocLists.listLists()).toMatchObject([{ name: 'Mine' }]);
  });
});

test('a deletion can be undone when the log cannot be emptied', async () => {
  await scanLinks('a.test');
  jest.spyOn(device.services.context.database, 'checkpoint').mockRejectedValue(new Error('SQLITE_FULL'));

  await device.services.history.undoDeletion(await deleteNewestEvent());

  expect(await listSummaries()).toEqual(['https://a.test/']);
});

test('clearing deletes the cached copy of the last export', async () => {
  await device.services.backup.shareExport();

  await device.services.history.clearHistory();

  expect(device.standIns.fileStore.cachedFileCount).toBe(0);
});

test('a warning that arrives while history is cleared stays displayed', async () => {
  await enableShield(device);
  await restoreData(device, createExportFile({ scanCount: 3000 }));

  await Promise.all([device.services.history.clearHistory(), postMessage(device, IP_LINK)]);

  expect(device.standIns.alertPresenter.displayedAlerts).toHaveLength(1);
});
