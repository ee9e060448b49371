// test/fixtures/version1 holds what release 1.0.0 stored. Never regenerate it: every later release must open it.
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getShieldConfig } from '../../src/database/shieldRepository';
import { normalizeUrl } from '../../src/core/url/normalizeUrl';
import { exportData } from '../support/backups';
import { listJobs } from '../support/shieldActions';
import { TestDevice } from '../support/TestDevice';

const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/version1');
const EXPORT_BYTES = readFileSync(join(FIXTURE_DIRECTORY, 'export.json'));
const { exportedAt, version, ...EXPORTED_DATA } = JSON.parse(EXPORT_BYTES.toString());

let device;
beforeEach(async () => {
  device = await TestDevice.create();
  device.standIns.clock.advanceBy(exportedAt - Date.now());
});
afterEach(() => device.dispose());

describe('a version-1 database', () => {
  beforeEach(() => copyFileSync(join(FIXTURE_DIRECTORY, 'pretap.db'), device.databasePath));

  test('keeps its history, scans, lists and feeds', async () => {
    expect(await exportData(device)).toMatchObject(EXPORTED_DATA);
  });

  test('keeps its settings', async () => {
    expect(await device.services.settings.getSettings()).toMatchObject({
      timeoutSec: 20,
      maxRedirects: 5,
      retentionDays: 365,
      appearance: 'dark',
      hasCompletedOnboarding: true,
    });
  });

  test('keeps the shield’s configuration', async () => {
    expect(await device.services.context.database.read(getShieldConfig)).toMatchObject({
      enabled: true,
      followUpWifiOnly: true,
      expandShortLinks: true,
      ignoredApps: ['example.workchat'],
    });
  });

  test('keeps its trusted sites', async () => {
    expect(await device.services.shield.trustedHosts.listHosts()).toMatchObject([{ host: '203.0.113.9' }]);
  });

  test('keeps its queued job', async () => {
    expect(await listJobs(device)).toMatchObject([{ url: 'https://bit.ly/3xQ9abc' }]);
  });

  test.each([
    'https://www.bad.test/',
    'http://parcel.test/fee',
    'http://192.0.2.77/',
    'https://toll-42.test/',
  ])('still matches %s against its lists', async (link) => {
    const { findings } = await device.services.scans.assessUrl(normalizeUrl(link));

    expect(findings).toContainEqual(expect.objectContaining({ category: 'ioc' }));
  });
});

test('a version-1 export restores whole', async () => {
  const { backup } = device.services;

  await backup.restore(await backup.previewRestore(EXPORT_BYTES));

  expect(await exportData(device)).toMatchObject(EXPORTED_DATA);
});
