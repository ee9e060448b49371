import { existsSync, readFileSync } from 'node:fs';
import {
  addIocDomain,
  enableShield,
  executeSql,
  IP_LINK,
  listHistoryEvents,
  listScans,
  postMessage,
} from '../../../test/support/shieldActions';
import { TestDevice } from '../../../test/support/TestDevice';
import { shieldSeenLinks } from '../../database/schema/shield';
import { DEDUPE_WINDOW_MS } from './LinkDeduplicator';

let device;
let alerts;
beforeEach(async () => {
  device = await TestDevice.create();
  alerts = device.standIns.alertPresenter.presentedAlerts;
  // Offline, the only alerts are the first ones.
  device.standIns.networkMonitor.setNetwork('offline');
  await enableShield(device);
});
afterEach(() => device.dispose());

function readDatabaseFiles() {
  const paths = [device.databasePath, `${device.databasePath}-wal`].filter(existsSync);
  return paths.map((path) => readFileSync(path, 'latin1')).join('');
}

async function getIncidents() {
  return (await device.services.shield.getOverview()).incidents;
}

describe('a flagged link', () => {
  test('raises an alert that names the app, the verdict and the reason', async () => {
    await postMessage(device, `Pay the fee at ${IP_LINK} today`);

    expect(alerts).toEqual([
      expect.objectContaining({
        title: 'Suspicious link in Messages',
        body: expect.stringMatching(/^Suspicious: .+/),
        isSilent: false,
      }),
    ]);
  });

  test('keeps the link and the message out of the alert', async () => {
    await postMessage(device, `Pay the fee at ${IP_LINK} today`);

    expect(alerts[0].title + alerts[0].body).not.toMatch(/203\.0|landing|fee|Sam/);
  });

  test('is found in the title too', async () => {
    const notification = { sourceApp: 'example.mail', title: IP_LINK, text: 'Hello', postedAt: 0 };
    await device.standIns.notificationSource.postNotification(notification);

    expect(alerts.map(({ title }) => title)).toEqual(['Suspicious link in Mail']);
  });

  test('is stored as a static scan with one history event and a linked dynamic scan', async () => {
    await postMessage(device, IP_LINK);

    const { scanId } = alerts[0];
    expect(await listScans(device)).toMatchObject([
      { id: scanId, kind: 'static', trigger: 'shield', sourceApp: 'example.messages' },
      { parentScanId: scanId, kind: 'dynamic', trigger: 'shield', status: 'queued' },
    ]);
    expect(await listHistoryEvents(device)).toMatchObject([{ kind: 'shield_alert', refId: scanId }]);
  });

  test('from an app with no label is attributed to its package name', async () => {
    await postMessage(device, IP_LINK, 'example.unlisted');

    expect(alerts[0].title).toBe('Suspicious link in example.unlisted');
  });
});

describe('privacy', () => {
  test('the text of a notification never reaches the database file', async () => {
    device.standIns.networkMonitor.setNetwork('wifi');
    await postMessage(device, `MARKER7731 ${IP_LINK} MARKER7731`);
    await device.services.startup.runBackgroundTask();

    expect(readDatabaseFiles()).toContain(IP_LINK);
    expect(readDatabaseFiles()).not.toContain('MARKER7731');
  });

  test('a safe link is counted but never reaches the database file', async () => {
    await postMessage(device, 'https://recipes.example/soup?token=SECRET4410');

    expect((await device.services.shield.activity.getActivity()).week.checkedCount).toBe(1);
    expect(readDatabaseFiles()).not.toMatch(/recipes\.example|SECRET4410/);
  });
});

describe('skipped notifications', () => {
  test('Pretap’s own are skipped', async () => {
    await postMessage(device, IP_LINK, device.standIns.notificationSource.ownPackageName);

    expect(alerts).toEqual([]);
  });

  test('an ignored app is passed to the listener’s filter', async () => {
    await device.services.shield.setAppIgnored('example.mail', true);

    expect(device.standIns.notificationSource.filter).toEqual({
      enabled: true,
      ignoredApps: ['example.mail'],
    });
  });

  test('an ignored app is skipped even if the listener delivers it', async () => {
    await device.services.shield.setAppIgnored('example.mail', true);
    device.standIns.notificationSource.setFilter({ enabled: true, ignoredApps: [] });

    await postMessage(device, IP_LINK, 'example.mail');

    expect(alerts).toEqual([]);
  });

  test('two apps ignored at the same time are both kept', async () => {
    const { shield } = device.services;
    await Promise.all([
      shield.setAppIgnored('example.mail', true),
      shield.setAppIgnored('example.social', true),
    ]);

    expect((await shield.getOverview()).config.ignoredApps).toEqual(['example.mail', 'example.social']);
  });
});

