import { findFinding } from '../../../test/support/evaluateLink';

test.each(['garden.top', 'garden.cfd'])('notes: %s', (link) => {
  expect(findFinding(link, 'abused-tld')?.severity).toBe('low');
});

test.each(['garden.org', 'top.example'])('ignores: %s', (link) => {
  expect(findFinding(link, 'abused-tld')).toBeUndefined();
});
