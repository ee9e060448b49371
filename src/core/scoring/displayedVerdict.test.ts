import { getDisplayedVerdict, isFlaggedVerdict, isWorseVerdict } from './displayedVerdict';

test.each([
  ['safe', 5, 'safe'],
  ['unknown', 15, 'unknown'],
  ['unknown', 20, 'suspicious'],
  ['unknown', 50, 'malicious'],
])('verdict %s with score %d is displayed as %s', (verdict, score, expectedVerdict) => {
  expect(getDisplayedVerdict({ verdict, score })).toBe(expectedVerdict);
});

test.each([
  ['malicious', 'suspicious', true],
  ['suspicious', 'suspicious', false],
  ['unknown', 'safe', false],
])('%s is worse than %s: %s', (verdict, otherVerdict, expected) => {
  expect(isWorseVerdict(verdict, otherVerdict)).toBe(expected);
});

test('only Suspicious and Malicious are flagged', () => {
  expect(['unknown', 'safe', 'suspicious', 'malicious'].filter(isFlaggedVerdict)).toEqual([
    'suspicious',
    'malicious',
  ]);
});
