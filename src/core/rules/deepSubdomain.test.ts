import { findFinding } from '../../../test/support/evaluateLink';

test.each(['a.b.c.d.e.shop.example'])('notes five levels: %s', (link) => {
  expect(findFinding(link, 'deep-subdomain')?.severity).toBe('low');
});

test.each(['a.b.c.d.shop.example', 'a.b.c.d.shop.co.uk'])('ignores four levels: %s', (link) => {
  expect(findFinding(link, 'deep-subdomain')).toBeUndefined();
});
