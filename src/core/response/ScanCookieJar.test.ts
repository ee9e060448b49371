import { parseUrl } from '../url/parseUrl';
import { createCookieFindings, MAX_COOKIE_COUNT, ScanCookieJar } from './ScanCookieJar';

function createJar(setCookieHeader, url = 'https://www.a.test/') {
  const jar = new ScanCookieJar();
  jar.storeCookies(setCookieHeader, parseUrl(url));
  return jar;
}

test.each([
  ['a=1; Expires=Wed, 21 Oct 2099 07:28:00 GMT, b=2', 'https://www.a.test/', 'a=1; b=2'],
  ['a=1; Domain=a.test, b=2', 'https://shop.a.test/', 'a=1'],
  ['a=1; Domain=b.test', 'https://b.test/', ''],
  ['a=1; Secure, b=2', 'http://www.a.test/', 'b=2'],
  ['a=é, b=2', 'https://www.a.test/', 'b=2'],
])('after "%s", %s gets "%s"', (setCookieHeader, url, expectedHeader) => {
  expect(createJar(setCookieHeader).getCookieHeader(parseUrl(url))).toBe(expectedHeader);
});

test.each([
  'http://203.0.113.7/',
  'http://[2001:db8::1]/',
  'http://router/',
  'https://pages.dev/',
  'https://a_b.test/%zz',
])('a cookie from %s is sent back', (url) => {
  expect(createJar('a=1; Path=/, b=2; Domain=test', url).getCookieHeader(parseUrl(url))).toBe('a=1');
});

test('a cookie that is being deleted is not listed', () => {
  expect(createJar('a=; Max-Age=0, b=; Expires=Thu, 01 Jan 1970 00:00:00 GMT').listCookies()).toEqual([]);
});

test('the number of cookies is bounded', () => {
  const header = Array.from({ length: 1000 }, (_, index) => `c${index}=1`).join(', ');

  expect(createJar(header).listCookies()).toHaveLength(MAX_COOKIE_COUNT);
});

test('findings count the cookies and those without each flag', () => {
  const findings = createCookieFindings(createJar('a=1; Secure; HttpOnly, b=2; Secure, c=3').listCookies());

  expect(findings.map((finding) => finding.title)).toEqual([
    'Sets 3 cookies',
    '1 cookie without Secure',
    '2 cookies without HttpOnly',
  ]);
});
