import { findFinding } from '../../../test/support/evaluateLink';

test('notes 201 characters', () => {
  expect(findFinding('https://shop.example/'.padEnd(201, 'a'), 'long-url').severity).toBe('low');
});

test('ignores 200 characters', () => {
  expect(findFinding('https://shop.example/'.padEnd(200, 'a'), 'long-url')).toBeUndefined();
});
