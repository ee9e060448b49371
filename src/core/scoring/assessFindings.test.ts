import { createFinding } from '../../../test/support/createFinding';
import { assessFindings, getVerdictForScore } from './assessFindings';

const listFindings = (severities, fields = {}) =>
  severities.map((severity, index) =>
    createFinding({ ruleId: `${fields.category}-${index}`, severity, ...fields }),
  );

const MISSING_HEADERS = listFindings(['low', 'low', 'low', 'low', 'low'], { category: 'header' });

test.each([
  [[], 0],
  [['info'], 0],
  [['low'], 5],
  [['medium'], 15],
  [['high'], 35],
  [['high', 'medium', 'low'], 55],
])('severities %j score %d', (severities, expectedScore) => {
  expect(assessFindings(listFindings(severities)).score).toBe(expectedScore);
});

test('the score is capped at 100', () => {
  expect(assessFindings(listFindings(['high', 'high', 'high'])).score).toBe(100);
});

test.each([
  [19, 'safe'],
  [20, 'suspicious'],
  [49, 'suspicious'],
  [50, 'malicious'],
])('a score of %d is %s', (score, expectedVerdict) => {
  expect(getVerdictForScore(score)).toBe(expectedVerdict);
});

test('a rule scores once, at its highest severity', () => {
  expect(assessFindings(listFindings(['low', 'medium', 'medium'], { ruleId: 'repeated' })).score).toBe(15);
});

test.each([
  ['suspicious', 20],
  ['malicious', 50],
])('a minimum verdict of %s raises the score to %d', (minimumVerdict, score) => {
  expect(assessFindings(listFindings(['medium'], { minimumVerdict }))).toEqual({
    verdict: minimumVerdict,
    score,
  });
});

test('a minimum verdict adds nothing to a score that already reaches it', () => {
  expect(assessFindings(listFindings(['medium', 'medium'], { minimumVerdict: 'suspicious' })).score).toBe(30);
});

test.each(['header', 'cookie', 'tracker', 'ad'])('%s findings add at most 10 points', (category) => {
  expect(assessFindings(listFindings(['medium', 'medium'], { category }))).toEqual({
    verdict: 'safe',
    score: 10,
  });
});

test.each([
  [['medium'], { verdict: 'safe', score: 19 }],
  [['high', 'low', 'low'], { verdict: 'suspicious', score: 49 }],
])('missing headers do not change the verdict of %j', (severities, expectedAssessment) => {
  expect(assessFindings([...listFindings(severities), ...MISSING_HEADERS])).toEqual(expectedAssessment);
});
