import { findFinding, getVerdict } from '../../../test/support/evaluateLink';

test.each([
  'netflix.pages.dev',
  'netflix-fans.weebly.com',
  'secure-portal.web.app',
  'sites.google.com/view/paypal-login',
  'storage.googleapis.com/office365-verify/index.html',
])('a brand or keyword on shared hosting is not Safe: %s', (link) => {
  expect(findFinding(link, 'shared-hosting')).toBeDefined();
  expect(getVerdict(link)).not.toBe('safe');
});

test.each([
  'garden-club.pages.dev',
  'microsoft.github.io',
  'sites.google.com/view/garden-club',
  'www.nytimes.com/paypal-login',
])('ignores: %s', (link) => {
  expect(findFinding(link, 'shared-hosting')).toBeUndefined();
});
