import { respondWith, respondWithPage } from '../../../test/server/responses';
import { findFinding, runFullScan } from '../../../test/support/dynamicScans';
import { TestDevice } from '../../../test/support/TestDevice';
import { MAX_IOC_FINDING_COUNT } from './VisitLog';

let device;
beforeEach(async () => {
  device = await TestDevice.create();
});
afterEach(() => device.dispose());

function scanPage(html) {
  device.server.setRoute('/page', respondWithPage(html));
  return runFullScan(device, 'https://site.example/page');
}

function setInspection(observations, status = 'completed') {
  const { pageInspector } = device.standIns;
  const emptyInspection = pageInspector.inspection;
  const inspection = { status, observations: { ...emptyInspection.observations, ...observations } };
  pageInspector.inspectPage = async ({ url }) => (url.endsWith('/page') ? inspection : emptyInspection);
}

function listDomain(value) {
  return device.services.iocLists.createList('Mine', { type: 'domain', value, note: '' });
}

describe('the fetched page', () => {
  test('a missing HSTS header is the only finding of an otherwise protected page', async () => {
    const { findings } = await runFullScan(device, 'https://site.example/no-hsts');

    expect(findings).toMatchObject([
      { category: 'header', ruleId: 'missing-strict-transport-security', severity: 'low' },
    ]);
  });

  test('cookies are listed with their flags and without their values', async () => {
    const { scan } = await runFullScan(device, 'https://site.example/cookies');

    expect(scan.report.cookies).toEqual([
      { name: 'session', host: 'site.example', isSecure: true, isHttpOnly: true, sameSite: 'Lax' },
      { name: 'visitor', host: 'site.example', isSecure: false, isHttpOnly: false, sameSite: null },
      { name: 'theme', host: 'site.example', isSecure: true, isHttpOnly: false, sameSite: null },
    ]);
  });

  test.each([404, 500])('a page with status %d is analysed', async (status) => {
    device.server.setRoute(
      '/error',
      respondWith(status, { 'Content-Type': 'text/html' }, '<title>Oops</title>'),
    );

    const { scan } = await runFullScan(device, 'https://site.example/error');

    expect([scan.status, scan.report.pageTitle, scan.report.headers.length]).toEqual(['done', 'Oops', 5]);
  });

  test('a news page with 20 trackers and no security headers is Safe, lists them and contacts none', async () => {
    const { scan } = await runFullScan(device, 'https://site.example/news');

    expect([scan.verdict, scan.report.trackers.length]).toEqual(['safe', 20]);
    expect(scan.report.trackers).toContainEqual({
      company: 'Criteo',
      purpose: 'Advertising',
      hosts: ['static.criteo.net'],
      resourceCount: 1,
    });
    expect(device.requestedUrls).toEqual(['https://site.example/news']);
  });

  test('a copy of a brand’s sign-in page on an unrelated host is Malicious', async () => {
    const details = await runFullScan(device, 'https://site.example/brand-sign-in');

    expect(details.scan.verdict).toBe('malicious');
    expect(findFinding(details, 'brand-credential-form').evidence.imitatedBrand.domain).toBe('paypal.com');
  });

  test.each([
    ['https://paypa1-login.example/', 'suspicious'],
    ['https://www.youtube-nocookie.com/embed/a1', 'safe'],
    ['https://www.googletagmanager.com/ns.html?id=GTM-0', 'safe'],
    ['https://www.paypalobjects.com/button.html', 'safe'],
  ])('a page whose only frame is %s is %s', async (frameUrl, expectedVerdict) => {
    const { scan } = await scanPage(`<iframe src="${frameUrl}"></iframe>`);

    expect(scan.verdict).toBe(expectedVerdict);
  });

  test('a shop’s page with a pay button in a frame is Safe', async () => {
    const { scan } = await scanPage(
      '<h1>Basket</h1><iframe src="https://static-na.payments-amazon.com/a"></iframe>',
    );

    expect(scan.verdict).toBe('safe');
  });

  test('an APK download is Suspicious and never reaches the sandbox', async () => {
    const { scan } = await runFullScan(device, 'https://site.example/download.apk');

    expect([scan.verdict, scan.report.scriptExecution]).toEqual(['suspicious', 'noPage']);
  });

  test.each([
    ['script', '<script src="//cdn.bad.test/a.js"></script>'],
    ['frame', '<iframe src="https://bad.test/"></iframe>'],
    ['form', '<form action="https://bad.test/save"></form>'],
  ])('a %s on an IOC list makes the page Malicious', async (expectedLocation, html) => {
    await listDomain('bad.test');

    const details = await scanPage(html);

    expect(details.scan.verdict).toBe('malicious');
    expect(findFinding(details, 'ioc-match').evidence.iocMatch.location).toBe(expectedLocation);
  });
});