describe('dedupe', () => {
  test('two simultaneous posts of one normalized URL alert once', async () => {
    await Promise.all([postMessage(device, IP_LINK), postMessage(device, 'HTTP://203.0.113.7:80/landing')]);

    expect(alerts).toHaveLength(1);
  });

  test('survives a restart', async () => {
    await postMessage(device, IP_LINK);
    device.restartProcess();

    await postMessage(device, IP_LINK);
    await device.services.startup.runBackgroundTask();

    expect(alerts).toHaveLength(1);
  });

  test('ends ten minutes after the first post, however often the link repeats', async () => {
    await postMessage(device, IP_LINK);
    device.standIns.clock.advanceBy(DEDUPE_WINDOW_MS - 60_000);
    await postMessage(device, IP_LINK);
    device.standIns.clock.advanceBy(60_000);

    await postMessage(device, IP_LINK);

    expect(alerts).toHaveLength(2);
  });

  test('is not extended by a clock that was set back', async () => {
    await postMessage(device, IP_LINK);
    device.standIns.clock.advanceBy(-24 * 60 * 60_000);

    await postMessage(device, IP_LINK);

    expect(alerts).toHaveLength(2);
  });

  test('lets a link that was safe alert once it is on an IOC list', async () => {
    await postMessage(device, 'https://recipes.example/soup');
    await addIocDomain(device, 'recipes.example');

    await postMessage(device, 'https://recipes.example/soup');

    expect(alerts.map(({ body }) => body)).toEqual([expect.stringMatching(/^Malicious: /)]);
  });

  test('deletes expired hashes', async () => {
    await postMessage(device, 'https://recipes.example/soup');
    device.standIns.clock.advanceBy(DEDUPE_WINDOW_MS + 1);

    await device.services.startup.runBackgroundTask();

    const rows = await device.services.context.database.read(({ orm }) => orm.select().from(shieldSeenLinks));
    expect(rows).toEqual([]);
  });
});

describe('failures', () => {
  test('an unwritable database does not stop the alert', async () => {
    await executeSql(device, 'PRAGMA query_only = ON');

    await postMessage(device, IP_LINK);

    expect(alerts).toMatchObject([{ title: 'Suspicious link in Messages', scanId: null }]);
    expect(await getIncidents()).toMatchObject({ unsavedCount: 1 });
  });

  test('an unwritable database does not stop dedupe', async () => {
    await executeSql(device, 'PRAGMA query_only = ON');

    await postMessage(device, IP_LINK);
    await postMessage(device, IP_LINK);

    expect(alerts).toHaveLength(1);
  });

  test('unreadable IOC lists leave the static rules to decide', async () => {
    jest.spyOn(device.services.scans, 'assessUrl').mockRejectedValue(new Error('SQLITE_IOERR'));

    await postMessage(device, IP_LINK);

    expect(alerts).toHaveLength(1);
    expect(await getIncidents()).toMatchObject({ failedCount: 1 });
  });

  test('one failing alert does not lose the message’s other links', async () => {
    jest
      .spyOn(device.standIns.alertPresenter, 'presentAlert')
      .mockRejectedValueOnce(new Error('Binder died'));

    await postMessage(device, 'http://203.0.113.7/a http://203.0.113.8/b');

    expect(alerts).toHaveLength(1);
    expect(await getIncidents()).toMatchObject({ failedCount: 1 });
  });

  test('a link whose alert failed alerts when it is posted again', async () => {
    jest
      .spyOn(device.standIns.alertPresenter, 'presentAlert')
      .mockRejectedValueOnce(new Error('Binder died'));
    await postMessage(device, IP_LINK);

    await postMessage(device, IP_LINK);

    expect(alerts).toMatchObject([{ isSilent: false }]);
  });
});
