import { respondWithRedirect } from '../../../test/server/responses';
import {
  enableShield,
  executeSql,
  IP_LINK,
  listJobs,
  listScans,
  postMessage,
} from '../../../test/support/shieldActions';
import { TestDevice } from '../../../test/support/TestDevice';
import { MAX_ATTEMPT_COUNT } from '../../core/shield/retryPolicy';
import { normalizeUrl } from '../../core/url/normalizeUrl';

const SHORT_LINK = 'https://bit.ly/abc';

let device;
beforeEach(async () => {
  device = await TestDevice.create();
  device.extraHosts.add('bit.ly');
  device.server.setRoute('bit.ly/abc', respondWithRedirect(IP_LINK));
  await enableShield(device);
});
afterEach(() => device.dispose());

async function receiveMessage(text) {
  await postMessage(device, text);
  await device.services.startup.runBackgroundTask();
}

test('without the opt-in, a short link is not contacted', async () => {
  await receiveMessage(SHORT_LINK);

  expect(device.requestedUrls).toEqual([]);
});

describe('with the opt-in', () => {
  beforeEach(() => device.services.shield.setExpandShortLinks(true));

  test('a flagged destination alerts, and its scan names the short link', async () => {
    await receiveMessage(SHORT_LINK);

    const { scan, findings } = await device.services.scans.getScanWithChildren(
      device.standIns.alertPresenter.displayedAlerts[0].scanId,
    );
    expect(scan.normalizedUrl).toBe(IP_LINK);
    expect(findings.map(({ detail }) => detail)).toContainEqual(expect.stringContaining('bit.ly/abc'));
  });

  test('a short link and its destination count as one link', async () => {
    await receiveMessage(SHORT_LINK);

    const { week } = await device.services.shield.activity.getActivity();
    expect(week).toMatchObject({ checkedCount: 1, warningCount: 1 });
  });

  test('a short link inside a redirect wrapper is expanded', async () => {
    await receiveMessage(`https://www.google.com/url?q=${encodeURIComponent(SHORT_LINK)}`);

    expect(device.requestedUrls[0]).toBe(SHORT_LINK);
    expect(device.standIns.alertPresenter.displayedAlerts).toHaveLength(1);
  });

  test('a safe destination is not contacted and leaves no record', async () => {
    device.server.setRoute('bit.ly/abc', respondWithRedirect('https://recipes.example/soup'));

    await receiveMessage(SHORT_LINK);

    expect(device.requestedUrls).toEqual([SHORT_LINK]);
    expect([...(await listScans(device)), ...(await listJobs(device))]).toEqual([]);
  });

  test('a short link that proves safe leaves no bytes in the database files', async () => {
    device.server.setRoute('bit.ly/abc', respondWithRedirect('https://recipes.example/soup'));

    await receiveMessage(SHORT_LINK);

    expect(device.readDatabaseFiles()).not.toContain(SHORT_LINK);
  });

  test('expansion waits for Wi-Fi when follow-ups do', async () => {
    await device.services.shield.setFollowUpWifiOnly(true);
    device.standIns.networkMonitor.setNetwork('cellular');

    await receiveMessage(SHORT_LINK);

    expect(device.requestedUrls).toEqual([]);
    expect(await listJobs(device)).toMatchObject([{ kind: 'shortLink' }]);
  });

  test('opting out deletes the waiting short links', async () => {
    device.standIns.networkMonitor.setNetwork('offline');
    await receiveMessage(SHORT_LINK);

    await device.services.shield.setExpandShortLinks(false);

    expect(device.readDatabaseFiles()).not.toContain(SHORT_LINK);
  });

  test('a waiting short link is not contacted if the process died just after the opt-out', async () => {
    device.standIns.networkMonitor.setNetwork('offline');
    await receiveMessage(SHORT_LINK);
    await executeSql(device, 'UPDATE shield_config SET expandShortLinks = FALSE');
    device.restartProcess();

    device.standIns.networkMonitor.setNetwork('wifi');
    await device.services.startup.runBackgroundTask();

    expect(device.requestedUrls).toEqual([]);
    expect(await listJobs(device)).toEqual([]);
  });

  test('a destination that arrives while the shield is switching off is not stored', async () => {
    const { scans, shield } = device.services;
    const expansion = await scans.expandShortLink(normalizeUrl(SHORT_LINK));
    let switchingOff;
    jest.spyOn(scans, 'expandShortLink').mockImplementation(async () => {
      // Resolves after the configuration has changed, and before the job is aborted.
      await new Promise((resolve) => {
        jest.spyOn(device.standIns.notificationSource, 'setFilter').mockImplementation(resolve);
        switchingOff = shield.setEnabled(false);
      });
      return expansion;
    });

    await receiveMessage(SHORT_LINK);
    await switchingOff;

    expect(await listScans(device)).toEqual([]);
  });

  test('a short link that cannot be expanded is reported', async () => {
    device.server.setRoute('bit.ly/abc', (request) => request.socket.destroy());
    await postMessage(device, SHORT_LINK);
    for (let wakeIndex = 0; wakeIndex < MAX_ATTEMPT_COUNT; wakeIndex += 1) {
      await device.services.startup.runBackgroundTask();
      device.standIns.clock.advanceBy(60 * 60_000);
    }

    expect((await device.services.shield.getOverview()).incidents.failedCount).toBe(1);
  });
});
