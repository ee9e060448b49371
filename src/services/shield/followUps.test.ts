import { respondWithPage, respondWithRedirect } from '../../../test/server/responses';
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
import { getDisplayedVerdict } from '../../core/scoring/displayedVerdict';
import { MAX_ATTEMPT_COUNT } from '../../core/shield/retryPolicy';
import { MAX_CONCURRENT_JOBS } from './JobQueue';
import { HEALTH_CHECK_INTERVAL_MS } from './WakeTimer';

const HOUR_MS = 60 * 60_000;

let device;
let presenter;
beforeEach(async () => {
  device = await TestDevice.create();
  presenter = device.standIns.alertPresenter;
  await enableShield(device);
});
afterEach(() => device.dispose());

const runBackgroundTask = () => device.services.startup.runBackgroundTask();
const setNetwork = (network) => device.standIns.networkMonitor.setNetwork(network);
const resetConnection = (request) => request.socket.destroy();

async function getFollowUpState() {
  const { children } = await device.services.scans.getScanWithChildren(presenter.presentedAlerts[0].scanId);
  return device.services.shield.getFollowUpState(children[0]);
}

describe('the alert after a follow-up', () => {
  test('is updated silently if the verdict holds', async () => {
    await postMessage(device, IP_LINK);
    await runBackgroundTask();

    const [first, update] = presenter.presentedAlerts;
    expect(update).toMatchObject({ id: first.id, scanId: first.scanId, isSilent: true });
    expect(update.body).toMatch(/^Suspicious after a closer look: /);
  });

  test('stays dismissed if the user dismissed it', async () => {
    setNetwork('offline');
    await postMessage(device, IP_LINK);
    presenter.dismissAlert(presenter.displayedAlerts[0]);

    setNetwork('wifi');
    await runBackgroundTask();

    expect(presenter.displayedAlerts).toEqual([]);
  });

  describe('that worsens the verdict', () => {
    beforeEach(async () => {
      await addIocDomain(device, 'bad.test');
      device.server.setRoute('/landing', respondWithRedirect('https://bad.test/'));
      await postMessage(device, IP_LINK);
      await runBackgroundTask();
    });

    test('sounds again', () => {
      expect(presenter.displayedAlerts).toMatchObject([
        { body: expect.stringMatching(/^Malicious after a closer look: /), isSilent: false },
      ]);
    });

    test('updates the one history event', async () => {
      const events = (await listHistoryEvents(device)).filter(({ kind }) => kind !== 'ioc_edit');

      expect(events).toMatchObject([{ kind: 'shield_alert', verdict: 'malicious' }]);
    });
  });

  test('that worsens the verdict and then fails is not weakened by a retry', async () => {
    device.server.setRoute('/landing', respondWithRedirect('https://paypa1-login.example/gone'));
    device.server.setRoute('/gone', resetConnection);
    await postMessage(device, IP_LINK);
    await runBackgroundTask();
    device.server.setRoute('/landing', respondWithPage('<title>Harmless</title>'));
    device.standIns.clock.advanceBy(HOUR_MS);

    await runBackgroundTask();

    const [, followUp] = await listScans(device);
    expect(getDisplayedVerdict(followUp)).toBe('malicious');
  });
});

