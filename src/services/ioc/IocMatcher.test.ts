import { TestDevice } from '../../../test/support/TestDevice';
import { REGEX_TIME_BUDGET_MS } from '../../core/ioc/limits';
import { parseUrl } from '../../core/url/parseUrl';
import { FIND_CANDIDATES_SQL } from '../../database/iocMatchRepository';
import { IocMatcher } from './IocMatcher';

let device;
let matcher;
beforeEach(async () => {
  device = await TestDevice.create();
  matcher = new IocMatcher(device.services.context);
});
afterEach(() => device.dispose());

function createList(type, value, note = '') {
  return device.services.iocLists.createList('Mine', { type, value, note });
}

function findFindings(url) {
  return matcher.findIocFindings([{ url: parseUrl(url), location: 'link' }]);
}

test.each([
  ['domain', 'bad.test', 'https://bad.test/x'],
  ['domain', 'bad.test', 'http://a.b.BAD.test.:8080/'],
  ['domain', 'münchen.test', 'https://xn--mnchen-3ya.test/'],
  ['url', 'https://a.test/login', 'http://a.test/login/#top'],
  ['url', 'https://a.test/login', 'https://user@a.test/login?id=7'],
  ['url', 'https://a.test/login?id=7', 'https://a.test/login?id=7'],
  ['ip', '203.0.113.7', 'http://203.0.113.7:8080/pay'],
  ['ip', '203.0.113.7', 'http://3405803783/'],
  ['ip', '203.0.113.7', 'http://[::ffff:203.0.113.7]/'],
  ['ip', '203.0.113.64/27', 'http://203.0.113.95/'],
  ['ip', '2001:db8::1', 'http://[2001:DB8:0::1]/'],
  ['ip', '2001:db8:ab00::/41', 'http://[2001:db8:ab7f::9]/'],
  ['regex', 'login-\\d+\\.test', 'https://LOGIN-42.test/'],
])('the %s entry %s matches %s', async (type, value, url) => {
  await createList(type, value);

  expect(await findFindings(url)).toHaveLength(1);
});

test.each([
  ['domain', 'bad.test', 'https://notbad.test/'],
  ['domain', 'bad.test', 'https://bad.test.good.example/'],
  ['domain', 'bad.test', 'https://bad.test@good.example/bad.test'],
  ['domain', 'a.bad.test', 'https://bad.test/'],
  ['url', 'https://a.test/login', 'https://a.test/'],
  ['url', 'https://a.test/login', 'https://a.test/login/step2'],
  ['url', 'https://a.test/', 'https://a.test/other'],
  ['url', 'https://a.test/login?id=7', 'https://a.test/login?id=8'],
  ['ip', '203.0.113.7', 'http://203.0.113.70/'],
  ['ip', '203.0.113.64/27', 'http://203.0.113.96/'],
  ['ip', '2001:db8:ab00::/41', 'http://[2001:db8:ab80::9]/'],
  ['ip', '32.1.13.0/24', 'http://[2001:db8::1]/'],
  ['regex', 'login-\\d+\\.test', 'https://login-x.test/'],
])('the %s entry %s does not match %s', async (type, value, url) => {
  await createList(type, value);

  expect(await findFindings(url)).toEqual([]);
});

test('a finding forces Malicious and copies the entry', async () => {
  const list = await createList('domain', 'bad.test', 'Seen in March');

  expect(await findFindings('https://bad.test/x')).toMatchObject([
    {
      ruleId: 'ioc-match',
      severity: 'high',
      minimumVerdict: 'malicious',
      evidence: {
        url: 'https://bad.test/x',
        iocMatch: {
          listId: list.id,
          listName: 'Mine',
          entryType: 'domain',
          entryValue: 'bad.test',
          note: 'Seen in March',
          location: 'link',
        },
      },
    },
  ]);
});

test('the lock-screen reason names neither the link nor the list', async () => {
  await createList('domain', 'bad.test');

  const [finding] = await findFindings('https://bad.test/x');

  expect(finding.reason).not.toMatch(/bad\.test|Mine/);
});

