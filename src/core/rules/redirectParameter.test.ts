import { findFinding, getVerdict } from '../../../test/support/evaluateLink';

test.each([
  'shop.example/out?url=https://other.example/',
  'shop.example/?next=//other.example',
  'shop.example/?Return_To=https%253A%252F%252Fother.example',
  'shop.example/?next=/home&redirect=https://other.example',
  'shop.example/?url=https://sites.google.com/view/a',
  'shop.example/?url=https://www.google.com/url?q=https://paypa1.example',
])('is medium for another site: %s', (link) => {
  expect(findFinding(link, 'redirect-parameter')?.severity).toBe('medium');
});

test.each([
  'login.shop.example/?next=https://www.shop.example/',
  'shop.example/?url=https://www.bbc.co.uk/',
  'id.example/authorize?client_id=1&redirect_uri=https://app.example/',
])('is info for the same site, a listed site or an OAuth request: %s', (link) => {
  expect(findFinding(link, 'redirect-parameter')?.severity).toBe('info');
});

test.each(['shop.example/?next=/home', 'shop.example/?url=hello'])(
  'ignores a value that is no link: %s',
  (link) => {
    expect(findFinding(link, 'redirect-parameter')).toBeUndefined();
  },
);

test('an OAuth request does not hide a bad destination', () => {
  expect(getVerdict('id.example/authorize?client_id=1&redirect_uri=https://paypa1.example/')).toBe(
    'malicious',
  );
});
