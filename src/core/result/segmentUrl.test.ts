import { normalizeUrl } from '../url/normalizeUrl';
import { segmentUrl } from './segmentUrl';

function joinSegments(link, predicate, { deceptiveTexts = [], isExpanded = false } = {}) {
  return segmentUrl(normalizeUrl(link), deceptiveTexts, isExpanded)
    .filter(predicate)
    .map(({ text }) => text)
    .join('');
}

const LONG_LINK = `https://${'sub.'.repeat(30)}real.example/${'path/'.repeat(30)}`;

test.each([
  ['https://www.shop.co.uk/a', 'shop.co.uk'],
  ['https://paypal.com@billing.example/', 'billing.example'],
  ['https://paypal.com.check.example/', 'check.example'],
  [LONG_LINK, 'real.example'],
])('the domain of %s is %s', (link, expectedDomain) => {
  expect(joinSegments(link, ({ isDomain }) => isDomain)).toBe(expectedDomain);
});

test('the deceptive text is marked', () => {
  expect(
    joinSegments('paypa1-login.example', ({ isDeceptive }) => isDeceptive, { deceptiveTexts: ['paypa1'] }),
  ).toBe('paypa1');
});

test('a long link is shortened on both sides of its domain', () => {
  expect(joinSegments(LONG_LINK, Boolean)).toMatch(/^https:\/\/…(sub\.)+real\.example\/[path/]+…$/);
});

test('a shortened link keeps the deceptive text that it starts with', () => {
  const link = `https://paypal.com.${'sub.'.repeat(30)}real.example/`;

  expect(joinSegments(link, ({ isDeceptive }) => isDeceptive, { deceptiveTexts: ['paypal.com'] })).toBe(
    'paypal.com',
  );
});

test('an expanded link is whole', () => {
  expect(joinSegments(LONG_LINK, Boolean, { isExpanded: true })).toBe(LONG_LINK);
});
