import { bootPhoneEntry, seedDatabase } from './phoneEntry';
import { parseUrl } from '../../src/core/url/parseUrl';
import { createNodeFetch } from '../server/createNodeFetch';
import { respondWithText } from '../server/responses';
import { startTestServer } from '../server/startTestServer';
import { nativeListener } from './nativeModules/nativeListener';
import { nativeNotifications } from './nativeModules/nativeNotifications';

// The tests share one process, as tasks do on a phone, so the one that revokes access comes after the alerts.

jest.mock('expo-router', () => {
  throw new Error('The headless task must not load the UI');
});

const { fetch: expoFetch } = require('expo/fetch');

const RESPONSE_DELAY_MS = 300;

let server;
let entry;

const listAlertTitles = () => nativeNotifications.listDisplayedRequests().map(({ content }) => content.title);

beforeAll(async () => {
  server = await startTestServer();
  server.setRoute('/delayed', (request, response) =>
    setTimeout(respondWithText('bad.test'), RESPONSE_DELAY_MS, request, response),
  );
  expoFetch.mockImplementation(createNodeFetch(() => `http://127.0.0.1:${server.port}`));
  await seedDatabase({ isShieldEnabled: true });
  entry = bootPhoneEntry();
});

beforeEach(() => {
  nativeNotifications.reset();
  nativeNotifications.state.permission = { status: 'granted', canAskAgain: true };
});

afterAll(async () => {
  entry.services.shield.stop();
  await server.close();
});

test('a notification queued before JS started becomes an alert with one sound', async () => {
  nativeListener.postNotification('Your parcel is held: http://203.0.113.7/parcel');

  await entry.runShieldTask();

  expect(listAlertTitles()).toEqual(['Suspicious link in Messages']);
  expect(nativeNotifications.state.soundCount).toBe(1);
});

test('the task ends only after the follow-up, which follows no redirect and sends no cookies', async () => {
  nativeListener.postNotification('http://203.0.113.8/landing');

  await entry.runShieldTask();

  expect(expoFetch).toHaveBeenLastCalledWith(
    'http://203.0.113.8/landing',
    expect.objectContaining({ redirect: 'manual', credentials: 'omit' }),
  );
});

test('the task ends only after a full scan that the user started', async () => {
  const scan = await entry.services.scans.startFullScan(parseUrl('http://shop.example/delayed'), {
    trigger: 'manual',
  });

  await entry.runShieldTask();

  expect((await entry.services.scans.getScanWithChildren(scan.id)).scan.status).toBe('done');
});

test('the task ends only after a feed refresh', async () => {
  const { feeds } = entry.services;
  const { feed } = await feeds.addFeed({ url: 'https://feeds.example/delayed', name: 'Feed', format: null });
  void feeds.refreshFeed(feed.id);

  await entry.runShieldTask();

  expect((await feeds.listFeeds())[0].list.entryCount).toBe(1);
});

test('a safe link raises no alert', async () => {
  nativeListener.postNotification('Have a look: https://en.wikipedia.org/wiki/Shield');

  await entry.runShieldTask();

  expect(listAlertTitles()).toEqual([]);
});

test('revoked access raises a warning and switches the native filter off', async () => {
  nativeListener.state.hasAccess = false;

  await entry.runShieldTask();

  expect(listAlertTitles()).toEqual(['Pretap’s shield is off']);
  expect(nativeListener.state.filter.enabled).toBe(false);
});

test('the task resolves when the services fail', async () => {
  jest.spyOn(entry.services.startup, 'runBackgroundTask').mockRejectedValue(new Error('SQLITE_IOERR'));

  await expect(entry.runShieldTask()).resolves.toBeUndefined();
});
