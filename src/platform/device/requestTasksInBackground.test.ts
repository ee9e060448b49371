import { nativeListener } from '../../../test/phone/nativeModules/nativeListener';
import { AppState } from 'react-native';
import { getNotificationListenerModule } from '../../../modules/notification-listener';
import { requestTasksInBackground } from './requestTasksInBackground';

let emitAppState;
let emitNetworkState;

beforeEach(() => {
  nativeListener.reset();
  const subscribe = jest.fn();
  requestTasksInBackground(getNotificationListenerModule(), { subscribe });
  emitAppState = AppState.addEventListener.mock.lastCall[1];
  emitNetworkState = subscribe.mock.lastCall[0];
});

test.each([
  ['background', 1],
  ['active', 0],
])('a change of the app state to %s requests %i tasks', (appState, expectedCount) => {
  emitAppState(appState);

  expect(nativeListener.state.taskRequestCount).toBe(expectedCount);
});

test.each([
  ['background', true, 1],
  ['background', false, 0],
  ['active', true, 0],
])('in the app state %s, isOnline=%s requests %i tasks', (appState, isOnline, expectedCount) => {
  AppState.currentState = appState;

  emitNetworkState({ isOnline, isWifi: isOnline });

  expect(nativeListener.state.taskRequestCount).toBe(expectedCount);
});
