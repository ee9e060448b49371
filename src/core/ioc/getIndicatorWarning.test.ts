import { getIndicatorWarning } from './getIndicatorWarning';

test.each([
  ['domain', 'google.com', /all of google\.com/],
  ['domain', 'www.paypal.com', /all of www\.paypal\.com/],
  ['domain', 'accounts.google.com', /part of google\.com/],
  ['domain', 'bit.ly', /every short link/],
  ['domain', 'duckdns.org', /anyone hosts/],
  ['domain', 'sites.google.com', /anyone hosts/],
  ['url', 'https://www.google.com/', /home page of google\.com/],
  ['url', 'https://drive.google.com/#folders/abc', /home page of drive\.google\.com/],
  ['url', 'https://groups.google.com/forum/#!topic/a', /other pages of groups\.google\.com/],
  ['ip', '192.168.0.0/16', /private/],
  ['regex', 'login', /would flag/],
  ['regex', 'uploads', /ordinary links/],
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
  ['url', 'https://one-customer.pages.dev/#/login'],
  ['url', 'http://203.0.113.9:8080/'],
  ['ip', '198.51.100.0/24'],
  ['regex', 'paypa1-[a-z]+\\.test'],
])('the %s %s has no warning', (type, value) => {
  expect(getIndicatorWarning({ type, value })).toBeNull();
});
