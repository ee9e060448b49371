import { getNotificationListenerModule } from '../../../modules/notification-listener';
import { nativeListener } from '../../../test/phone/nativeModules/nativeListener';
import { createListenerDependencies } from './createListenerDependencies';

const { wakeScheduler, appDirectory } = createListenerDependencies(getNotificationListenerModule());

beforeEach(nativeListener.reset);

test('passes a wake request to the job scheduler', () => {
  wakeScheduler.scheduleWake({ requiresWifi: true, delayMs: 60_000 });
  expect(nativeListener.state.wakeRequest).toEqual({ requiresWifi: true, delayMs: 60_000 });
});

test('never schedules an immediate wake, which could loop', () => {
  wakeScheduler.scheduleWake({ requiresWifi: false, delayMs: 0 });
  expect(nativeListener.state.wakeRequest.delayMs).toBe(15_000);
});

test('cancels the wake request', () => {
  wakeScheduler.scheduleWake({ requiresWifi: false, delayMs: 60_000 });
  wakeScheduler.cancelWake();
  expect(nativeListener.state.wakeRequest).toBeNull();
});

test('looks up an app label by package name', async () => {
  expect(await appDirectory.getAppLabel('example.messages')).toBe('Messages');
});
