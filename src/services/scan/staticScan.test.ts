import { TestDevice } from '../../../test/support/TestDevice';
import { normalizeUrl } from '../../core/url/normalizeUrl';

let device;
beforeEach(async () => {
  device = await TestDevice.create();
});
afterEach(() => device.dispose());

test('a static scan is stored with its findings', async () => {
  const scan = await device.services.scans.runStaticScan(normalizeUrl('203.0.113.7/pay'), {
    trigger: 'manual',
  });
  device.restartProcess();

  const details = await device.services.scans.getScanWithChildren(scan.id);

  expect(details.scan).toEqual(scan);
  expect(details.findings.map((finding) => finding.ruleId)).toContain('ip-host');
});
