import {
  addIocDomain,
  enableShield,
  executeSql,
  IP_LINK,
  listHistoryEvents,
  listJobs,
  listScans,
  postMessage,
} from '../../../test/support/shieldActions';
import { TestDevice } from '../../../test/support/TestDevice';
import { waitUntil } from '../../../test/support/waitUntil';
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

const listSeenLinks = () =>
  device.services.context.database.read(({ orm }) => orm.select().from(shieldSeenLinks));

function createManyLinks(linkCount) {
  return Array.from({ length: linkCount }, (_, index) => `${IP_LINK}?${index}`).join(' ');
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

    expect(device.readDatabaseFiles()).toContain(IP_LINK);
    expect(device.readDatabaseFiles()).not.toContain('MARKER7731');
  });

  test('a safe link is counted but never reaches the database file', async () => {
    await postMessage(device, 'https://recipes.example/soup?token=SECRET4410');

    expect((await device.services.shield.activity.getActivity()).week.checkedCount).toBe(1);
    expect(device.readDatabaseFiles()).not.toMatch(/recipes\.example|SECRET4410/);
  });

  test('an export holds the flagged link, but no text and no safe link', async () => {
    device.standIns.networkMonitor.setNetwork('wifi');
    await postMessage(device, `MARKER7731 ${IP_LINK} MARKER7731 https://recipes.example/?token=SECRET4410`);
    await device.services.startup.runBackgroundTask();

    await device.services.backup.shareExport();

    const [{ text }] = device.standIns.fileStore.sharedFiles;
    expect(text).toContain(IP_LINK);
    expect(text).not.toMatch(/MARKER7731|Sam\b|SECRET4410/);
  });
});

describe('a very large notification', () => {
  test('alerts for a flagged link after hundreds of safe ones', async () => {
    const safeLinks = Array.from({ length: 500 }, (_, index) => `https://recipes.example/${index}`);

    await postMessage(device, `${safeLinks.join(' ')} ${IP_LINK}`);

    expect(alerts).toHaveLength(1);
    const { week } = await device.services.shield.activity.getActivity();
    expect(week).toMatchObject({ checkedCount: 501, warningCount: 1 });
  });

  test('alerts for a flagged link that is padded to 100,000 characters', async () => {
    await postMessage(device, `${IP_LINK}?${'a'.repeat(100_000)}`);

    expect(alerts).toMatchObject([{ scanId: expect.any(String) }]);
  });

  test('leaves no follow-up waiting if the shield is switched off halfway', async () => {
    const delivery = postMessage(device, createManyLinks(50));

    await device.services.shield.setEnabled(false);
    await delivery;

    expect(await listJobs(device)).toEqual([]);
  });

  test('leaves nothing behind if all data is deleted halfway', async () => {
    const firstAlert = new Promise((resolve) => device.standIns.alertPresenter.changes.subscribe(resolve));
    const delivery = postMessage(device, createManyLinks(50));
    await firstAlert;

    await device.services.backup.deleteAllData();
    await delivery;
    await device.services.startup.runBackgroundTask();

    expect(device.readDatabaseFiles()).not.toMatch(/203\.0\.113\.7|example\.messages/);
    expect(device.standIns.alertPresenter.displayedAlerts).toEqual([]);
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

  test('does not suppress a link if the process died before its alert', async () => {
    const presentAlert = jest.spyOn(device.standIns.alertPresenter, 'presentAlert');
    presentAlert.mockReturnValueOnce(new Promise(() => undefined));
    void postMessage(device, IP_LINK);
    await waitUntil(() => presentAlert.mock.calls.length === 1);
    device.restartProcess();
    await device.services.startup.startApp();

    void postMessage(device, IP_LINK);
    await waitUntil(() => alerts.length > 0);

    expect(alerts).toMatchObject([{ title: 'Suspicious link in Messages' }]);
  });

  test.each([
    ['ten minutes later', DEDUPE_WINDOW_MS],
    ['when the clock is set back', -24 * 60 * 60_000],
  ])('deletes a hash %s', async (_name, durationMs) => {
    await postMessage(device, 'https://recipes.example/soup');
    device.standIns.clock.advanceBy(durationMs);

    await device.services.startup.runBackgroundTask();

    expect(await listSeenLinks()).toEqual([]);
  });
});

test('the time of the last check follows a clock that was set back', async () => {
  await postMessage(device, 'https://recipes.example/soup');
  device.standIns.clock.advanceBy(-30 * 24 * 60 * 60_000);
  await postMessage(device, 'https://recipes.example/bread');

  const { lastCheckedAt } = await device.services.shield.activity.getActivity();

  expect(lastCheckedAt).toBeLessThanOrEqual(device.standIns.clock.now());
});

describe('failures', () => {
  test('an unwritable database does not stop the alert', async () => {
    await executeSql(device, 'PRAGMA query_only = ON');

    await postMessage(device, IP_LINK);

    expect(alerts).toMatchObject([{ title: 'Suspicious link in Messages', scanId: null }]);
    expect(await getIncidents()).toMatchObject({ unsavedCount: 1 });
  });

  test('an unwritable database does not stop a new process from alerting', async () => {
    device.restartProcess();
    await executeSql(device, 'PRAGMA query_only = ON');
    await postMessage(device, IP_LINK);

    await device.services.startup.runBackgroundTask();

    expect(alerts).toMatchObject([{ title: 'Suspicious link in Messages' }]);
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
