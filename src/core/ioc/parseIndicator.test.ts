import { MAX_REGEX_LENGTH, MAX_VALUE_LENGTH } from './limits';
import { parseIndicator } from './parseIndicator';

describe('without a type', () => {
  test.each([
    ['Bad.Test.', 'domain', 'bad.test'],
    ['*.wild.test', 'domain', 'wild.test'],
    ['.squid.test', 'domain', 'squid.test'],
    ['bad.test:8080', 'domain', 'bad.test'],
    ['bad[.]test', 'domain', 'bad.test'],
    ['“bad.test”', 'domain', 'bad.test'],
    ['\u00a0bad\u200b.test ', 'domain', 'bad.test'],
    ['MÜNCHEN.test', 'domain', 'xn--mnchen-3ya.test'],
    ['пример.рф', 'domain', 'xn--e1afmkfd.xn--p1ai'],
    ['my_host.bad.test', 'domain', 'my_host.bad.test'],
    ['duckdns.org', 'domain', 'duckdns.org'],
    ['update.zip', 'domain', 'update.zip'],
    ['HTTP://Bad.Test', 'url', 'http://bad.test/'],
    ['hxxps[:]//bad[.]test/a', 'url', 'https://bad.test/a'],
    ['bad.test/Login?a=1#b', 'url', 'https://bad.test/Login?a=1#b'],
    ['bad.test?a=1', 'url', 'https://bad.test/?a=1'],
    ['<https://bad.test/a>', 'url', 'https://bad.test/a'],
    ['https://bad.test/a b.exe', 'url', 'https://bad.test/a%20b.exe'],
    ['203.0.113.9:8080/bin.sh', 'url', 'https://203.0.113.9:8080/bin.sh'],
    ['https://bad.test/kit/*', 'url', 'https://bad.test/kit/*'],
    ['203.0[.]113[.]9', 'ip', '203.0.113.9'],
    ['203.0.113.9:443', 'ip', '203.0.113.9'],
    ['203.000.113.010', 'ip', '203.0.113.10'],
    ['203.0.113.9/32', 'ip', '203.0.113.9'],
    ['198.51.100.77/24', 'ip', '198.51.100.0/24'],
    ['2001:DB8:0:0:0:0:0:1', 'ip', '2001:db8::1'],
    ['[2001:db8::1]:443', 'ip', '2001:db8::1'],
    ['2001:db8::ff/48', 'ip', '2001:db8::/48'],
    ['::ffff:203.0.113.9', 'ip', '203.0.113.9'],
    ['/wp-admin/', 'regex', 'wp-admin'],
    ['/PayPal/i', 'regex', 'PayPal'],
    ['^https?://bad\\.test/', 'regex', '^https?://bad\\.test/'],
    ['www.bad\\.test', 'regex', 'www.bad\\.test'],
    ['https://bad.test/.*', 'regex', 'https://bad.test/.*'],
    ['[a-z]+[.]test', 'regex', '[a-z]+[.]test'],
    ['/[a-f0-9]{64}/', 'regex', '[a-f0-9]{64}'],
  ])('%s is the %s %s', (text, type, value) => {
    expect(parseIndicator(text)).toEqual({ indicator: { type, value } });
  });

  test.each([
    ['', /Enter a/],
    ['some words', /isn’t a domain/],
    ['Indicators (May)', /isn’t a domain/],
    ['localhost', /isn’t a domain/],
    ['1.2', /isn’t a domain/],
    ['bad..test', /isn’t a domain/],
    ['co.uk', /every site that ends in \.co\.uk/],
    ['*.com', /every site that ends in \.com/],
    [`${'label.'.repeat(50)}test`, /253 characters/],
    ['invoice.exe', /file name/],
    ['C:\\windows\\system32', /file name or path/],
    ['d41d8cd98f00b204e9800998ecf8427e', /file hash/],
    ['ceo+x@bad.test', /email address/],
    ['ftp://bad.test/a', /Only http and https/],
    ['bad.test/*', /wildcard/],
    ['203.0.113.256', /0 to 255/],
    ['203.0.113.010', /leading zeros/],
    ['203.0.113.0/33', /32 at most/],
    ['2001:db8::/129', /128 at most/],
    ['203.0.113.1-203.0.113.9', /CIDR/],
    ['{"value":"a.test"}', /isn’t a domain/],
    ['},', /isn’t a domain/],
    ['[Domains]', /almost any link/],
    ['|---|---|', /almost any link/],
    ['//', /empty/],
    ['/([/', /“\[” without/],
    ['/(a/', /“\(” without/],
    ['/a)/', /“\)” without/],
    ['*bad*', /write “\.\*”/],
    ['/a(?!b)/', /Lookaheads/],
    ['/(a)\\1/', /backreferences/],
    ['/.{999}/', /too complex/],
    ['/(a{1000}){1000}/', /too complex/],
  ])('%s is rejected', (text, reasonPattern) => {
    expect(parseIndicator(text)).toEqual({ reason: expect.stringMatching(reasonPattern) });
  });
});

describe('with a type', () => {
  test.each([
    ['bad.test', 'url', 'https://bad.test/'],
    ['bad.test', 'regex', 'bad.test'],
    ['bad[.]test', 'regex', 'bad[.]test'],
    ['//a//', 'regex', '\\/a/'],
    ['https://bad.test/a/.*', 'url', 'https://bad.test/a/.*'],
  ])('%s as a %s is %s', (text, type, value) => {
    expect(parseIndicator(text, type)).toEqual({ indicator: { type, value } });
  });

  test.each([
    ['https://bad.test/a', 'domain', /isn’t a domain/],
    ['203.0.113.9', 'domain', /isn’t a domain/],
    ['bad.test', 'ip', /isn’t an IP address/],
    ['words', 'url', /isn’t a web address/],
  ])('%s is no %s', (text, type, reasonPattern) => {
    expect(parseIndicator(text, type)).toEqual({ reason: expect.stringMatching(reasonPattern) });
  });
});

test('a regex over the length limit is rejected', () => {
  expect(parseIndicator('a'.repeat(MAX_REGEX_LENGTH + 1), 'regex').reason).toContain(`${MAX_REGEX_LENGTH}`);
});

test.each([undefined, 'url'])('a value over the length limit is rejected (type %s)', (type) => {
  expect(parseIndicator(`https://bad.test/${'a'.repeat(MAX_VALUE_LENGTH)}`, type).reason).toContain('8,000');
});

test.each([
  [63, 'indicator'],
  [64, 'reason'],
])('a domain with a label of %i characters gives the result %s', (labelLength, resultKey) => {
  expect(parseIndicator(`${'a'.repeat(labelLength)}.test`)).toHaveProperty(resultKey);
});
