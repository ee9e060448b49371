import { findFinding } from '../../../test/support/evaluateLink';

test.each(['paypa1.example/verify'])('notes a lure on a host that uses a brand: %s', (link) => {
  expect(findFinding(link, 'path-keyword')?.severity).toBe('low');
});

test.each(['shop.example/verify', 'www.paypal.com/signin'])(
  'ignores an ordinary sign-in page: %s',
  (link) => {
    expect(findFinding(link, 'path-keyword')).toBeUndefined();
  },
);
