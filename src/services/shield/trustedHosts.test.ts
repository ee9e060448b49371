import { addIocDomain, enableShield, IP_LINK, postMessage } from '../../../test/support/shieldActions';
import { TestDevice } from '../../../test/support/TestDevice';
import { normalizeUrl } from '../../core/url/normalizeUrl';

let device;
let alerts;
let trustedHosts;
beforeEach(async () => {
  device = await TestDevice.create();
  alerts = device.standIns.alertPresenter.presentedAlerts;
  trustedHosts = device.services.shield.trustedHosts;
  device.standIns.networkMonitor.setNetwork('offline');
  await enableShield(device);
});
afterEach(() => device.dispose());

const trustLink = (link) => trustedHosts.trustHost(normalizeUrl(link), []);

test('any link on a trusted host raises no alert', async () => {
  await trustLink(IP_LINK);

  await postMessage(device, 'https://203.0.113.7/other');

  expect(alerts).toEqual([]);
});

test('a subdomain of a trusted host still alerts', async () => {
  await trustLink('paypa1-login.example');

  await postMessage(device, 'https://secure.paypa1-login.example/');

  expect(alerts).toHaveLength(1);
});

test('a link alerts at once after its host is no longer trusted', async () => {
  await trustLink(IP_LINK);
  await postMessage(device, IP_LINK);
  await trustedHosts.removeHost('203.0.113.7');

  await postMessage(device, IP_LINK);

  expect(alerts).toHaveLength(1);
});

test('an IOC hit on a trusted host alerts', async () => {
  await trustLink('bad.test');
  await addIocDomain(device, 'bad.test');

  await postMessage(device, 'https://bad.test/x');

  expect(alerts).toHaveLength(1);
});

test('a trusted host that forwards to a flagged link alerts', async () => {
  await trustLink('club.example');

  await postMessage(device, `https://club.example/out?url=${encodeURIComponent(IP_LINK)}`);

  expect(alerts).toHaveLength(1);
});

test('a shortener that a restored backup lists as trusted still alerts', async () => {
  await trustedHosts.restoreHost({ host: 'bit.ly', createdAt: 0 });

  await postMessage(device, 'https://paypal.com@bit.ly/abc');

  expect(alerts).toHaveLength(1);
});

test.each([
  'https://bit.ly/abc',
  'https://www.google.com/url?q=https://club.example/',
  'https://sites.google.com/view/page',
  'https://pages.dev/',
])('%s cannot be trusted', async (link) => {
  await expect(trustLink(link)).rejects.toThrow('can’t be trusted');
});

test('a link whose follow-up reached a flagged site cannot be trusted', async () => {
  const hopFinding = {
    category: 'redirect',
    ruleId: 'lookalike',
    severity: 'high',
    evidence: { url: 'https://paypa1-login.example/' },
  };

  await expect(trustedHosts.trustHost(normalizeUrl(IP_LINK), [hopFinding])).rejects.toThrow(
    'another risky site',
  );
});
