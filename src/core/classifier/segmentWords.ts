import { listWordLengths } from './wordFilter';

/** Subtracted from each word's length, so that one long word beats several short ones. */
const WORD_PENALTY = 1.5;

export interface Segmentation {
  words: string[];
  /** From 0 for text without words, toward 1 for text made of long words. */
  coverage: number;
}

/** Finds the English words that cover the most of lowercase `text`: `xqshoppark` gives `['shop', 'park']`. */
export function segmentWords(text: string): Segmentation {
  // Element `start` describes the best segmentation of the text from that offset on.
  const scores = new Array<number>(text.length + 1).fill(0);
  const firstWordLengths = new Array<number>(text.length).fill(0);
  let letterCount = 0;
  for (let start = text.length - 1; start >= 0; start -= 1) {
    scores[start] = scores[start + 1]!;
    if (text[start]! < 'a' || text[start]! > 'z') continue;
    letterCount += 1;
    for (const length of listWordLengths(text, start)) {
      const score = length - WORD_PENALTY + scores[start + length]!;
      if (score <= scores[start]!) continue;
      scores[start] = score;
      firstWordLengths[start] = length;
    }
  }
  const words: string[] = [];
  for (let start = 0; start < text.length; start += firstWordLengths[start] || 1) {
    if (firstWordLengths[start]) words.push(text.slice(start, start + firstWordLengths[start]!));
  }
  return { words, coverage: letterCount === 0 ? 0 : scores[0]! / letterCount };
}
