import { findFinding } from '../../../test/support/evaluateLink';

test.each(['bit.ly/3xQ9abc', 'www.tinyurl.com/a', 'cutt.ly/a'])('notes: %s', (link) => {
  expect(findFinding(link, 'shortener')?.severity).toBe('low');
});

test('adds a redirect note', () => {
  expect(findFinding('bit.ly/3xQ9abc', 'shortener-redirect')).toMatchObject({
    category: 'redirect',
    severity: 'info',
  });
});

test.each(['google.com/a', 'bit.ly.example/a'])('ignores: %s', (link) => {
  expect(findFinding(link, 'shortener')).toBeUndefined();
});
