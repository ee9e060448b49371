import fc from 'fast-check';
import { URL as WhatwgUrl } from 'whatwg-url-minimum';
import { parseUrl } from './parseUrl';

test.each([
  ['HTTPS://Example.COM:443', 'example.com'],
  ['https://%65xample.com/', 'example.com'],
  ['https://B%C3%BCcher.de/', 'xn--bcher-kva.de'],
  ['https://ｅｘａｍｐｌｅ。ｃｏｍ/', 'example.com'],
  ['http://２０３．０．１１３．７/', '203.0.113.7'],
  ['http://0xcb.0.0x71.07/', '203.0.113.7'],
  ['http://[2001:DB8:0::7]/', '[2001:db8::7]'],
  ['https://a_b.example.com/', 'a_b.example.com'],
  ['https://xn--0.example.com/', 'xn--0.example.com'],
  ['https://faß.de/', 'xn--fa-hia.de'],
  ['https://a.ΟΔΟΣ/', 'a.xn--pxavbq'],
  ['https://good.test\\@bad.test/', 'good.test'],
  ['https://a@b@bad.test/', 'bad.test'],
  ['https:bad.test', 'bad.test'],
  [' https://b\tü\n.test \u0001', 'xn--b-eha.test'],
  ['https://example.com./', 'example.com'],
  [`https://bad${'\u00AD'.repeat(2_000)}.test/`, 'bad.test'],
])('reads the host of case %# as a browser does', (input, expectedHostname) => {
  expect(parseUrl(input).hostname).toBe(expectedHostname);
});

test.each([
  'ftp://a.test/',
  'https://',
  'https://a b.test/',
  'https://a.test:65536/',
  'https://1.2.3.256/',
  'https://good.test%2F.bad.test/',
  'https://good.test／.bad.test/',
  'https://good.test＠bad.test/',
  'https://%FF.test/',
  '/path',
])('rejects %j', (input) => {
  expect(parseUrl(input)).toBeNull();
});

test.each([
  ['../b?q', 'https://a.test/b?q'],
  ['//bücher.de', 'https://xn--bcher-kva.de/'],
  ['https:ü', 'https://a.test/x/%C3%BC'],
])('resolves %j against a base URL', (input, expectedHref) => {
  expect(parseUrl(input, 'https://a.test/x/y').href).toBe(expectedHref);
});

test.each([
  [
    'https://a.b.example.co.uk/',
    { subdomain: 'a.b', registrableDomain: 'example.co.uk', isPrivateSuffix: false },
  ],
  [
    'https://a.pages.dev/',
    { registrableDomain: 'a.pages.dev', publicSuffix: 'pages.dev', isPrivateSuffix: true },
  ],
  ['http://[::1]:81/', { isIp: true, registrableDomain: null, port: '81' }],
  ['https://xn--bcher-kva.de/', { unicodeHostname: 'bücher.de' }],
  ['https://xn--paypal-.com/', { unicodeHostname: 'xn--paypal-.com' }],
])('describes the host of %s', (input, expectedFields) => {
  expect(parseUrl(input)).toMatchObject(expectedFields);
});

test('gives the same components as the full parser when it takes the fast path', () => {
  const fragments = ['a', 'a', '.b', '/', '/', '%2E', '0x1', ...'1A.?#:@%_-~[]{|}^\'"\\ '];
  const property = fc.property(fc.string({ unit: fc.constantFrom(...fragments) }), (text) => {
    const input = `https://a.b${text}`;
    const listComponents = (url) => url && [url.href, url.port, url.pathname, url.search, url.hash];
    expect(listComponents(parseUrl(input))).toEqual(listComponents(WhatwgUrl.parse(input)));
  });
  fc.assert(property, { seed: 1, numRuns: 10_000 });
});

test('loads the IDNA tables only for an international host', () => {
  jest.isolateModules(() => {
    const loadTr46 = jest.fn(() => jest.requireActual('tr46'));
    jest.doMock('tr46', loadTr46);
    const isolatedModule = require('./parseUrl');
    isolatedModule.parseUrl('https://%45xample.com/ü');
    expect(loadTr46).not.toHaveBeenCalled();
    isolatedModule.parseUrl('https://ü.test/');
    expect(loadTr46).toHaveBeenCalled();
  });
});
