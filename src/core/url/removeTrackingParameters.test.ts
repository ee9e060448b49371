import { parseUrl } from './parseUrl';
import { removeTrackingParameters } from './removeTrackingParameters';

test.each([
  ['https://a.test/?utm_source=x&q=a%20b+c&FBCLID=1&flag#top', 'https://a.test/?q=a%20b+c&flag#top'],
  ['https://a.test/p?gclid=1#a?utm_source=x', 'https://a.test/p#a?utm_source=x'],
  ['https://youtu.be/id?si=x&t=30', 'https://youtu.be/id?t=30'],
  ['https://a.test/?si=x&&t=30', 'https://a.test/?si=x&&t=30'],
])('%s gives %s', (href, expectedHref) => {
  expect(removeTrackingParameters(parseUrl(href))).toBe(expectedHref);
});
