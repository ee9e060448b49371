import { parseUrl } from '../url/parseUrl';
import { getIndicatorKey, getUrlKey } from './getIndicatorKey';

test.each([
  ['https://bad.test/', 'bad.test'],
  ['http://bad.test/a/', 'bad.test/a'],
  ['https://bad.test/a/?b=1#c?d', 'bad.test/a?b=1'],
  ['https://bad.test/a#c?d', 'bad.test/a'],
  ['https://bad.test/a?', 'bad.test/a'],
  ['https://me:pw@bad.test.:8443/@a', 'bad.test:8443/@a'],
  ['http://[2001:db8::1]:81/a', '[2001:db8::1]:81/a'],
  ['http://a/b', 'a/b'],
  ['https://bad.test/%6Cogin%2f', 'bad.test/login%2F'],
])('the key of %s is %s', (value, expectedKey) => {
  expect(getIndicatorKey({ type: 'url', value })).toBe(expectedKey);
  expect(getUrlKey(parseUrl(value), { includeQuery: true })).toBe(expectedKey);
});

test('a URL key can leave out the query', () => {
  expect(getUrlKey(parseUrl('https://bad.test/a/?b=1'), { includeQuery: false })).toBe('bad.test/a');
});

test('the key of another type is its value', () => {
  expect(getIndicatorKey({ type: 'regex', value: 'https://a/' })).toBe('https://a/');
});