test.each([
  ['domain', 'bad.test'],
  ['regex', 'bad\\.test'],
])('a %s entry of a disabled list does not match', async (type, value) => {
  await createList('domain', 'other.test');
  const list = await createList(type, value);
  await device.services.iocLists.setListEnabled(list.id, false);

  expect(await findFindings('https://bad.test/')).toEqual([]);
});

test('each entry is reported once, for its first target and in target order', async () => {
  await createList('domain', 'cdn.test');
  await createList('regex', 'hop\\.test');

  const findings = await matcher.findIocFindings([
    { url: parseUrl('https://clean.test/'), location: 'link' },
    { url: parseUrl('https://hop.test/'), location: 'redirect' },
    { url: parseUrl('https://cdn.test/a.js'), location: 'script' },
    { url: parseUrl('https://cdn.test/frame'), location: 'frame' },
  ]);

  expect(findings.map(({ evidence }) => [evidence.iocMatch.location, evidence.url])).toEqual([
    ['redirect', 'https://hop.test/'],
    ['script', 'https://cdn.test/a.js'],
  ]);
});

test('a regex that backtracks exponentially elsewhere finishes', async () => {
  await createList('regex', '(a+)+x$');

  expect(await findFindings(`https://a.test/${'a'.repeat(5000)}`)).toEqual([]);
});

describe('regex limits', () => {
  const PADDING = 'a'.repeat(19_000);

  /** Every search appears to use up the time budget. */
  function simulateSlowSearches() {
    let time = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (time += REGEX_TIME_BUDGET_MS));
  }

  afterEach(() => jest.restoreAllMocks());

  test('a link padded past the step limit is Suspicious, and the finding names the regex', async () => {
    await createList('regex', 'login-\\d+\\.test');

    expect(await findFindings(`https://login-1.test/#${PADDING}`)).toMatchObject([
      {
        ruleId: 'ioc-regex-skipped',
        minimumVerdict: 'suspicious',
        detail: expect.stringContaining('login-\\d+\\.test in “Mine”'),
      },
    ]);
  });

  test('a long link without a regex’s literals has no finding', async () => {
    await createList('regex', 'login-\\d+\\.test');

    expect(await findFindings(`https://good.test/#${PADDING}`)).toEqual([]);
  });

  test('a padded link still matches a domain entry', async () => {
    await createList('regex', 'bad\\.test');
    await createList('domain', 'bad.test');

    const findings = await findFindings(`https://bad.test/#${PADDING}`);

    expect(findings.map(({ ruleId }) => ruleId)).toEqual(['ioc-match', 'ioc-regex-skipped']);
  });

  test('past the time budget, a short link gets a finding that leaves its verdict alone', async () => {
    await createList('regex', '\\d{5}');
    await createList('regex', '\\d{6}');
    simulateSlowSearches();

    const findings = await findFindings('https://good.test/');

    expect(findings).toMatchObject([{ ruleId: 'ioc-regex-skipped', severity: 'info' }]);
    expect(findings[0].minimumVerdict).toBeUndefined();
  });

  test('a long script URL that is left out does not raise the verdict', async () => {
    await createList('regex', '\\d{9}');

    const findings = await matcher.findIocFindings([
      { url: parseUrl(`https://cdn.test/${PADDING}`), location: 'script' },
    ]);

    expect(findings).toMatchObject([{ ruleId: 'ioc-regex-skipped', severity: 'info' }]);
  });
});

test('matching probes the match key index and scans no entries', async () => {
  const planRows = await device.services.context.database.read(({ executor }) =>
    executor.executeStatement(`EXPLAIN QUERY PLAN ${FIND_CANDIDATES_SQL}`, ['[]']),
  );

  expect(planRows.map((row) => row[3]).filter((step) => step.includes(' entry '))).toEqual([
    'SEARCH entry USING INDEX ioc_entries_match_key (generationId=? AND matchKey=?)',
    'SEARCH entry USING INDEX ioc_entries_match_key (generationId=? AND matchKey>? AND matchKey<?)',
  ]);
});
