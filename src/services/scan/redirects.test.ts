import { respondWith, respondWithPage, respondWithRedirect } from '../../../test/server/responses';
import { findFinding, runFullScan } from '../../../test/support/dynamicScans';
import { TestDevice } from '../../../test/support/TestDevice';

let device;
beforeEach(async () => {
  device = await TestDevice.create();
});
afterEach(() => device.dispose());

function scanRedirectTo(location) {
  device.server.setRoute('/go', respondWithRedirect(location));
  return runFullScan(device, 'https://site.example/go');
}

function scanPage(html, headers) {
  device.server.setRoute('/page', respondWithPage(html, headers));
  return runFullScan(device, 'https://site.example/page');
}

describe('HTTP redirects', () => {
  test('each hop is recorded with its status and absolute location', async () => {
    const { scan, hops } = await runFullScan(device, 'https://site.example/chain');

    expect(hops).toEqual([
      { index: 0, url: 'https://site.example/chain', status: 301, location: 'https://site.example/chain/2' },
      {
        index: 1,
        url: 'https://site.example/chain/2',
        status: 302,
        location: 'https://links.example/chain/3',
      },
      {
        index: 2,
        url: 'https://links.example/chain/3',
        status: 307,
        location: 'https://shop.example/landing',
      },
      { index: 3, url: 'https://shop.example/landing', status: 200, location: null },
    ]);
    expect(scan).toMatchObject({ status: 'done', verdict: 'safe' });
    expect(scan.report).toMatchObject({
      finalUrl: 'https://shop.example/landing',
      contactedHosts: ['site.example', 'links.example', 'shop.example'],
    });
  });

  test('a chain of exactly maxRedirects is followed to its end', async () => {
    await device.services.settings.updateSettings({ maxRedirects: 3 });

    expect((await runFullScan(device, 'https://site.example/chain')).scan.verdict).toBe('safe');
  });

  test('a longer chain is a high finding, and its next target is not requested', async () => {
    await device.services.settings.updateSettings({ maxRedirects: 2 });

    const details = await runFullScan(device, 'https://site.example/chain');

    expect(findFinding(details, 'too-many-redirects').severity).toBe('high');
    expect(device.requestedUrls).toHaveLength(3);
  });

  test('a loop ends at its first repeat', async () => {
    const details = await runFullScan(device, 'https://site.example/loop');

    expect(findFinding(details, 'redirect-loop').severity).toBe('high');
    expect(details.hops).toHaveLength(2);
  });

  test('a site that sets a cookie and redirects to itself is no loop', async () => {
    device.server.setRoute('/gate', (request, response) => {
      const gate = respondWith(302, { Location: '/gate', 'Set-Cookie': 'seen=1' });
      (request.headers.cookie === 'seen=1' ? respondWithPage('Welcome') : gate)(request, response);
    });

    const { scan, hops } = await runFullScan(device, 'https://site.example/gate');

    expect([scan.verdict, hops.map((hop) => hop.status)]).toEqual(['safe', [302, 200]]);
  });

  test('cookies reach neither another site nor a later scan', async () => {
    device.server.setRoute(
      '/go',
      respondWith(302, { Location: 'https://shop.example/', 'Set-Cookie': 'id=1' }),
    );

    await runFullScan(device, 'https://site.example/go');
    await runFullScan(device, 'https://site.example/');

    expect(device.server.requests.map((request) => request.headers.cookie)).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
  });

  test('a very long location is followed in full and stored truncated', async () => {
    const { hops } = await scanRedirectTo(`/landing?q=${'a'.repeat(5000)}`);

    expect(hops[1].url).toHaveLength(2000);
    expect(device.requestedUrls[1].length).toBeGreaterThan(5000);
  });
});

