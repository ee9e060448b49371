import { measureRandomness } from './letterModel';

export const EMPTY_TOKEN_CLASS = 0;

const MIN_RANDOM_BITS_PER_LETTER = 5.5;
const MAX_SHAPE_LENGTH = 8;
const CHARACTER_CLASS_PATTERNS = [/[a-z]/, /.[A-Z]/, /\d/, /[-_]/, /\./];

export function countMatches(text: string, pattern: RegExp, maxCount: number): number {
  return Math.min(text.match(pattern)?.length ?? 0, maxCount);
}

/** Two buckets for each doubling of the length. */
export function getLengthBucket(text: string): number {
  return Math.round(2 * Math.log2(text.length + 1));
}

/** The runs of letters and digits: `shop-24h` gives `a-0a`. */
export function getShape(text: string): string {
  return text
    .replace(/[a-z]+/g, 'a')
    .replace(/\d+/g, '0')
    .slice(0, MAX_SHAPE_LENGTH);
}

/** Consonants, vowels and digits: `shop24` gives `ccvc00`. */
export function getSoundPattern(text: string): string {
  return text
    .replace(/[b-df-hj-np-tv-z]/g, 'c')
    .replace(/[aeiou]/g, 'v')
    .replace(/\d/g, '0');
}

/** A coarse class for a label, path segment or query value. Its bits hold the length, kinds of character and randomness. */
export function classifyToken(text: string): number {
  if (text === '') return EMPTY_TOKEN_CLASS;
  let tokenClass = 1 + Math.round(Math.log2(text.length));
  for (const pattern of CHARACTER_CLASS_PATTERNS) tokenClass = 2 * tokenClass + Number(pattern.test(text));
  return 2 * tokenClass + Number(measureRandomness(text.toLowerCase()) > MIN_RANDOM_BITS_PER_LETTER);
}
