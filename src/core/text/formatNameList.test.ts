import { formatNameList } from './formatNameList';

test.each([
  [['A'], 'A'],
  [['A', 'B'], 'A and B'],
  [['A', 'B', 'C', 'D', 'E'], 'A, B, C and 2 others'],
])('%j reads as %j', (names, expectedText) => {
  expect(formatNameList(names)).toBe(expectedText);
});
