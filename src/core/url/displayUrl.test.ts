import { escapeInvisibleCharacters, splitUrlForDisplay } from './displayUrl';
import { parseUrl } from './parseUrl';

test.each([
  [
    'https://paypal.com@a.b.bad.co.uk:8443/x?y#z',
    ['https://', 'paypal.com@', 'a.b.', 'bad.co.uk', ':8443/x?y#z'],
  ],
  ['https://www.xn--bcher-kva.de/', ['https://', '', 'www.', 'bücher.de', '/']],
  ['http://203.0.113.7/a', ['http://', '', '', '203.0.113.7', '/a']],
  ['http://[2001:db8::7]:81/', ['http://', '', '', '[2001:db8::7]', ':81/']],
])('splits %s around its domain', (href, expectedParts) => {
  const { scheme, userInfo, subdomain, domain, rest } = splitUrlForDisplay(parseUrl(href));
  expect([scheme, userInfo, subdomain, domain, rest]).toEqual(expectedParts);
});

test('escapes control, bidirectional and zero-width characters only', () => {
  expect(escapeInvisibleCharacters('ü\u202E \u200B\n東')).toBe('ü\\u{202E} \\u{200B}\\u{000A}東');
});
