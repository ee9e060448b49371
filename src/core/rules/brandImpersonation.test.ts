import { findFinding } from '../../../test/support/evaluateLink';

test.each([
  ['paypal-support.example', 'paypal', 'paypal.com'],
  ['paypalverify.example', 'paypal', 'paypal.com'],
  ['paypalcom.example', 'paypal', 'paypal.com'],
  ['myusps.example', 'usps', 'usps.com'],
  ['usps.parcels.example', 'usps', 'usps.com'],
  ['netflix.top', 'netflix', 'netflix.com'],
  ['wells-fargo-alert.example', 'wells-fargo', 'wellsfargo.com'],
  ['e-zpass-toll.example', 'e-zpass', 'e-zpassiag.com'],
  ['paypal-login.zendesk.com', 'paypal', 'paypal.com'],
])('flags a brand with a second signal: %s', (link, deceptiveText, domain) => {
  expect(findFinding(link, 'brand-impersonation')).toMatchObject({
    severity: 'high',
    evidence: { deceptiveText, imitatedBrand: { domain } },
  });
});

test.each([
  ['chase-verify.example', 'chase', 'chase.com'],
  ['chase.secure-check.example', 'chase', 'chase.com'],
  ['chase-alerts.example', 'chase', 'chase.com'],
  ['ups-parcel-fee.example', 'ups', 'ups.com'],
  ['apple-help.pages.dev', 'apple', 'apple.com'],
])('flags an ambiguous name with a strong signal: %s', (link, deceptiveText, domain) => {
  expect(findFinding(link, 'brand-impersonation')).toMatchObject({
    severity: 'high',
    evidence: { deceptiveText, imitatedBrand: { domain } },
  });
});

test.each([
  'apple-orchard.example',
  'visa-service.example',
  'chase.family.example',
  'spotifyfans.example',
  'netflix.zendesk.com',
])('ignores a name without a second signal: %s', (link) => {
  expect(findFinding(link, 'brand-impersonation')).toBeUndefined();
});

test.each(['paypal-login.paypal.com', 'www.paypal-community.com', 'secure.santander.co.uk'])(
  'ignores the brand’s own site: %s',
  (link) => {
    expect(findFinding(link, 'brand-impersonation')).toBeUndefined();
  },
);