describe('waiting', () => {
  test('offline, a follow-up waits and asks to be woken by a network', async () => {
    setNetwork('offline');
    await postMessage(device, IP_LINK);
    await runBackgroundTask();

    expect(await getFollowUpState()).toEqual({ status: 'waiting', requirement: 'network' });
    expect(device.standIns.wakeScheduler.scheduledRequest).toEqual({ requiresWifi: false, delayMs: 0 });
  });

  test('with Wi-Fi only, mobile data alerts but contacts nothing', async () => {
    await device.services.shield.setFollowUpWifiOnly(true);
    setNetwork('cellular');
    await postMessage(device, IP_LINK);
    await runBackgroundTask();

    expect(await getFollowUpState()).toEqual({ status: 'waiting', requirement: 'wifi' });
    expect(device.requestedUrls).toEqual([]);
    expect(device.standIns.wakeScheduler.scheduledRequest).toMatchObject({ requiresWifi: true });
  });

  test('a follow-up starts by itself when the network returns', async () => {
    setNetwork('offline');
    await postMessage(device, IP_LINK);

    setNetwork('cellular');
    await waitUntil(async () => (await listJobs(device)).length === 0);

    expect(await getFollowUpState()).toMatchObject({ status: 'done' });
  });

  test('a follow-up is not delayed by a clock that was set back', async () => {
    setNetwork('offline');
    await postMessage(device, IP_LINK);
    device.standIns.clock.advanceBy(-24 * HOUR_MS);

    setNetwork('wifi');
    await runBackgroundTask();

    expect(await getFollowUpState()).toMatchObject({ status: 'done' });
  });

  describe('with Wi-Fi only, a follow-up that loses Wi-Fi', () => {
    beforeEach(async () => {
      await device.services.shield.setFollowUpWifiOnly(true);
      device.server.setRoute('/landing', (request, response) => {
        setNetwork('cellular');
        respondWithRedirect('https://shop.example/')(request, response);
      });
      await postMessage(device, IP_LINK);
      await runBackgroundTask();
    });

    test('makes no request on mobile data', async () => {
      expect(device.requestedUrls).toEqual([IP_LINK]);
      expect(await getFollowUpState()).toEqual({ status: 'waiting', requirement: 'wifi' });
    });

    test('runs again when Wi-Fi returns', async () => {
      device.server.setRoute('/landing', respondWithPage('<title>Back</title>'));

      setNetwork('wifi');
      await runBackgroundTask();

      expect(await getFollowUpState()).toMatchObject({ status: 'done' });
    });
  });

  test('with an empty queue, only the health check is scheduled', async () => {
    await postMessage(device, IP_LINK);
    await runBackgroundTask();

    expect(device.standIns.wakeScheduler.scheduledRequest.delayMs).toBe(HEALTH_CHECK_INTERVAL_MS);
  });
});

describe('process death', () => {
  test('a waiting follow-up runs in the next background task', async () => {
    setNetwork('offline');
    await postMessage(device, IP_LINK);
    device.restartProcess();

    setNetwork('wifi');
    await runBackgroundTask();

    expect(await getFollowUpState()).toMatchObject({ status: 'done' });
  });

  test('a running follow-up is attempted again', async () => {
    device.server.setRoute('/landing', () => undefined);
    await postMessage(device, IP_LINK);
    await waitUntil(() => device.server.requests.length === 1);
    device.restartProcess();

    device.server.setRoute('/landing', respondWithPage('<title>Back</title>'));
    await runBackgroundTask();

    expect(await getFollowUpState()).toMatchObject({ status: 'done' });
  });

  test('a follow-up that the process never survives is given up', async () => {
    device.server.setRoute('/landing', () => undefined);
    await postMessage(device, IP_LINK);
    for (let attemptCount = 1; attemptCount <= MAX_ATTEMPT_COUNT; attemptCount += 1) {
      await waitUntil(() => device.server.requests.length === attemptCount);
      device.restartProcess();
      await device.services.startup.startApp();
    }
    await runBackgroundTask();

    expect(await getFollowUpState()).toMatchObject({ status: 'failed' });
  });
});

