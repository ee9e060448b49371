import { getIndicatorWarning } from './getIndicatorWarning';

test.each([
  ['domain', 'google.com', /all of google\.com/],
  ['domain', 'www.paypal.com', /all of www\.paypal\.com/],
  ['domain', 'accounts.google.com', /part of google\.com/],
  ['domain', 'bit.ly', /every short link/],
  ['domain', 'duckdns.org', /anyone hosts/],
  ['domain', 'sites.google.com', /anyone hosts/],
  ['url', 'https://www.google.com/', /home page of google\.com/],
  ['ip', '0.0.0.0/0', /millions/],
  ['ip', '2000::/3', /millions/],
  ['regex', '.*', /every link/],
  ['regex', 'paypal', /paypal\.com/],
  ['regex', '^https://www\\.', /popular site/],
])('the %s %s has a warning', (type, value, messagePattern) => {
  expect(getIndicatorWarning({ type, value })).toMatch(messagePattern);
});

test.each([
  ['domain', 'bad.test'],
  ['domain', 'google.com.bad.test'],
  ['domain', 'one-customer.duckdns.org'],
  ['domain', 'one-customer.blogspot.com'],
  ['url', 'https://bit.ly/abc'],
  ['url', 'https://sites.google.com/view/bad'],
  ['ip', '198.51.100.0/24'],
  ['regex', 'paypa1-[a-z]+\\.test'],
])('the %s %s has no warning', (type, value) => {
  expect(getIndicatorWarning({ type, value })).toBeNull();
});
