import { nativeNetInfo } from '../../../test/phone/nativeModules/nativeNetInfo';
import { createDeviceNetworkMonitor } from './createDeviceNetworkMonitor';

const WIFI = { type: 'wifi', isConnected: true };
const OFFLINE = { type: 'none', isConnected: false };

let monitor;

beforeEach(() => {
  nativeNetInfo.setState(WIFI);
  monitor = createDeviceNetworkMonitor();
});

test.each([
  [WIFI, { isOnline: true, isWifi: true }],
  [OFFLINE, { isOnline: false, isWifi: false }],
  [
    { type: 'cellular', isConnected: true },
    { isOnline: true, isWifi: false },
  ],
  [
    { type: 'unknown', isConnected: null },
    { isOnline: true, isWifi: false },
  ],
])('reads %j as %j', async (nativeState, expectedState) => {
  nativeNetInfo.setState(nativeState);
  expect(await monitor.getState()).toEqual(expectedState);
});

test('notifies a subscriber only when the state changes', async () => {
  await monitor.getState();
  const onlineStates = [];
  const unsubscribe = monitor.subscribe(({ isOnline }) => onlineStates.push(isOnline));
  await monitor.getState();
  nativeNetInfo.setState(WIFI);
  nativeNetInfo.setState(OFFLINE);
  unsubscribe();
  expect(onlineStates).toEqual([true, false]);
});

test('sends no reachability request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  await monitor.getState();
  nativeNetInfo.setState(WIFI);
  expect(fetchSpy).not.toHaveBeenCalled();
});
