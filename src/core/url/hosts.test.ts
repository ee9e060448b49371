import { isPrivateAddress, isPrivateHost, isSameSite, listParentDomains } from './hosts';
import { parseUrl } from './parseUrl';

test.each([
  ...[
    '0.0.0.0',
    '10.1.2.3',
    '100.64.0.1',
    '127.0.0.2',
    '169.254.1.1',
    '172.31.0.1',
    '192.168.1.1',
    '224.0.0.1',
  ],
  ...['255.255.255.255', '::', '[::1]', 'fe80::1%wlan0', 'fd00::1', 'ff02::1', '64:ff9b:1::1'],
  ...['::ffff:10.0.0.1', '::ffff:7f00:1', '64:ff9b::a00:1', '2002:c0a8:101::'],
])('%s is a private address', (ipText) => {
  expect(isPrivateAddress(ipText)).toBe(true);
});

test.each([
  '203.0.113.7',
  '172.32.0.1',
  '100.128.0.1',
  '2001:db8::7',
  '::ffff:203.0.113.7',
  '64:ff9b::cb00:7107',
  'a.test',
])('%s is not a private address', (ipText) => {
  expect(isPrivateAddress(ipText)).toBe(false);
});

test.each([
  ['http://2130706433/', true],
  ['http://[::ffff:127.0.0.1]/', true],
  ['http://localhost./', true],
  ['http://router/', true],
  ['http://Printer.LOCAL../', true],
  ['http://nas.home.arpa/', true],
  ['http://local.example.com/', false],
  ['http://[2001:db8::7]/', false],
])('isPrivateHost(%s) is %s', (href, expectedResult) => {
  expect(isPrivateHost(parseUrl(href))).toBe(expectedResult);
});

test.each([
  ['https://a.example.com/', 'http://b.example.com/', true],
  ['https://a.pages.dev/', 'https://b.pages.dev/', false],
  ['https://203.0.113.7/', 'https://203.0.113.8/', false],
])('isSameSite(%s, %s) is %s', (firstHref, secondHref, expectedResult) => {
  expect(isSameSite(parseUrl(firstHref), parseUrl(secondHref))).toBe(expectedResult);
});

test('lists a host and its parents', () => {
  expect(listParentDomains('a.b.test')).toEqual(['a.b.test', 'b.test', 'test']);
});
