import { findFinding } from '../../../test/support/evaluateLink';

test.each(['shop.example:8443', 'http://shop.example:443'])('notes: %s', (link) => {
  expect(findFinding(link, 'non-standard-port')?.severity).toBe('low');
});

test.each(['https://shop.example:443', 'http://shop.example:80'])('ignores the default port: %s', (link) => {
  expect(findFinding(link, 'non-standard-port')).toBeUndefined();
});
