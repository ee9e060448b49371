import { nativeNotifications } from '../../../test/phone/nativeModules/nativeNotifications';
import { waitUntil } from '../../../test/support/waitUntil';
import { DeviceAlertPresenter } from './DeviceAlertPresenter';

const { AndroidImportance } = require('expo-notifications');

const ALERT = {
  id: 'alert-1',
  title: 'Suspicious link in Messages',
  body: 'Suspicious',
  isSilent: false,
  scanId: 'scan-1',
};

const { state, listDisplayedRequests, tapNotification } = nativeNotifications;
let presenter;

async function presentAndWait(alert) {
  await presenter.presentAlert(alert);
  await waitUntil(() => state.unansweredRequests.size === 0);
}

beforeEach(() => {
  nativeNotifications.reset();
  presenter = new DeviceAlertPresenter();
});

describe.each([
  ['background', false],
  ['foreground', true],
])('in the %s', (_name, isForeground) => {
  beforeEach(() => {
    state.isForeground = isForeground;
  });

  test('an alert is displayed with a sound', async () => {
    await presentAndWait(ALERT);
    expect(listDisplayedRequests()).toMatchObject([{ content: { title: ALERT.title, body: ALERT.body } }]);
    expect(state.soundCount).toBe(1);
  });

  test('a silent update replaces the alert without a sound', async () => {
    await presentAndWait(ALERT);
    await presentAndWait({ ...ALERT, body: 'Updated', isSilent: true });
    expect(listDisplayedRequests()).toMatchObject([{ content: { body: 'Updated' } }]);
    expect(state.soundCount).toBe(1);
  });
});

test.each([false, true])('an alert with isSilent=%s uses a high-importance channel', async (isSilent) => {
  await presentAndWait({ ...ALERT, isSilent });
  const [{ trigger }] = listDisplayedRequests();
  expect(state.channels.get(trigger.channelId).importance).toBe(AndroidImportance.HIGH);
});

test('an alert dropped by the foreground handler timeout is presented again', async () => {
  state.isForeground = true;
  await presenter.presentAlert(ALERT);
  state.isForeground = false;
  nativeNotifications.timeOutHandler(ALERT.id);
  await waitUntil(() => state.displayedRequests.size > 0);
  expect(listDisplayedRequests()).toMatchObject([{ identifier: ALERT.id, content: { body: ALERT.body } }]);
});

test('isAlertDisplayed is true only for an alert in the notification shade', async () => {
  await presentAndWait(ALERT);
  expect(await presenter.isAlertDisplayed(ALERT.id)).toBe(true);
  await presenter.dismissAllAlerts();
  expect(await presenter.isAlertDisplayed(ALERT.id)).toBe(false);
});

describe('permission', () => {
  test.each([
    ['denied', true, 'undetermined'],
    ['denied', false, 'blocked'],
    ['granted', true, 'granted'],
  ])('status=%s with canAskAgain=%s is %s', async (status, canAskAgain, expectedPermission) => {
    state.permission = { status, canAskAgain };
    expect(await presenter.getPermission()).toBe(expectedPermission);
  });

  test('is granted when the user accepts the request', async () => {
    expect(await presenter.requestPermission()).toBe('granted');
  });

  test('is blocked when only the channel is switched off', async () => {
    await presenter.requestPermission();
    for (const channel of state.channels.values()) channel.importance = AndroidImportance.NONE;
    expect(await presenter.getPermission()).toBe('blocked');
  });
});

describe('taps', () => {
  let listener;

  beforeEach(async () => {
    listener = jest.fn();
    await presentAndWait(ALERT);
  });

  test('a tap reports the scan id of its alert', () => {
    presenter.subscribeToTaps(listener);
    tapNotification(listDisplayedRequests()[0]);
    expect(listener.mock.calls).toEqual([['scan-1']]);
  });

  test('the tap that started the app is reported to the first subscription only', () => {
    tapNotification(listDisplayedRequests()[0]);
    presenter.subscribeToTaps(listener)();
    presenter.subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([['scan-1']]);
  });

  test.each([undefined, { alert: { scanId: 7 } }, { alert: { scanId: '../settings' } }])(
    'a response with data=%j reports no scan id',
    (data) => {
      presenter.subscribeToTaps(listener);
      tapNotification({ content: { data } });
      expect(listener.mock.calls).toEqual([[null]]);
    },
  );
});
