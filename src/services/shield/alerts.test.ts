import { enableShield, listHistoryEvents, postMessage } from '../../../test/support/shieldActions';
import { TestDevice } from '../../../test/support/TestDevice';
import { waitUntil } from '../../../test/support/waitUntil';
import { BURST_GAP_MS } from '../../core/shield/BurstWindow';
import { ALERT_SLOT_COUNT, MAX_ALERTS_PER_BURST } from './AlertDispatcher';

let device;
let presenter;
beforeEach(async () => {
  device = await TestDevice.create();
  presenter = device.standIns.alertPresenter;
  device.standIns.networkMonitor.setNetwork('offline');
  await enableShield(device);
});
afterEach(() => device.dispose());

function postBurst(linkCount) {
  return Promise.all(
    Array.from({ length: linkCount }, (_, index) => postMessage(device, `http://203.0.113.7/${index}`)),
  );
}

function countSounds() {
  return presenter.presentedAlerts.filter(({ isSilent }) => !isSilent).length;
}

test('a burst makes one sound', async () => {
  await postBurst(20);
  await device.services.startup.runBackgroundTask();

  expect(countSounds()).toBe(1);
});

test('a burst shows its first alerts and one summary of the rest', async () => {
  await postBurst(60);
  await device.services.startup.runBackgroundTask();

  expect(presenter.displayedAlerts).toHaveLength(MAX_ALERTS_PER_BURST + 1);
  expect(presenter.displayedAlerts[0]).toMatchObject({
    title: '55 more suspicious links in Messages',
    scanId: null,
  });
});

test('the summary appears with no background task running', async () => {
  await postBurst(MAX_ALERTS_PER_BURST + 1);

  await waitUntil(() => presenter.displayedAlerts.length > MAX_ALERTS_PER_BURST);

  expect(presenter.displayedAlerts[0].title).toBe('1 more suspicious link in Messages');
});

test('every link of a burst is in history', async () => {
  await postBurst(60);

  expect(await listHistoryEvents(device)).toHaveLength(60);
});

test('a link after a burst sounds again', async () => {
  await postBurst(20);
  device.standIns.clock.advanceBy(BURST_GAP_MS);

  await postMessage(device, 'http://203.0.113.8/');

  expect(countSounds()).toBe(2);
});

test('alerts that are never dismissed stay under Android’s limit, across restarts', async () => {
  for (let index = 0; index < ALERT_SLOT_COUNT + 3; index += 1) {
    device.restartProcess();
    await postMessage(device, `http://203.0.113.7/${index}`);
    await device.services.startup.runBackgroundTask();
  }

  expect(presenter.displayedAlerts).toEqual(presenter.presentedAlerts.slice(3).reverse());
});

test('a test warning stores nothing and contacts nothing', async () => {
  device.standIns.networkMonitor.setNetwork('wifi');

  await device.services.shield.sendTestWarning();

  expect(presenter.presentedAlerts).toMatchObject([{ title: 'Test warning from Pretap', isSilent: false }]);
  expect(await listHistoryEvents(device)).toEqual([]);
  expect(device.requestedUrls).toEqual([]);
});

test('a test warning says so when alerts are blocked', async () => {
  presenter.permission = 'blocked';

  await expect(device.services.shield.sendTestWarning()).rejects.toThrow(
    'isn’t allowed to show notifications',
  );
});
