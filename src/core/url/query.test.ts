import { parseQueryParameters } from './query';

test('decodes names and values, in order', () => {
  expect(parseQueryParameters('?a%20b=c+d&&e&a=%2F=')).toEqual([
    ['a b', 'c d'],
    ['e', ''],
    ['a', '/='],
  ]);
});

test('decodes the valid escapes of a value that also has invalid ones', () => {
  expect(parseQueryParameters('?a=100%+%2F-%FF')).toEqual([['a', '100% /-\uFFFD']]);
});

test('still finds a link whose last escape is invalid', () => {
  expect(parseQueryParameters('?url=https%3A%2F%2Fa.test%2F%FF')).toEqual([['url', 'https://a.test/\uFFFD']]);
});
