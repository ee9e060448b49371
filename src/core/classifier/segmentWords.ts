import { createLazyValue } from '../data/createLazyValue';
import { getKeywords } from '../data/keywords';

export const MIN_WORD_LENGTH = 3;
export const MAX_WORD_LENGTH = 9;
/** Subtracted from each word's length, so that one long word beats several short ones. */
const WORD_PENALTY = 1.5;

const getWords = createLazyValue(() => {
  const words = new Set<string>(require('../../../assets/data/generated/commonWords.json'));
  for (const keyword of getKeywords().all) words.add(keyword);
  return words;
});

export interface Segmentation {
  words: string[];
  /** From 0 for text without words, toward 1 for text made of long words. */
  coverage: number;
}

/** Finds the English words that cover the most of lowercase `text`: `xqbookshop` gives `['book', 'shop']`. */
export function segmentWords(text: string): Segmentation {
  const knownWords = getWords();
  // Element `end` describes the best segmentation of the first `end` characters.
  const scores = [0];
  const lastWordLengths = [0];
  for (let end = 1; end <= text.length; end += 1) {
    scores[end] = scores[end - 1]!;
    lastWordLengths[end] = 0;
    for (let length = MIN_WORD_LENGTH; length <= MAX_WORD_LENGTH && length <= end; length += 1) {
      const score = scores[end - length]! + length - WORD_PENALTY;
      if (score <= scores[end]! || !knownWords.has(text.slice(end - length, end))) continue;
      scores[end] = score;
      lastWordLengths[end] = length;
    }
  }
  const words: string[] = [];
  for (let end = text.length; end > 0; end -= lastWordLengths[end] || 1) {
    if (lastWordLengths[end]) words.unshift(text.slice(end - lastWordLengths[end]!, end));
  }
  const letterCount = text.replace(/[^a-z]/g, '').length;
  return { words, coverage: letterCount === 0 ? 0 : scores[text.length]! / letterCount };
}
