import { TestDevice } from '../../../test/support/TestDevice';
import { DEFAULT_SETTINGS } from '../../core/model/settings';

let device;
beforeEach(async () => (device = await TestDevice.create()));
afterEach(() => device.dispose());

test.each([
  { timeoutSec: 5, maxRedirects: 1, retentionDays: 7 },
  { timeoutSec: 30, maxRedirects: 15, retentionDays: 365 },
])('the ends of each range survive a restart: %j', async (changes) => {
  await device.services.settings.updateSettings(changes);
  device.restartProcess();

  expect(await device.services.settings.getSettings()).toEqual({ ...DEFAULT_SETTINGS, ...changes });
});

test.each([
  { timeoutSec: 4 },
  { timeoutSec: 31 },
  { timeoutSec: 7.5 },
  { maxRedirects: 0 },
  { maxRedirects: 16 },
  { retentionDays: 6 },
  { retentionDays: 366 },
  { retentionDays: NaN },
])('a value out of range changes nothing: %j', async (changes) => {
  const { settings } = device.services;

  await expect(settings.updateSettings({ appearance: 'dark', ...changes })).rejects.toThrow(
    'whole number from',
  );

  expect(await settings.getSettings()).toEqual(DEFAULT_SETTINGS);
});