describe('hostile pages', () => {
  test('an endless body is analysed up to the limit', async () => {
    device.server.setRoute('/endless', (_request, response) => {
      const writeChunk = () => response.write('<p>more</p>'.repeat(10_000), (error) => error || writeChunk());
      response.writeHead(200, { 'Content-Type': 'text/html' }).write('<title>Endless</title>', writeChunk);
    });

    const { scan } = await runFullScan(device, 'https://site.example/endless');

    expect(scan).toMatchObject({ status: 'done', report: { isBodyTruncated: true, pageTitle: 'Endless' } });
  });

  test('10,000 tags give a bounded result that says it is partial', async () => {
    const list = await listDomain('bad0.test');
    for (let index = 1; index < 40; index += 1) {
      await device.services.iocLists.addEntry(list.id, {
        type: 'domain',
        value: `bad${index}.test`,
        note: '',
      });
    }
    const tags = Array.from(
      { length: 10_000 },
      (_, index) => `<script src="https://bad${index}.test/a.js"></script>`,
    );

    const details = await scanPage(tags.join(''));

    expect(details.findings.filter((finding) => finding.category === 'ioc')).toHaveLength(
      MAX_IOC_FINDING_COUNT,
    );
    expect(findFinding(details, 'partial-analysis')).toBeDefined();
  });

  test('10,000 images do not hide a script or a form that follows them', async () => {
    const images = Array.from({ length: 10_000 }, (_, index) => `<img src="https://img${index}.test/a.png">`);

    const { scan } = await scanPage(
      `<title>PayPal login</title>${images.join('')}<script src="https://static.criteo.net/a.js"></script><input type=password>`,
    );

    expect([scan.verdict, scan.report.trackers.length]).toEqual(['malicious', 1]);
  });
});

describe('the sandbox', () => {
  test('it gets the fetched HTML of the final page only', async () => {
    await runFullScan(device, 'https://site.example/meta-refresh');

    expect(device.standIns.pageInspector.requests).toMatchObject([
      { url: 'https://shop.example/landing', html: expect.stringContaining('Example page') },
    ]);
  });

  test('it does not get the link’s user info', async () => {
    await runFullScan(device, 'https://ana:secret@site.example/landing');

    expect(device.standIns.pageInspector.requests).toMatchObject([{ url: 'https://site.example/landing' }]);
  });

  test('a tracker that a script adds is listed, and one that both see counts once', async () => {
    setInspection({
      resources: [
        { kind: 'script', url: 'https://www.google-analytics.com/analytics.js' },
        { kind: 'frame', url: 'https://static.criteo.net/' },
      ],
    });

    const { scan } = await scanPage('<iframe src="https://static.criteo.net/ad.html"></iframe>');

    expect(scan.report.scriptExecution).toBe('executed');
    expect(scan.report.trackers).toMatchObject([
      { company: 'Criteo', resourceCount: 1 },
      { company: 'Google', resourceCount: 1 },
    ]);
  });

  test('a sign-in form that a script builds is judged', async () => {
    const field = { type: 'password', name: '', id: '', autocomplete: '', placeholder: '' };
    setInspection({
      title: 'PayPal - Log in',
      forms: [{ actionUrl: 'https://site.example/page', fields: [field] }],
    });

    expect((await scanPage('<div id="app"></div>')).scan.verdict).toBe('malicious');
  });

  test('the hosts of the site’s own scripts count as contacted, and third parties do not', async () => {
    const { scan } = await scanPage(
      '<script src="https://cdn.site.example/a.js"></script><script src="https://other.example/b.js"></script>',
    );

    expect(scan.report.contactedHosts).toEqual(['site.example', 'cdn.site.example']);
  });

  test('a script redirect with a full URL is followed as a hop', async () => {
    setInspection({ scriptRedirectUrls: ['https://other.example/brand-sign-in'] });

    const { scan, hops } = await scanPage('');

    expect(hops.map((hop) => hop.location)).toEqual(['https://other.example/brand-sign-in', null]);
    expect(scan.verdict).toBe('malicious');
  });

  test('a script redirect known by origin only is judged and not requested', async () => {
    await listDomain('bad.test');
    setInspection({ scriptRedirectUrls: ['https://bad.test/'] });

    const details = await scanPage('');

    expect([details.scan.verdict, device.requestedUrls.length]).toEqual(['malicious', 1]);
    expect(findFinding(details, 'script-redirect')).toBeDefined();
  });

  test('a forged script redirect cannot make the scan request a private host', async () => {
    setInspection({ scriptRedirectUrls: ['http://192.168.1.1/restart', 'file:///data/pretap.db'] });

    const { scan } = await scanPage('');

    expect([scan.status, device.requestedUrls]).toEqual(['done', ['https://site.example/page']]);
  });

  test.each(['timeout', 'crashed', 'unavailable'])('status %s keeps the parsed results', async (status) => {
    setInspection({}, status);

    const { scan } = await scanPage('<script src="https://static.criteo.net/a.js"></script>');

    expect(scan).toMatchObject({
      status: 'done',
      report: { scriptExecution: 'failed', trackers: [{ company: 'Criteo' }] },
    });
  });

  test('a sandbox that never answers ends with the timeout, and the scan is done', async () => {
    await device.services.settings.updateSettings({ timeoutSec: 5 });
    device.standIns.pageInspector.inspectPage = () => new Promise(() => {});

    const { scan } = await scanPage('');

    expect(scan).toMatchObject({ status: 'done', verdict: 'safe', report: { scriptExecution: 'failed' } });
  });
});
