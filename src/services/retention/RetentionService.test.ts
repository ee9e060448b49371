import { addDays } from 'date-fns/addDays';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { listNonEmptyTables, restoreData, scanAtAge } from '../../../test/support/backups';
import { createExportFile } from '../../../test/support/createExportFile';
import { runFullScan } from '../../../test/support/dynamicScans';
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
beforeEach(async () => {
  device = await TestDevice.create();
  await device.services.settings.updateSettings({ retentionDays: 7 });
});
afterEach(() => device.dispose());

function advanceDays(dayCount) {
  device.standIns.clock.advanceBy(dayCount * millisecondsInDay);
}

test('only scans older than the setting are deleted', async () => {
  await scanAtAge(device, 'old.example', 7.1);
  const recentScan = await scanAtAge(device, 'recent.example', 6.9);

  await device.services.retention.purgeExpired();

  expect(await listScans(device)).toEqual([recentScan]);
  expect(await listHistoryEvents(device)).toMatchObject([{ refId: recentScan.id }]);
});

test('a scan’s findings and hops go with it, and so do its bytes', async () => {
  await runFullScan(device, 'http://203.0.113.7/landing?marker-4f9c');
  advanceDays(8);

  await device.services.retention.purgeExpired();

  expect(await listNonEmptyTables(device)).toEqual(['settings']);
  expect(device.readDatabaseFiles()).not.toContain('marker-4f9c');
});

test('IOC lists stay after history of many batches is purged', async () => {
  await restoreData(device, createExportFile({ scanCount: 400 }));
  await device.services.iocLists.createList('Mine');
  advanceDays(8);

  await device.services.retention.purgeExpired();

  expect(await listNonEmptyTables(device)).toEqual([
    'feed_sources',
    'ioc_entries',
    'ioc_generations',
    'ioc_lists',
    'settings',
  ]);
});

test('a large backlog is finished after the app has started', async () => {
  await restoreData(device, createExportFile({ scanCount: 1500 }));
  advanceDays(8);

  await device.services.startup.startApp();

  expect((await listScans(device)).length).toBeGreaterThan(0);
  await waitUntil(async () => (await listScans(device)).length === 0);
});

test('a recent event about an expired scan is counted and deleted with it', async () => {
  await device.services.scans.openLink(await scanAtAge(device, 'old.example', 8));
  expect(await device.services.retention.countExpiredEvents(7)).toBe(2);

  await device.services.retention.purgeExpired();

  expect(await listHistoryEvents(device)).toEqual([]);
});

test('a follow-up that outlives its parent opens from the alert', async () => {
  await enableShield(device);
  await postMessage(device, IP_LINK);
  await device.services.shield.runBackgroundTask();
  await executeSql(
    device,
    `UPDATE scans SET startedAt = startedAt + ${2 * millisecondsInDay} WHERE kind = 'dynamic'`,
  );
  advanceDays(8);

  await device.services.retention.purgeExpired();

  const [alert] = await listHistoryEvents(device);
  expect(alert.kind).toBe('shield_alert');
  const { scan } = await device.services.scans.getScanWithChildren(alert.refId);
  expect(scan).toMatchObject({ kind: 'dynamic', parentScanId: null });
});

test('the shield’s task purges for a user who never opens the app', async () => {
  await enableShield(device);
  await postMessage(device, `${IP_LINK} and https://news.example/story`);
  await device.services.shield.runBackgroundTask();
  advanceDays(8);

  await device.services.startup.runBackgroundTask();

  expect(await listNonEmptyTables(device)).toEqual(['settings', 'shield_config', 'shield_status']);
});

test('the shield’s task purges at most once a day', async () => {
  const { retention } = device.services;
  await retention.purgeExpiredIfDue();
  await scanAtAge(device, 'old.example', 8);

  device.standIns.clock.advanceBy(23 * millisecondsInHour);
  await retention.purgeExpiredIfDue();
  expect(await listScans(device)).toHaveLength(1);

  device.standIns.clock.advanceBy(millisecondsInHour);
  await retention.purgeExpiredIfDue();
  expect(await listScans(device)).toEqual([]);
});

test('the app starts when the purge cannot write', async () => {
  await scanAtAge(device, 'old.example', 8);
  await executeSql(
    device,
    `CREATE TRIGGER full_disk BEFORE DELETE ON scans BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`,
  );

  await device.services.startup.startApp();

  expect(await listHistoryEvents(device)).toHaveLength(1);
});

test.each([
  [0, 1],
  [1, 0],
])('%i ms past the limit, %i scans are left', async (excessMs, expectedCount) => {
  const { clock } = device.standIns;
  const { startedAt } = await scanAtAge(device, 'a.example', 0);
  jest.spyOn(clock, 'now').mockReturnValue(addDays(startedAt, 7).getTime() + excessMs);

  await device.services.retention.purgeExpired();

  expect(await listScans(device)).toHaveLength(expectedCount);
});

test('a clock that was set back deletes nothing', async () => {
  await scanAtAge(device, 'a.example', 0);
  advanceDays(-400);

  await device.services.retention.purgeExpired();

  expect(await listScans(device)).toHaveLength(1);
});
