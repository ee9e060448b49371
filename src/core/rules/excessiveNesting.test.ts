import { getVerdict } from '../../../test/support/evaluateLink';

const WRAPPER = 'https://www.google.com/url?q=';

test('a link under more wrappers than are followed is Suspicious', () => {
  expect(getVerdict(`${WRAPPER.repeat(9)}https://shop.example/`)).toBe('suspicious');
});

test('a link within the limit is judged by its destination', () => {
  expect(getVerdict(`${WRAPPER.repeat(7)}https://shop.example/`)).toBe('safe');
});
