import { summarizeIocText } from '../../../../test/support/parseIocText';

test.each([
  [
    'URLs that all have a semicolon',
    'http://a.test/x;s=1\nhttp://b.test/x;s=2\nhttp://c.test/x;s=3',
    ['url http://a.test/x;s=1', 'url http://b.test/x;s=2', 'url http://c.test/x;s=3'],
    [],
  ],
  ['CR line ends', 'a.test\rb.test\r', ['domain a.test', 'domain b.test'], []],
  [
    'defanged values',
    'hxxps://bad[.]test/a\n203.0[.]113[.]9\n198.51.100.0/24\n*.wild.test\nc [.] test',
    ['url https://bad.test/a', 'ip 203.0.113.9', 'ip 198.51.100.0/24', 'domain wild.test', 'domain c.test'],
    [],
  ],
  ['invalid values', '/([/\nco.uk\nsome words\nok.test\n', ['domain ok.test'], [1, 2, 3]],
  [
    'a comment after a value',
    'a.test # kit, seen twice\nb.test\t#c',
    ['domain a.test # kit, seen twice', 'domain b.test # c'],
    [],
  ],
  ['a fragment and a regex with #', 'https://a.test/#b\n/a#b/', ['url https://a.test/#b', 'regex a#b'], []],
  [
    'URLs with commas',
    'http://a.test/1,2\nhttp://b.test/3,4',
    ['url http://a.test/1,2', 'url http://b.test/3,4'],
    [],
  ],
  [
    'regexes with delimiters',
    '/a.test|b.test|c.test/\n^x{1,3}$',
    ['regex a.test|b.test|c.test', 'regex ^x{1,3}$'],
    [],
  ],
  [
    'quoted lines',
    '"a.test"\n\'b.test\'\n"http://c.test/1,2"',
    ['domain a.test', 'domain b.test', 'url http://c.test/1,2'],
    [],
  ],
  [
    'lines copied from source code',
    '"a.test",\n"http://b.test/x",\n"c.test"',
    ['domain a.test', 'url http://b.test/x', 'domain c.test'],
    [],
  ],
  [
    'several values on a line',
    'a.test b.test\n203.0.113.9 c.test',
    ['domain a.test', 'domain b.test', 'ip 203.0.113.9', 'domain c.test'],
    [],
  ],
  [
    'values that end in commas',
    'a.test,\nb.test;\nc.test',
    ['domain a.test', 'domain b.test', 'domain c.test'],
    [],
  ],
  ['list markers', '- a.test\n2. b.test\n• c.test', ['domain a.test', 'domain b.test', 'domain c.test'], []],
  [
    'a note after a dash',
    '203.0.113.9 - C2 server\n10.0.0.9 - staging',
    ['ip 203.0.113.9 # C2 server', 'ip 10.0.0.9 # staging'],
    [],
  ],
  [
    'section headings',
    'Domains:\na.test\n\nIP addresses:\n203.0.113.9',
    ['domain a.test', 'ip 203.0.113.9'],
    [],
  ],
  [
    'a title above a single column',
    'My indicators\nExported: 2026-01-02\n\nValue\na.test',
    ['domain a.test'],
    [],
  ],
  [
    'a comment that names columns',
    '# url, one per line\nhttp://a.test/x\nhttp://b.test/1,2',
    ['url http://a.test/x', 'url http://b.test/1,2'],
    [],
  ],
  ['prose that starts with a domain', 'paypal.com is the real site', [], [1]],
  ['a URL followed by words', 'http://a.test/x phishing kit', [], [1]],
  [
    'the Spamhaus DROP layout',
    '; Spamhaus DROP List\n198.51.100.0/24 ; SBL1\n203.0.113.0/24 ; SBL2',
    ['ip 198.51.100.0/24 # SBL1', 'ip 203.0.113.0/24 # SBL2'],
    [],
  ],
  [
    'a hosts file',
    '127.0.0.1 localhost\n255.255.255.255 broadcasthost\n::1 ip6-localhost\nfe80::1%lo0 localhost\n0.0.0.0 0.0.0.0\n0.0.0.0 a.test b.test # c\n',
    ['domain a.test # c', 'domain b.test # c'],
    [],
  ],
  [
    'a hosts file with tabs',
    '127.0.0.1\ta.test\n127.0.0.1\tb.test\n::\tc.test',
    ['domain a.test', 'domain b.test', 'domain c.test'],
    [],
  ],
  ['an Adblock list', '[Adblock Plus 2.0]\n! Title\n||bad.test^\n@@||good.test^\n', ['domain bad.test'], [4]],
  [
    'Adblock rules for pages',
    '||a.test^$all\n||b.test/x^$document,important\n|http://c.test/y|',
    ['domain a.test', 'url https://b.test/x', 'url http://c.test/y'],
    [],
  ],
  [
    'Adblock rules for parts of pages',
    '[Adblock]\n||a.test^$third-party\na.test##.banner\n/ads/*/img^\n||b.test^$badfilter',
    [],
    [2, 3, 4, 5],
  ],
])('%s', async (_description, text, entries, skippedLineNumbers) => {
  expect(await summarizeIocText(text)).toEqual({ entries, skippedLineNumbers });
});
