import { parseUrl } from '../url/parseUrl';
import { checkHeaders, createHeaderFindings } from './checkHeaders';

function getCheck(name, headers, url = 'https://a.test/') {
  const headerMap = new Map(Object.entries(headers).map(([key, value]) => [key.toLowerCase(), value]));
  return checkHeaders(headerMap, parseUrl(url)).find((check) => check.name === name);
}

test.each([
  ['Strict-Transport-Security', 'max-age=31536000; includeSubDomains', 'present'],
  ['Strict-Transport-Security', 'preload; Max-Age="600"', 'present'],
  ['Strict-Transport-Security', 'max-age=0', 'ineffective'],
  ['Strict-Transport-Security', 'max-age=0, max-age=600', 'ineffective'],
  ['Strict-Transport-Security', 'includeSubDomains', 'ineffective'],
  ['Content-Security-Policy', "default-src 'self'", 'present'],
  ['Content-Security-Policy', "script-src 'nonce-a' 'strict-dynamic' https:", 'present'],
  ['Content-Security-Policy', "default-src *, script-src 'self'", 'present'],
  ['Content-Security-Policy', "default-src 'self'; script-src *", 'ineffective'],
  ['Content-Security-Policy', 'upgrade-insecure-requests', 'ineffective'],
  ['X-Frame-Options', 'sameorigin, SAMEORIGIN', 'present'],
  ['X-Frame-Options', 'ALLOW-FROM https://b.test', 'ineffective'],
  ['X-Content-Type-Options', 'NoSniff', 'present'],
  ['X-Content-Type-Options', 'none', 'ineffective'],
  ['Referrer-Policy', 'unsafe-url, strict-origin-when-cross-origin, unknown', 'present'],
  ['Referrer-Policy', 'no-referrer, unsafe-url', 'ineffective'],
])('%s: %s is %s', (name, value, expectedStatus) => {
  expect(getCheck(name, { [name]: value })).toMatchObject({ status: expectedStatus, value });
});

test('HSTS over http is ineffective', () => {
  const name = 'Strict-Transport-Security';

  expect(getCheck(name, { [name]: 'max-age=600' }, 'http://a.test/').status).toBe('ineffective');
});

test('frame-ancestors covers framing', () => {
  expect(getCheck('X-Frame-Options', { 'Content-Security-Policy': "frame-ancestors 'self'" }).status).toBe(
    'present',
  );
});

test('a wildcard frame-ancestors overrides X-Frame-Options', () => {
  const headers = { 'Content-Security-Policy': 'frame-ancestors *', 'X-Frame-Options': 'DENY' };

  expect(getCheck('X-Frame-Options', headers).status).toBe('ineffective');
});

test('each missing header is a finding', () => {
  const findings = createHeaderFindings(checkHeaders(new Map(), parseUrl('https://a.test/')));

  expect(findings.map((finding) => finding.ruleId)).toEqual([
    'missing-strict-transport-security',
    'missing-content-security-policy',
    'missing-x-frame-options',
    'missing-x-content-type-options',
    'missing-referrer-policy',
  ]);
});