describe('limits', () => {
  test('concurrent follow-ups are bounded', async () => {
    let openCount = 0;
    let maxOpenCount = 0;
    device.server.setRoute('/landing', (_request, response) => {
      maxOpenCount = Math.max(maxOpenCount, (openCount += 1));
      setTimeout(() => {
        openCount -= 1;
        response.end();
      }, 30);
    });

    await postMessage(device, [1, 2, 3, 4, 5, 6].map((host) => `http://203.0.113.${host}/landing`).join(' '));
    await runBackgroundTask();

    expect(device.server.requests).toHaveLength(6);
    expect(maxOpenCount).toBeLessThanOrEqual(MAX_CONCURRENT_JOBS);
  });

  test('a burst schedules a few wakes, not one for each link', async () => {
    const scheduleWake = jest.spyOn(device.standIns.wakeScheduler, 'scheduleWake');

    await postMessage(device, Array.from({ length: 50 }, (_, index) => `${IP_LINK}?${index}`).join(' '));
    await runBackgroundTask();

    expect(scheduleWake.mock.calls.length).toBeLessThan(10);
  });

  test('a failed follow-up is retried after a delay, not at once', async () => {
    device.server.setRoute('/landing', resetConnection);
    await postMessage(device, IP_LINK);
    await runBackgroundTask();

    expect(device.requestedUrls).toHaveLength(1);
    expect(await getFollowUpState()).toEqual({ status: 'retrying' });
  });

  test('retries are bounded', async () => {
    device.server.setRoute('/landing', resetConnection);
    await postMessage(device, IP_LINK);
    for (let wakeIndex = 0; wakeIndex < MAX_ATTEMPT_COUNT + 2; wakeIndex += 1) {
      await runBackgroundTask();
      device.standIns.clock.advanceBy(HOUR_MS);
    }

    expect(device.requestedUrls).toHaveLength(MAX_ATTEMPT_COUNT);
    expect(await getFollowUpState()).toMatchObject({ status: 'failed' });
  });

  test('losing the network does not use up an attempt', async () => {
    device.server.setRoute('/landing', (request) => {
      setNetwork('offline');
      resetConnection(request);
    });
    await postMessage(device, IP_LINK);
    await runBackgroundTask();

    expect(await listJobs(device)).toMatchObject([{ attemptCount: 0 }]);
  });

  test('an unwritable database pauses the queue', async () => {
    setNetwork('offline');
    await postMessage(device, IP_LINK);
    await executeSql(device, 'PRAGMA query_only = ON');

    setNetwork('wifi');
    await device.services.shield.runBackgroundTask();

    expect(device.requestedUrls).toEqual([]);
    expect(device.standIns.wakeScheduler.scheduledRequest.delayMs).toBeGreaterThan(0);
  });
});

describe('cancellation', () => {
  test('a deleted scan is not visited', async () => {
    setNetwork('offline');
    await postMessage(device, IP_LINK);
    await executeSql(device, 'DELETE FROM scans');

    setNetwork('wifi');
    await runBackgroundTask();

    expect(device.requestedUrls).toEqual([]);
  });

  test('switching the shield off cancels a waiting follow-up', async () => {
    setNetwork('offline');
    await postMessage(device, IP_LINK);

    await device.services.shield.setEnabled(false);

    expect(await getFollowUpState()).toEqual({
      status: 'notVisited',
      explanation: expect.stringContaining('turned off'),
    });
    expect(device.standIns.wakeScheduler.scheduledRequest).toBeNull();
  });

  test('a follow-up that is about to start when the shield is switched off contacts nothing', async () => {
    const { scans, shield } = device.services;
    const runFollowUp = scans.runFollowUp.bind(scans);
    jest.spyOn(scans, 'runFollowUp').mockImplementation(async (...parameters) => {
      await shield.setEnabled(false);
      return runFollowUp(...parameters);
    });

    await postMessage(device, IP_LINK);
    await runBackgroundTask();

    expect(device.requestedUrls).toEqual([]);
  });

  test('switching the shield off aborts a running follow-up', async () => {
    await postMessage(device, 'http://203.0.113.7/stalled');
    await waitUntil(() => device.server.requests.length === 1);

    await device.services.shield.setEnabled(false);
    await runBackgroundTask();

    expect((await listScans(device))[1]).toMatchObject({ status: 'failed', errorCode: 'cancelled' });
  });
});

test('an IOC-listed link is recorded as not visited, with the reason', async () => {
  await addIocDomain(device, 'bad.test');
  await postMessage(device, 'https://bad.test/x');
  await runBackgroundTask();

  expect(device.requestedUrls).toEqual([]);
  expect(await getFollowUpState()).toEqual({ status: 'notVisited', explanation: expect.any(String) });
});
