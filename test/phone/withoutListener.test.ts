import { unsupportedListenerDependencies } from '../../src/platform/device/unsupportedListenerDependencies';
import { respondWithRedirect } from '../server/responses';
import { runFullScan } from '../support/dynamicScans';
import { TestDevice } from '../support/TestDevice';

// The services as iOS runs them, without the Android module.

let device;

beforeEach(async () => {
  device = await TestDevice.create(unsupportedListenerDependencies);
  await device.services.startup.startApp();
});

afterEach(() => device.dispose());

test('the shield is unavailable', async () => {
  expect((await device.services.shield.getOverview()).state).toBe('unavailable');
});

test('a full scan follows redirects to other hosts', async () => {
  const { scan, hops } = await runFullScan(device, 'https://start.example/chain');

  expect(scan.status).toBe('done');
  expect(hops.at(-1).url).toBe('https://shop.example/landing');
});

test.each(['http://192.168.1.1/', 'http://printer.local/'])(
  'a full scan does not follow a redirect to %s',
  async (location) => {
    device.server.setRoute('/to-private', respondWithRedirect(location));

    await runFullScan(device, 'https://start.example/to-private');

    expect(device.requestedUrls).toEqual(['https://start.example/to-private']);
  },
);