describe('static rules on later hops', () => {
  test('a chain that ends at an IP address is Suspicious, in words about the pasted link', async () => {
    const details = await runFullScan(device, 'https://site.example/to-ip');

    expect(details.scan.verdict).toBe('suspicious');
    expect(findFinding(details, 'ip-host')).toMatchObject({
      category: 'redirect',
      reason: 'This link ends at a number instead of a site name.',
      evidence: { url: 'http://203.0.113.7/parcel' },
    });
  });

  test.each([
    ['http://203.0.113.7/parcel', 'ip-host', '203.0.113.7'],
    ['https://paypa1-login.example/landing', 'lookalike', 'paypa1-login.example'],
  ])('the finding for a redirect to %s names its host once', async (location, ruleId, hostname) => {
    const { detail } = findFinding(await scanRedirectTo(location), ruleId);

    expect(detail.split(hostname)).toHaveLength(2);
  });

  test.each([
    'https://login.microsoftonline.com/landing?redirect_uri=https%3A%2F%2Fsite.example%2Fcb',
    'https://dev-x7k2p9qa.us.auth0.com/landing?state=hKFo2SBz',
    'https://shop-prod.auth.eu-west-1.amazoncognito.com/landing?client_id=4h5k',
  ])('a hand-off to the identity provider %s stays Safe', async (location) => {
    device.extraHosts.add(new URL(location).hostname);

    expect((await scanRedirectTo(location)).scan.verdict).toBe('safe');
  });

  test('a drop to http over several hops is one finding', async () => {
    const { findings } = await runFullScan(device, 'https://site.example/to-ip');

    expect(findings.filter((finding) => finding.ruleId === 'https-downgrade')).toMatchObject([
      { severity: 'low' },
    ]);
  });

  test('the click trackers of an ordinary newsletter add no points', async () => {
    const trackerUrl = `http://a.b.c.d.e.click.mailer.example:8080/track?id=${'x7Qz'.repeat(60)}&url=https://shop.example/landing`;
    device.server.setRoute('/track', respondWithRedirect('https://shop.example/landing'));

    expect((await scanRedirectTo(trackerUrl)).scan).toMatchObject({ verdict: 'safe', score: 0 });
  });

  test('a lookalike destination is named as where the link ends', async () => {
    const details = await scanRedirectTo('https://paypa1-login.example/landing');

    expect(findFinding(details, 'lookalike')).toMatchObject({
      category: 'redirect',
      reason: 'This link ends at an address that pretends to be PayPal.',
    });
  });

  test('a hand-off to the site’s own sign-in page stays Safe', async () => {
    device.server.setRoute(
      '/oauth/authorize',
      respondWithPage('<title>Sign in</title><input type="password">'),
    );
    const query = `client_id=shop&state=${'k3Zp'.repeat(40)}&redirect_uri=https%3A%2F%2Fsite.example%2Fcallback`;

    expect(
      (await scanRedirectTo(`https://accounts.site.example/oauth/authorize?${query}`)).scan.verdict,
    ).toBe('safe');
  });

  test('a hop on an IOC list makes the link Malicious', async () => {
    await device.services.iocLists.createList('Mine', { type: 'domain', value: 'links.example', note: '' });

    const details = await runFullScan(device, 'https://site.example/chain');

    expect(details.scan.verdict).toBe('malicious');
    expect(findFinding(details, 'ioc-match').evidence.iocMatch.location).toBe('redirect');
  });
});

