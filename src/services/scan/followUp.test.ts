import { respondWith, respondWithPage, respondWithRedirect } from '../../../test/server/responses';
import { queueFollowUp, runFollowUp } from '../../../test/support/dynamicScans';
import { listHistoryEvents } from '../../../test/support/shieldActions';
import { TestDevice } from '../../../test/support/TestDevice';
import { parseUrl } from '../../core/url/parseUrl';

let device;
beforeEach(async () => {
  device = await TestDevice.create();
});
afterEach(() => device.dispose());

function listDomain(value) {
  return device.services.iocLists.createList('Mine', { type: 'domain', value, note: '' });
}

describe('a follow-up', () => {
  test('parses the page and runs no scripts', async () => {
    const { scan } = await runFollowUp(device, 'https://site.example/brand-sign-in');

    expect(scan).toMatchObject({ verdict: 'malicious', report: { scriptExecution: 'skipped' } });
    expect(device.standIns.pageInspector.requests).toEqual([]);
  });

  test('writes no history event', async () => {
    await runFollowUp(device, 'https://site.example/');

    expect(await listHistoryEvents(device)).toEqual([]);
  });

  test.each(['http://192.168.1.1/', 'http://nas.local/', 'https://inside.test/'])(
    'never requests %s',
    async (link) => {
      device.addressesByHost.set('inside.test', ['fd00::1']);

      const { scan } = await runFollowUp(device, link);

      expect(device.requestedUrls).toEqual([]);
      expect(scan).toMatchObject({ status: 'done', report: { restriction: { kind: 'privateNetwork' } } });
    },
  );

  test('requests nothing if the host cannot be resolved', async () => {
    await device.dispose();
    device = await TestDevice.create({ resolveHost: () => Promise.reject(new Error('No address')) });

    const { scan } = await runFollowUp(device, 'https://site.example/');

    expect([scan.errorCode, device.requestedUrls]).toEqual(['dns', []]);
  });

  test('never requests a link that was added to an IOC list while it was queued', async () => {
    const scanId = await queueFollowUp(device, 'https://bad.test/');
    await listDomain('bad.test');

    const { scan } = await device.services.scans.runFollowUp(scanId);

    expect([scan.verdict, scan.report.restriction.kind, device.requestedUrls]).toEqual([
      'malicious',
      'iocListed',
      [],
    ]);
  });

  test('stops before a later hop that is on an IOC list', async () => {
    await listDomain('links.example');

    await runFollowUp(device, 'https://site.example/chain');

    expect(device.requestedUrls).toEqual(['https://site.example/chain', 'https://site.example/chain/2']);
  });

  test('requests only the origin of a single-use link', async () => {
    const { scan } = await runFollowUp(device, 'https://name@site.example/reset?token=abc123');

    expect([scan.report.restriction.kind, device.requestedUrls]).toEqual([
      'originOnly',
      ['https://site.example/'],
    ]);
  });

  test('requests only the origin of a later hop that unsubscribes', async () => {
    device.server.setRoute('/go', respondWithRedirect('https://mail.example/unsubscribe?list=4'));

    await runFollowUp(device, 'https://site.example/go');

    expect(device.requestedUrls).toEqual(['https://site.example/go', 'https://mail.example/']);
  });

  test('reports no loop when the origin redirects to a single-use URL', async () => {
    device.server.setRoute('/', respondWithRedirect('/start?token=abc123'));

    const { scan } = await runFollowUp(device, 'https://site.example/');

    expect([scan.verdict, device.requestedUrls.length]).toEqual(['safe', 1]);
  });

  test('replaces the results of an earlier attempt', async () => {
    const scanId = await queueFollowUp(device, 'https://site.example/to-ip');
    await device.services.scans.runFollowUp(scanId);
    device.server.setRoute('/to-ip', respondWithRedirect('/landing'));

    const { hops, findings } = await device.services.scans.runFollowUp(scanId);

    expect([hops.length, findings]).toEqual([2, []]);
  });

  test('of a deleted scan gives null', async () => {
    expect(await device.services.scans.runFollowUp('no-such-id')).toBeNull();
  });
});

test('a redirect target that a regex was skipped for is not treated as listed', async () => {
  await device.services.iocLists.createList('Mine', { type: 'regex', value: '\\d{100}', note: '' });
  const target = `https://shop.example/landing#${'a-'.repeat(4000)}`;
  device.server.setRoute('/go', respondWithRedirect(target));

  const { scan, findings } = await runFollowUp(device, 'https://site.example/go');

  expect(findings.map(({ ruleId }) => ruleId)).toContain('ioc-regex-skipped');
  expect(scan.report.restriction).toBeNull();
});

describe('short-link expansion', () => {
  function expandBitly(handler) {
    device.extraHosts.add('bit.ly').add('t.co');
    device.server.setRoute('bit.ly/a', handler);
    return device.services.scans.expandShortLink(parseUrl('https://bit.ly/a'));
  }

  test('stops at the next hop when its signal aborts', async () => {
    const controller = new AbortController();
    device.extraHosts.add('bit.ly').add('t.co');
    device.server.setRoute('bit.ly/a', (request, response) => {
      controller.abort();
      respondWithRedirect('https://t.co/b')(request, response);
    });

    await device.services.scans.expandShortLink(parseUrl('https://bit.ly/a'), controller.signal);

    expect(device.requestedUrls).toEqual(['https://bit.ly/a']);
  });

  test('follows nested shorteners and does not contact the destination', async () => {
    device.server.setRoute(
      't.co/b',
      respondWithPage('<script>location.replace("https://shop.example/x")</script>'),
    );

    const expansion = await expandBitly(respondWithRedirect('https://t.co/b', 301));

    expect(expansion).toMatchObject({ status: 'expanded', destination: { href: 'https://shop.example/x' } });
    expect(device.requestedUrls).toEqual(['https://bit.ly/a', 'https://t.co/b']);
  });

  test('stops before a shortener that is on an IOC list', async () => {
    await listDomain('t.co');

    const expansion = await expandBitly(respondWithRedirect('https://t.co/b'));

    expect([expansion.destination.href, device.requestedUrls]).toEqual([
      'https://t.co/b',
      ['https://bit.ly/a'],
    ]);
  });

  test('ends a loop at the redirect limit', async () => {
    await expandBitly(respondWithRedirect('/a'));

    expect(device.requestedUrls).toHaveLength(10);
  });

  test('a removed link has no redirect', async () => {
    expect(await expandBitly(respondWith(404, {}))).toEqual({ status: 'noRedirect' });
  });

  test('a server error is a failure, so that it can be retried', async () => {
    expect(await expandBitly(respondWith(503, {}))).toEqual({ status: 'failed', errorCode: 'connection' });
  });
});
