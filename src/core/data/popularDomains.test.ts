import { isPopularDomain } from './popularDomains';

test.each(['wikipedia.org', 'calendly.com', 'chase.com', 'amazon.de'])('%s is popular', (domain) => {
  expect(isPopularDomain(domain)).toBe(true);
});

test.each(['example.com', 'amazon.cfd', 'pages.dev', 'localhost'])('%s is not popular', (domain) => {
  expect(isPopularDomain(domain)).toBe(false);
});
