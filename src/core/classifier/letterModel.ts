import { createLazyValue } from '../data/createLazyValue';

/** The letters a to z, and 0 for a word boundary. */
export const SYMBOL_COUNT = 27;
export const COST_UNITS_PER_BIT = 16;
const CODE_BEFORE_A = 'a'.charCodeAt(0) - 1;

/** One byte for each letter trigram: the cost of its last letter after the first two. */
const getTrigramCosts = createLazyValue(() =>
  atob(require('../../../assets/data/generated/letterModel.json')),
);

/** The table index of each trigram that ends in a letter of `word`, which must match /^[a-z]*$/. */
export function listTrigramIndexes(word: string): number[] {
  const indexes: number[] = [];
  let trigramIndex = 0;
  for (let offset = 0; offset < word.length; offset += 1) {
    trigramIndex =
      (trigramIndex % SYMBOL_COUNT ** 2) * SYMBOL_COUNT + word.charCodeAt(offset) - CODE_BEFORE_A;
    indexes.push(trigramIndex);
  }
  return indexes;
}

/** How unlike words the letters of lowercase `text` are, in bits a letter: about 3.5 for words, over 6 for noise. */
export function measureRandomness(text: string): number {
  const costs = getTrigramCosts();
  let totalCost = 0;
  let letterCount = 0;
  for (const word of text.match(/[a-z]+/g) ?? []) {
    for (const trigramIndex of listTrigramIndexes(word)) totalCost += costs.charCodeAt(trigramIndex);
    letterCount += word.length;
  }
  return letterCount === 0 ? 0 : totalCost / COST_UNITS_PER_BIT / letterCount;
}
