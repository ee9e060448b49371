import fc from 'fast-check';
import Papa from 'papaparse';
import { parseIocText } from '../../../test/support/parseIocText';
import { defangUrl } from '../url/defang';
import { parseUrl } from '../url/parseUrl';
import { getIndicatorKey } from './getIndicatorKey';
import { IocFileError } from './IocFileError';
import { parseIndicator } from './parseIndicator';
import { parseIocFile } from './parseIocFile';
import { getHomePageUrl } from './values/getHomePageUrl';
import { parseCanonicalUrl } from './values/parseUrlValue';

fc.configureGlobal({ seed: 20260101, numRuns: 300 });

const domainValue = fc
  .stringMatching(/^([a-z0-9][a-z0-9-]{0,8}\.){1,3}(test|com|co\.uk)$/)
  .filter((domain) => !domain.includes('xn--'));
const indicator = fc.oneof(
  domainValue.map((value) => ({ type: 'domain', value })),
  fc.ipV4().map((value) => ({ type: 'ip', value })),
  fc
    .tuple(domainValue, fc.stringMatching(/^(\/[\w,;=-]{0,6}\w){1,3}(\?\w=\w{1,4})?(#\w)?$/))
    .map(([domain, path]) => ({ type: 'url', value: `https://${domain}${path}` })),
  fc.stringMatching(/^kit-[a-z]{1,5}$/).map((word) => ({ type: 'regex', value: `^${word}\\d{1,3}(a|b)` })),
);
const indicators = fc.uniqueArray(indicator, { minLength: 1, maxLength: 12, selector: getIndicatorKey });
const lineEnd = fc.constantFrom('\n', '\r\n', '\r');
/** Fragments of every format, which reach more of the parser than random characters do. */
const noisyText = fc
  .array(
    fc.oneof(
      fc.constantFrom(
        ...'\n\n\r,;\t|"\' #/\\.:[]{}()*^$@!%-',
        'a.test',
        'http://',
        '203.0.113.5',
        '::1',
        'value',
        'type',
        '||',
        '0.0.0.0 ',
      ),
      fc.string({ unit: 'grapheme', maxLength: 2 }),
    ),
    { maxLength: 30, size: 'max' },
  )
  .map((fragments) => fragments.join(''));

async function expectIndicators(text, expectedIndicators) {
  const { entries, duplicateCount, skippedCount } = await parseIocText(text);
  expect({
    indicators: entries.map(({ type, value }) => ({ type, value })),
    duplicateCount,
    skippedCount,
  }).toEqual({
    indicators: expectedIndicators,
    duplicateCount: 0,
    skippedCount: 0,
  });
}

async function expectCanonicalEntriesOrRefusal(parsing) {
  const outcome = await parsing.catch((error) => error);
  if (outcome instanceof IocFileError) return;
  expect(outcome).toHaveProperty('entries');
  for (const { type, value } of outcome.entries) {
    expect(parseIndicator(value, type)).toEqual({ indicator: { type, value } });
  }
}

test('a plain list gives its entries, whatever its BOM, line ends, padding and comments', async () => {
  const padding = fc.constantFrom('', ' ', '\t', '\u00a0');
  const filler = fc.constantFrom([], [''], ['# a, b'], ['  ']);
  await fc.assert(
    fc.asyncProperty(
      indicators,
      fc.constantFrom('', '\ufeff'),
      lineEnd,
      padding,
      filler,
      (expected, bom, end, space, fillerLines) => {
        const lines = expected.flatMap(({ value }) => [...fillerLines, `${space}${value}${space}`]);
        return expectIndicators(bom + lines.join(end), expected);
      },
    ),
  );
});

test('a CSV file gives its entries, whatever its delimiter, quoting, column order and notes', async () => {
  const columns = fc.shuffledSubarray(['Value', 'Note', 'Type'], { minLength: 3 });
  await fc.assert(
    fc.asyncProperty(
      indicators,
      columns,
      fc.constantFrom(',', ';', '\t', '|'),
      lineEnd,
      fc.boolean(),
      noisyText,
      (expected, names, delimiter, newline, quotes, note) => {
        const rows = expected.map(({ type, value }) => ({ Type: type, Value: value, Note: `seen ${note}` }));
        return expectIndicators(Papa.unparse(rows, { columns: names, delimiter, newline, quotes }), expected);
      },
    ),
  );
});

test('a JSON file gives its entries, whatever its wrapper and indentation', async () => {
  const serialize = fc.constantFrom(
    (records) => JSON.stringify(records),
    (records) => JSON.stringify({ data: records }, null, 2),
    (records) => JSON.stringify(records.map(({ value }) => value)),
    (records) => records.map((record) => JSON.stringify(record)).join('\n'),
  );
  await fc.assert(
    fc.asyncProperty(indicators, serialize, (expected, serializeRecords) =>
      expectIndicators(serializeRecords(expected), expected),
    ),
  );
});

test('a defanged value gives the same indicator', () => {
  const literalIndicator = indicator.filter(({ type }) => type !== 'regex');
  fc.assert(
    fc.property(literalIndicator, (expected) => {
      expect(parseIndicator(defangUrl(expected.value))).toEqual({ indicator: expected });
    }),
  );
});

test('a URL entry is the href that scanning the same text gives', () => {
  fc.assert(
    fc.property(
      fc.webUrl({
        withQueryParameters: true,
        withFragments: true,
        authoritySettings: { withIPv4: true, withPort: true },
      }),
      (text) => {
        const result = parseIndicator(text, 'url');
        fc.pre('indicator' in result);
        expect(result.indicator.value).toBe(parseUrl(text).href);
      },
    ),
  );
});

test('the fast path for canonical URLs gives the href that the parser gives', () => {
  const nearlyCanonicalUrl = fc
    .tuple(
      fc.constantFrom('http://', 'https://'),
      fc.constantFrom('a.test', 'a.0x1', 'xn--a.test', 'a_b.test.', '203.0.113.5', '203.0.113.05', '1.2.3'),
      fc.constantFrom('', '', ':80', ':443', ':0', ':081', ':8080', ':65536'),
      fc.array(fc.constantFrom(..."//..?#a%'^`|~@", '%2e', '%2E'), { maxLength: 5 }),
    )
    .map(([scheme, host, port, path]) => `${scheme}${host}${port}${path.join('')}`);
  fc.assert(
    fc.property(nearlyCanonicalUrl, (text) => {
      const result = parseCanonicalUrl(text);
      if (result) expect(result.indicator.value).toBe(parseUrl(text)?.href);
    }),
    { numRuns: 20_000 },
  );
});

test('the home page of a domain is the URL that parsing gives', () => {
  const domain = fc.oneof(
    domainValue,
    fc.constantFrom('co.uk', 'pages.dev', 'a.b.pages.dev', 'xn--mnchen-3ya.de'),
  );
  fc.assert(
    fc.property(domain, (value) => {
      expect(getHomePageUrl(value)).toEqual(parseUrl(`https://${value}/`));
    }),
  );
});

test('any text gives canonical entries or an IocFileError', async () => {
  await fc.assert(
    fc.asyncProperty(noisyText, (text) => expectCanonicalEntriesOrRefusal(parseIocText(text))),
    { numRuns: 1000 },
  );
});

test('any JSON gives canonical entries or an IocFileError', async () => {
  const key = fc.constantFrom(
    'value',
    'type',
    'url',
    'data',
    'objects',
    'pattern',
    'id',
    'to_ids',
    'name',
    'toString',
    'pattern_type',
  );
  const document = fc.anything({
    key,
    values: [noisyText, fc.constantFrom('indicator', 'indicator--1', 'domain|ip', 'a.test', null, 1, false)],
  });
  await fc.assert(
    fc.asyncProperty(document, (value) =>
      expectCanonicalEntriesOrRefusal(parseIocText(JSON.stringify([value]))),
    ),
    { numRuns: 1000 },
  );
});

test('any bytes give canonical entries or an IocFileError', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array(), (bytes) =>
      expectCanonicalEntriesOrRefusal(parseIocFile(bytes, { maxEntryCount: 100 })),
    ),
  );
});
