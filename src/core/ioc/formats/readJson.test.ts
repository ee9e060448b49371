import { parseIocText, summarizeIocText } from '../../../../test/support/parseIocText';

const MISP_EVENT = {
  info: 'Campaign',
  Attribute: [
    { type: 'link', value: 'https://source.example/', to_ids: false },
    { type: 'domain', value: 'context.test', to_ids: false },
    { type: 'ip-dst|port', value: '203.0.113.5|443', to_ids: true, comment: 'C2' },
    { type: 'filename|md5', value: 'a.zip|d41d8cd98f00b204e9800998ecf8427e', to_ids: true },
  ],
  Object: [{ name: 'domain-ip', Attribute: [{ type: 'domain', value: 'bad.test', to_ids: true }] }],
  Galaxy: [{ GalaxyCluster: [{ type: 'threat-actor', value: 'actor.test' }] }],
};
const MISP_ENTRIES = ['ip 203.0.113.5 # C2', 'domain bad.test'];

test.each([
  ['an array of strings', ['a.test', '', 'co.uk', '/kit/'], ['domain a.test', 'regex kit'], [3]],
  [
    'value fields',
    [{ Value: 'a.test', Note: 'a' }, { value: null }, { value: 7 }],
    ['domain a.test # a'],
    [2, 3],
  ],
  ['a misspelled field', [{ value: 'a.test' }, { valeu: 'b.test' }], ['domain a.test'], [2]],
  [
    'the app’s own export',
    { scans: [{ url: 'https://good.test/' }], iocEntries: [{ type: 'domain', value: 'a.test' }] },
    ['domain a.test'],
    [],
  ],
  ['a single record', { value: 'a.test' }, ['domain a.test'], []],
  [
    'a wrapper with its own URL',
    { url: 'https://feed.example/', entries: [{ value: 'a.test' }] },
    ['domain a.test'],
    [],
  ],
  [
    'a wrapper with an unknown name',
    { meta: { url: 'https://feed.example/' }, bad: [{ value: 'a.test' }] },
    ['domain a.test'],
    [],
  ],
  [
    'lists by type',
    { data: { domains: ['a.test'], ips: ['203.0.113.5'] } },
    ['domain a.test', 'ip 203.0.113.5'],
    [],
  ],
  [
    'a blocklist beside an allowlist',
    { whitelist: ['good.test'], blacklist: ['a.test'] },
    ['domain a.test'],
    [],
  ],
  ['an empty array', [], [], []],
  [
    'PhishTank',
    [
      {
        phish_id: 1,
        url: 'https://bad.test/p',
        phish_detail_url: 'https://feed.example/1',
        details: [{ ip_address: '203.0.113.1' }],
      },
    ],
    ['url https://bad.test/p'],
    [],
  ],
  [
    'a URLhaus export',
    {
      7: [
        {
          url: 'http://bad.test/a',
          threat: 'malware_download',
          tags: ['elf'],
          urlhaus_link: 'https://feed.example/7',
        },
      ],
    },
    ['url http://bad.test/a # malware_download'],
    [],
  ],
  [
    'a URLhaus API response',
    { query_status: 'ok', urls: [{ url: 'http://bad.test/a', host: 'bad.test' }] },
    ['url http://bad.test/a'],
    [],
  ],
  [
    'a ThreatFox export',
    {
      1: [{ ioc_value: '203.0.113.5:443', ioc_type: 'ip:port' }],
      2: [{ ioc_value: 'd41d8cd98f00b204e9800998ecf8427e', ioc_type: 'md5_hash' }],
    },
    ['ip 203.0.113.5'],
    [2],
  ],
  [
    'a ThreatFox API response',
    { data: [{ ioc: 'bad.test', ioc_type: 'domain', malware_printable: 'Remcos' }] },
    ['domain bad.test # Remcos'],
    [],
  ],
  [
    'Feodo Tracker, whose hostname is the provider’s',
    [{ hostname: 'static.provider.example', ip_address: '203.0.113.5', port: 443, malware: 'QakBot' }],
    ['ip 203.0.113.5 # QakBot'],
    [],
  ],
  [
    'an OTX pulse with an inactive indicator',
    {
      indicators: [
        { indicator: 'a.test', is_active: 1 },
        { indicator: 'old.test', is_active: 0 },
      ],
    },
    ['domain a.test'],
    [2],
  ],
  ['a bare MISP event', MISP_EVENT, MISP_ENTRIES, [1, 4]],
  ['a MISP event', { Event: MISP_EVENT }, MISP_ENTRIES, [1, 4]],
  ['a MISP event search', { response: [{ Event: MISP_EVENT }] }, MISP_ENTRIES, [1, 4]],
  [
    'a MISP attribute search',
    { response: { Attribute: [{ type: 'hostname', value: 'a.test', to_ids: true, Event: { id: '1' } }] } },
    ['domain a.test'],
    [],
  ],
  ['a deleted MISP attribute', [{ type: 'domain', value: 'a.test', to_ids: true, deleted: true }], [], []],
])('%s', async (_description, document, entries, skippedLineNumbers) => {
  expect(await summarizeIocText(JSON.stringify(document))).toEqual({ entries, skippedLineNumbers });
});

test('JSON Lines', async () => {
  const { entries } = await summarizeIocText(
    '# Export\r\n{"value":"a.test"}\r\n\r\n{"url":"http://b.test/"}\r\n',
  );

  expect(entries).toEqual(['domain a.test', 'url http://b.test/']);
});

test.each([
  ['a document that is cut off', '[{"value":"a.test"},{"val', /This file isn’t valid JSON/],
  ['a line that is cut off', '{"value":"a.test"}\n{"val', /Line 2 isn’t valid JSON/],
  ['no known field', '{"error":"Rate limit","docs":["feed.example"]}', /field named “value”/],
  ['an error and its link', '{"error":"Invalid key","url":"https://feed.example/docs"}', /No indicators/],
  ['deep nesting', `${'{"a":'.repeat(100)}1${'}'.repeat(100)}`, /nested more than 32/],
])('JSON with %s is refused', async (_description, text, messagePattern) => {
  await expect(parseIocText(text)).rejects.toThrow(messagePattern);
});
