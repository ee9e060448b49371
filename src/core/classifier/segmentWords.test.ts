import { segmentWords } from './segmentWords';

test('finds the words in a run of letters', () => {
  expect(segmentWords('xqgardenfurniture-24').words).toEqual(['garden', 'furniture']);
});

test.each(['xkqzvbwt', '2024', ''])('“%s” has no coverage', (text) => {
  expect(segmentWords(text).coverage).toBe(0);
});
