import { findFinding } from '../../../test/support/evaluateLink';

test.each([
  ['paypal.com.account-check.example', 'paypal.com', 'paypal.com'],
  ['usps.com-track.example', 'usps.com', 'usps.com'],
  ['www-paypal-com.example', 'paypal-com', 'paypal.com'],
  ['amazon.co.jp.shop.example', 'amazon.co.jp', 'amazon.com'],
  ['gov.uk.tax.example', 'gov.uk', 'gov.uk'],
  ['nytimes.com.news.example', 'nytimes.com', 'nytimes.com'],
])('names the embedded site: %s', (link, deceptiveText, domain) => {
  expect(findFinding(link, 'embedded-domain')).toMatchObject({
    severity: 'high',
    evidence: { deceptiveText, imitatedBrand: { domain } },
  });
});

test.each([
  'amazon.com.au',
  'post-it.example',
  'www.nature.com.proxy.library.example.edu',
  'shop.example/paypal.com',
])('ignores: %s', (link) => {
  expect(findFinding(link, 'embedded-domain')).toBeUndefined();
});
