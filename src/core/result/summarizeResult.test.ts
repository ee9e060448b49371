import { formatShareText } from './formatShareText';
import { summarizeResult } from './summarizeResult';

const IP_FINDING = {
  category: 'structure',
  ruleId: 'ip-host',
  severity: 'medium',
  reason: 'It is an IP address.',
};
const PAGE_FINDING = {
  category: 'page',
  ruleId: 'fake-form',
  severity: 'high',
  reason: 'It fakes a sign-in page.',
};

function createDetails(scan = {}, findings = [], hops = []) {
  const defaults = {
    normalizedUrl: 'https://a.test/',
    kind: 'static',
    trigger: 'manual',
    status: 'done',
    verdict: 'safe',
    score: 0,
  };
  return { scan: { ...defaults, ...scan }, findings, hops };
}

const WARNING = createDetails({ trigger: 'shield', verdict: 'suspicious', score: 20 }, [IP_FINDING]);
const FOLLOW_UP = { kind: 'dynamic', trigger: 'shield' };

test('a safe static result says that the page was not visited', () => {
  expect(summarizeResult(createDetails(), []).headline).toContain('wasn’t visited');
});

test('a safe static result with a medium finding names it, and says that the page was not visited', () => {
  const details = createDetails({}, [{ ...PAGE_FINDING, severity: 'medium' }]);

  expect(summarizeResult(details, []).headline).toMatch(/^It fakes a sign-in page\..*wasn’t visited/);
});

test('a safe full scan says that the page was checked', () => {
  const details = createDetails({ kind: 'dynamic', report: { finalUrl: 'https://a.test/' } });

  expect(summarizeResult(details, []).headline).toContain('or on the page');
});

test.each([
  ['an error page', {}, [], 403, 'only an error page'],
  ['a file', { scriptExecution: 'noPage' }, [], 200, 'leads to a file'],
  [
    'another app',
    { finalUrl: null },
    [{ ruleId: 'app-redirect', severity: 'low' }],
    302,
    'opens another app',
  ],
  ['a page with a medium finding', {}, [{ ...PAGE_FINDING, severity: 'medium' }], 200, PAGE_FINDING.reason],
])('a safe full scan that ends at %s says so', (_name, report, findings, status, expectedText) => {
  const scan = { kind: 'dynamic', report: { finalUrl: 'https://a.test/', ...report } };

  const { headline } = summarizeResult(createDetails(scan, findings, [{ status }]), []);

  expect(headline).toContain(expectedText);
});

test('a failed scan leads with its static warning', () => {
  const details = createDetails({ kind: 'dynamic', status: 'failed', verdict: 'unknown', score: 20 }, [
    IP_FINDING,
  ]);

  expect(summarizeResult(details, [])).toMatchObject({
    verdict: 'suspicious',
    headline: 'Be careful. It is an IP address.',
  });
});

test('a failed scan without warnings is unknown, not safe', () => {
  const details = createDetails({ kind: 'dynamic', status: 'failed', verdict: 'unknown' });

  expect(summarizeResult(details, []).verdict).toBe('unknown');
});

test('a worse follow-up decides the verdict', () => {
  const followUp = createDetails({ ...FOLLOW_UP, verdict: 'malicious', score: 50 }, [
    IP_FINDING,
    PAGE_FINDING,
  ]);

  expect(summarizeResult(WARNING, [followUp])).toMatchObject({
    verdict: 'malicious',
    headline: 'Don’t open it. It fakes a sign-in page.',
  });
});

test('a milder follow-up does not withdraw the warning', () => {
  expect(summarizeResult(WARNING, [createDetails(FOLLOW_UP)]).verdict).toBe('suspicious');
});

test('the destination is the end of the redirect chain', () => {
  const hops = [
    { url: 'https://a.test/', location: 'https://b.test/' },
    { url: 'https://b.test/', location: null },
  ];

  expect(summarizeResult(createDetails({}, [], hops), []).destinationUrl).toBe('https://b.test/');
});

test('the shared text holds the defanged link, and of its destination only the host', () => {
  const hops = [{ url: 'https://a.test/', location: 'https://b.test/home?session=secret' }];

  const text = formatShareText(summarizeResult(createDetails({}, [], hops), []));

  expect(text).toMatch(/Link: hxxps:\/\/a\[\.\]test\/\nLeads to: b\[\.\]test$/);
});
