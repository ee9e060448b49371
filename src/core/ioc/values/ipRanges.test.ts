import { parseIocText, summarizeIocText } from '../../../../test/support/parseIocText';

test.each(['203.0.113.0-203.0.113.255', '203.0.113.0 - 203.0.113.255'])(
  '%s is one CIDR entry',
  async (line) => {
    expect((await summarizeIocText(line)).entries).toEqual(['ip 203.0.113.0/24']);
  },
);

test('a range that is no CIDR block is skipped with the cause', async () => {
  const { entries, skips } = await parseIocText('203.0.113.1 - 203.0.113.9\n');

  expect([entries, skips[0].reason]).toEqual([[], expect.stringContaining('CIDR')]);
});

test('start and end columns, as DShield publishes them, give the whole block', async () => {
  const lines = [
    '#    Start\tEnd\tNetblock\tAttacks\tName',
    '203.0.113.0\t203.0.113.255\t24\t340\tFirst',
    '198.51.100.0\t198.51.100.127\t25\t331\tSecond',
  ];

  expect((await summarizeIocText(lines.join('\n'))).entries).toEqual([
    'ip 203.0.113.0/24 # First',
    'ip 198.51.100.0/25 # Second',
  ]);
});

test('a second address that does not end a block leaves the first as it is', async () => {
  expect((await summarizeIocText('ip,peer\n203.0.113.5,203.0.113.200\n')).entries).toEqual([
    'ip 203.0.113.5',
  ]);
});
