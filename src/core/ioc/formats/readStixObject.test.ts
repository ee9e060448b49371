import { summarizeIocText } from '../../../../test/support/parseIocText';

function summarizeBundle(objects) {
  return summarizeIocText(JSON.stringify({ type: 'bundle', id: 'bundle--1', objects }));
}

test.each([
  ["[domain-name:value='bad.test']", ['domain bad.test'], 0],
  [
    "[url:value = 'http://a.test/x' OR ipv6-addr:value = '2001:db8::1']",
    ['url http://a.test/x', 'ip 2001:db8::1'],
    0,
  ],
  ["[domain-name:value = 'a.test'] OR [file:hashes.'SHA-256' = 'abc']", ['domain a.test'], 1],
  ["[domain-name:value IN ('a.test', 'b.test')]", ['domain a.test', 'domain b.test'], 0],
  ["[url:value = 'http://a.test/it\\'s[1]AND']", ["url http://a.test/it's[1]AND"], 0],
  ["[ipv4-addr:value ISSUBSET '198.51.100.0/24']", ['ip 198.51.100.0/24'], 0],
  ["[url:value MATCHES 'kit-\\\\d+']", ['regex kit-\\d+'], 0],
  [
    "[network-traffic:dst_ref.type = 'ipv4-addr' AND network-traffic:dst_ref.value = '203.0.113.5' AND network-traffic:dst_port = 443]",
    ['ip 203.0.113.5'],
    0,
  ],
  [
    "[domain-name:value = 'a.test' AND domain-name:resolves_to_refs[*].value = '203.0.113.5']",
    ['domain a.test', 'ip 203.0.113.5'],
    0,
  ],
  ["[process:name='a.run']", [], 1],
  ["[domain-name:value != 'good.test']", [], 1],
  ["[domain-name:value NOT IN ('good.test')]", [], 1],
  ["[file:name = 'a.exe' AND domain-name:value = 'good.test']", [], 1],
  ['not a pattern', [], 1],
])('the pattern %s', async (pattern, expectedEntries, skippedCount) => {
  const { entries, skippedLineNumbers } = await summarizeBundle([{ type: 'indicator', pattern }]);

  expect(entries).toEqual(expectedEntries);
  expect(skippedLineNumbers).toHaveLength(skippedCount);
});

test.each([
  [
    'an indicator’s name is its note',
    { type: 'indicator', name: 'C2', pattern: "[domain-name:value='a.test']" },
    ['domain a.test # C2'],
    [],
  ],
  [
    'a revoked indicator is skipped',
    { type: 'indicator', revoked: true, pattern: "[domain-name:value='a.test']" },
    [],
    [1],
  ],
  [
    'a YARA indicator is skipped',
    { type: 'indicator', pattern_type: 'yara', pattern: "rule a { url:value = 'a.test' }" },
    [],
    [1],
  ],
  [
    'an observable is an entry',
    { type: 'ipv4-addr', id: 'ipv4-addr--1', value: '203.0.113.5' },
    ['ip 203.0.113.5'],
    [],
  ],
  ['a file observable is skipped', { type: 'file', id: 'file--1', name: 'a.zip', hashes: {} }, [], [1]],
  [
    'STIX 2.0 observed data is read',
    {
      type: 'observed-data',
      id: 'observed-data--1',
      objects: { 0: { type: 'domain-name', value: 'a.test' } },
    },
    ['domain a.test'],
    [],
  ],
  [
    'a report’s references are not read',
    { type: 'report', id: 'report--1', external_references: [{ url: 'https://source.example/' }] },
    [],
    [],
  ],
])('%s', async (_description, object, entries, skippedLineNumbers) => {
  expect(await summarizeBundle([object])).toEqual({ entries, skippedLineNumbers });
});

test('objects that are no indicators are not counted', async () => {
  const objects = [
    { type: 'malware', name: 'X' },
    { type: 'indicator', pattern: "[domain-name:value='bad.test']" },
  ];

  expect(await summarizeBundle(objects)).toEqual({ entries: ['domain bad.test'], skippedLineNumbers: [] });
});
