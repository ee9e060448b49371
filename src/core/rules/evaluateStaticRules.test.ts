import ordinaryLinksByKind from '../../../test/fixtures/ordinaryMessageLinks.json';
import { findFinding, getVerdict, listFindings } from '../../../test/support/evaluateLink';
import { getLeadingFinding } from '../scoring/rankFindings';
import { normalizeUrl } from '../url/normalizeUrl';
import { evaluateStaticRules } from './evaluateStaticRules';

// All labels in this file, and in ordinaryMessageLinks.json, are model-labelled.
const SCAM_LINKS = [
  'paypa1-login.example',
  'gooogle.com',
  'https://arnazon.com/orders',
  'faceb00k.com',
  'https://pаypal.com/',
  'https://paypal.com.account-check.example/signin',
  'https://paypal.com@billing.example/',
  'https://203.0.113.7/',
  'http://3405803783/pay',
  'http://[2001:db8::7]:81/a',
  'https://usps-redelivery-fee.top/track',
  'https://netflix-billing-update.pages.dev/',
  'https://www.google.com/url?q=https://paypa1-login.example/',
];

const SAFE_LINKS = [
  'example.com',
  '  HTTPS://WWW.PayPal.com/signin  ',
  'https://www.etsy.com/',
  'https://www.costco.com/',
  'https://gitlab.com/users/sign_in',
  'https://www.shopify.com/',
  'https://www.amazon.ca/gp/your-account/order-history',
  'https://www.münchen.de/',
  'https://пример.рф/',
  'https://bit.ly/3xQ9abc',
  'https://www.applebees.com/en/menu',
  'https://en.wikipedia.org/wiki/PayPal',
  'https://tools.usps.com/go/TrackConfirmAction?tLabels=9400100000000000000000',
  'https://login.microsoftonline.com/common/oauth2/v2.0/authorize?client_id=00000000-0000-0000-0000-000000000000&response_type=code&redirect_uri=https%3A%2F%2Fwww.office.com%2Flanding&scope=openid%20profile%20email&state=a8F3kQ92mZ',
  'https://eur01.safelinks.protection.outlook.com/?url=https%3A%2F%2Fwww.bbc.co.uk%2Fnews&data=05%7C02&reserved=0',
  'example.com:8443/status',
  'https://shop.example/landing',
  'https://news.example/article',
  'https://a.test/x',
  'http://links.example/chain/3',
];

test.each(SCAM_LINKS)('flags %s', (link) => {
  expect(['suspicious', 'malicious']).toContain(getVerdict(link));
});

test.each(SAFE_LINKS)('calls %s Safe', (link) => {
  expect(getVerdict(link)).toBe('safe');
});

describe.each(Object.entries(ordinaryLinksByKind))('ordinary message links: %s', (_kind, links) => {
  test.each(links)('calls %s Safe', (link) => {
    expect(getVerdict(link)).toBe('safe');
  });
});

test('clear impersonation is Malicious', () => {
  expect(getVerdict('paypa1-login.example/verify')).toBe('malicious');
});

test('the imitated brand leads the explanation', () => {
  expect(getLeadingFinding(listFindings('https://pаypal.com/')).reason).toBe(
    'This link pretends to be PayPal.',
  );
});

test.each(SCAM_LINKS)('no reason shows the address of %s', (link) => {
  for (const { reason } of listFindings(link)) expect(reason).not.toMatch(/\w\.\w|\d|\//);
});

test.each(SCAM_LINKS)('deceptive text is part of the displayed link %s', (link) => {
  const url = normalizeUrl(link);
  const displayedLink = url.href.replace(url.hostname, url.unicodeHostname);

  for (const { evidence } of listFindings(link))
    expect(displayedLink).toContain(evidence?.deceptiveText ?? '');
});

describe('nested wrappers', () => {
  const destination = 'https://paypa1.example/';
  const innerLink = `https://www.google.com/url?q=${encodeURIComponent(destination)}`;
  const outerLink = `https://eur01.safelinks.protection.outlook.com/?url=${encodeURIComponent(innerLink)}`;

  test('the embedded URLs are listed outermost first', () => {
    const { embeddedUrls } = evaluateStaticRules(normalizeUrl(outerLink));

    expect(embeddedUrls.map((url) => url.href)).toEqual([innerLink, destination]);
  });

  test('the final destination is shown', () => {
    expect(findFinding(outerLink, 'redirect-wrapper').evidence.destinationUrl).toBe(destination);
  });

  test('a finding names the embedded URL that it is about', () => {
    expect(findFinding(outerLink, 'lookalike').evidence.url).toBe(destination);
  });
});

test('a host that repeats in its own redirect parameter is reported once', () => {
  const findings = listFindings('https://paypa1.example/?next=https://paypa1.example/home');

  expect(findings.filter((finding) => finding.ruleId === 'lookalike')).toHaveLength(1);
});