describe('redirects that are not followed', () => {
  test.each([
    ['market://details?id=com.example.app', 'app-redirect', 'safe'],
    ['intent://open#Intent;scheme=shop;package=com.example.app;end', 'app-redirect', 'safe'],
    ['https://', 'invalid-redirect', 'safe'],
    ['javascript:alert(1)', 'dangerous-scheme-redirect', 'suspicious'],
    ['file:///data/pretap.db', 'dangerous-scheme-redirect', 'suspicious'],
  ])('%s gives %s and is %s', async (location, expectedRuleId, expectedVerdict) => {
    const { scan, findings, hops } = await scanRedirectTo(location);

    expect([scan.verdict, findings.map((finding) => finding.ruleId)]).toEqual([
      expectedVerdict,
      [expectedRuleId],
    ]);
    expect(hops).toMatchObject([{ location }]);
    expect(device.requestedUrls).toHaveLength(1);
  });

  test.each([
    'http://192.168.1.1/',
    'http://[::1]/',
    'http://printer.local/',
    'http://router/',
    'http://inside.test/',
  ])('a public site cannot redirect to the private host %s', async (location) => {
    device.addressesByHost.set('inside.test', ['203.0.113.1', '10.0.0.5']);

    const details = await scanRedirectTo(location);

    expect(device.requestedUrls).toEqual(['https://site.example/go']);
    expect(details.scan.report.restriction.kind).toBe('privateNetwork');
    expect(findFinding(details, 'private-network-redirect').severity).toBe('high');
  });

  test('a private host that the user typed may redirect within its network', async () => {
    device.addressesByHost.set('inside.test', ['10.0.0.5']);
    device.server.setRoute('/go', respondWithRedirect('/landing'));

    const { scan } = await runFullScan(device, 'https://inside.test/go');

    expect(scan.report.finalUrl).toBe('https://inside.test/landing');
  });

  test('a chain that has left the private network cannot return to it', async () => {
    device.addressesByHost.set('inside.test', ['10.0.0.5']);
    device.server.setRoute('/out', respondWithRedirect('https://site.example/go'));
    device.server.setRoute('/go', respondWithRedirect('https://inside.test/landing'));

    await runFullScan(device, 'https://inside.test/out');

    expect(device.requestedUrls).toEqual(['https://inside.test/out', 'https://site.example/go']);
  });

  test('a host that a DNS ad blocker answers with 0.0.0.0 is a DNS failure, not an attack', async () => {
    device.addressesByHost.set('blocked.test', ['0.0.0.0']);

    const { scan } = await scanRedirectTo('https://blocked.test/');

    expect(scan).toMatchObject({ errorCode: 'dns', score: 0 });
    expect(device.requestedUrls).toHaveLength(1);
  });

  test('a platform without a resolver still follows redirects', async () => {
    device.addressesByHost.set('shop.example', []);

    expect((await scanRedirectTo('https://shop.example/')).scan.status).toBe('done');
  });
});

describe('redirects in a page', () => {
  test.each([
    ['a meta refresh', `<META HTTP-EQUIV="Refresh" CONTENT="2; URL='/landing'">`, {}],
    ['a Refresh header', '', { Refresh: '0;url=/landing' }],
    [
      'a script that only redirects',
      String.raw`<script>window.opener = null; location.replace("\/landing")</script>`,
      {},
    ],
  ])('%s is a hop', async (_name, html, headers) => {
    const { hops } = await scanPage(html, headers);

    expect(hops).toMatchObject([
      { status: 200, location: 'https://site.example/landing' },
      { location: null },
    ]);
  });

  test.each([
    ['a refresh in noscript', '<noscript><meta http-equiv="refresh" content="0;url=/no-js"></noscript>'],
    ['a periodic reload', '<meta http-equiv="refresh" content="300">'],
    ['a reload of the same URL', '<meta http-equiv="refresh" content="5;url=/page">'],
    ['a session timeout', '<meta http-equiv="refresh" content="900;url=/signed-out">'],
    ['a conditional script', '<script>if (window.isOld) location.href = "/old";</script>'],
  ])('%s is no hop', async (_name, html) => {
    const { scan, hops } = await scanPage(html);

    expect([scan.verdict, hops.length]).toEqual(['safe', 1]);
  });

  test('meta refreshes count toward the limit', async () => {
    device.server.setRoute('/next', (request, response) =>
      respondWithPage(`<meta http-equiv="refresh" content="0;url=${request.url}1">`)(request, response),
    );

    const details = await runFullScan(device, 'https://site.example/next?step=1');

    expect(findFinding(details, 'too-many-redirects')).toBeDefined();
    expect(details.scan.report.finalUrl).toBeNull();
  });

  test('a scam page cannot clear itself by refreshing to a harmless one', async () => {
    const { scan } = await scanPage(
      '<title>PayPal: Log in</title><input type="password"><meta http-equiv="refresh" content="10;url=/landing">',
    );

    expect(scan.verdict).toBe('malicious');
  });
});
