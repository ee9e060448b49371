import { compileIndicatorRegex } from './compileIndicatorRegex';

test('a regex ignores case and matches anywhere in the URL', () => {
  expect(compileIndicatorRegex('LOGIN\\.php').test('https://bad.test/login.php?a=1')).toBe(true);
});

test('a pattern that makes a backtracking engine take exponential time finishes', () => {
  expect(compileIndicatorRegex('(a+)+$').test(`https://bad.test/${'a'.repeat(5000)}!`)).toBe(false);
});
