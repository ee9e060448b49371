import { normalizeUrl } from '../url/normalizeUrl';
import { isSharedHost, isUserContentHost } from './sharedHosts';

const SHARED_HOSTS = [
  'sites.google.com',
  'docs.google.com',
  'storage.googleapis.com',
  'ipfs.io',
  'pages.dev',
  'weebly.com',
];
const CUSTOMER_SITES = ['garden.pages.dev', 'garden.weebly.com', 'bucket.s3.amazonaws.com'];

test.each(SHARED_HOSTS)('%s is a shared host', (hostname) => {
  expect(isSharedHost(normalizeUrl(hostname))).toBe(true);
});

test.each(CUSTOMER_SITES)('one customer’s site is not a shared host: %s', (hostname) => {
  expect(isSharedHost(normalizeUrl(hostname))).toBe(false);
});

test.each([...SHARED_HOSTS, ...CUSTOMER_SITES])('%s serves user content', (hostname) => {
  expect(isUserContentHost(normalizeUrl(hostname))).toBe(true);
});

test.each(['www.google.com', 'shop.example', 'www.tax.service.gov.uk', '203.0.113.7'])(
  '%s serves no user content',
  (hostname) => {
    expect(isUserContentHost(normalizeUrl(hostname))).toBe(false);
  },
);
