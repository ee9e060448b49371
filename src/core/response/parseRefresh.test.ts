import { parseRefreshLocation } from './parseRefresh';

test.each([
  ['0;url=/next', '/next'],
  [" 1.5 , URL = '/a b' ignored", '/a b'],
  ['0 https://a.test/?x=1;y', 'https://a.test/?x=1;y'],
  ['0;url="/unclosed', '/unclosed'],
  ['300', null],
  ['0;', null],
  ['600;url=/signed-out', null],
  ['url=/next', null],
])('"%s" gives %s', (value, expectedLocation) => {
  expect(parseRefreshLocation(value)).toBe(expectedLocation);
});
