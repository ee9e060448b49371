import { getNotificationListenerModule } from '../../../modules/notification-listener';
import { nativeListener } from '../../../test/phone/nativeModules/nativeListener';
import { DeviceNotificationSource } from './DeviceNotificationSource';

let source;
let handledTexts;

const recordText = async ({ text }) => void handledTexts.push(text);
const flushPromises = () => new Promise(setImmediate);

beforeEach(() => {
  nativeListener.reset();
  source = new DeviceNotificationSource(getNotificationListenerModule());
  handledTexts = [];
});

test('delivers what was queued before the start, in order', () => {
  nativeListener.postNotification('first');
  nativeListener.postNotification('second');
  source.start(recordText);
  expect(handledTexts).toEqual(['first', 'second']);
});

test('delivers a notification while an earlier handler call is unfinished', () => {
  source.start(({ text }) => new Promise(() => handledTexts.push(text)));
  nativeListener.postNotification('first');
  nativeListener.postNotification('second');
  expect(handledTexts).toEqual(['first', 'second']);
});

test('delivers each notification of a burst of 1,000 once', async () => {
  const texts = Array.from({ length: 1000 }, (_, index) => `message ${index}`);
  texts.slice(0, 500).forEach(nativeListener.postNotification);
  source.start(recordText);
  texts.slice(500).forEach(nativeListener.postNotification);
  await source.drainQueue();
  expect(handledTexts).toEqual(texts);
});

test('leaves notifications in the native queue after stop', async () => {
  source.start(recordText);
  source.stop();
  nativeListener.postNotification('kept');
  await source.drainQueue();
  expect(nativeListener.state.queue).toHaveLength(1);
});

test('drainQueue also waits for a notification that arrives while it is waiting', async () => {
  const resolvers = [];
  const onDrained = jest.fn();
  source.start(() => new Promise((resolve) => resolvers.push(resolve)));
  nativeListener.postNotification('first');
  const drain = source.drainQueue().then(onDrained);
  nativeListener.postNotification('late');

  resolvers[0]();
  await flushPromises();
  expect(onDrained).not.toHaveBeenCalled();

  resolvers[1]();
  await drain;
  expect(onDrained).toHaveBeenCalled();
});

test('drainQueue resolves when a handler call rejects', async () => {
  source.start(() => Promise.reject(new Error('handler failed')));
  nativeListener.postNotification('first');
  await expect(source.drainQueue()).resolves.toBeUndefined();
});

test('stores the filter in the native module', () => {
  source.setFilter({ enabled: true, ignoredApps: ['example.mail'] });
  expect(nativeListener.state.filter).toEqual({ enabled: true, ignoredApps: ['example.mail'] });
});

test('records a delivery once every notification is checked', async () => {
  nativeListener.postNotification('first');
  source.start(recordText);
  await source.drainQueue();
  expect(nativeListener.state.isDeliveryRecorded).toBe(true);
});

test('records no delivery while a notification is unchecked, so that process death loses none', async () => {
  nativeListener.postNotification('checked');
  nativeListener.postNotification('unchecked');
  source.start(({ text }) => new Promise((resolve) => text === 'checked' && resolve()));
  await flushPromises();
  expect(nativeListener.state.isDeliveryRecorded).toBe(false);
});
