import { createLazyValue } from '../data/createLazyValue';

/** The letters a to z, and 0 for a word boundary. */
export const SYMBOL_COUNT = 27;
export const COST_UNITS_PER_BIT = 16;
const CODE_BEFORE_A = 'a'.charCodeAt(0) - 1;

/** One byte for each letter trigram: the cost of its last letter after the first two. */
const getTrigramCosts = createLazyValue(() =>
  atob(require('../../../assets/data/generated/letterModel.json')),
);

/** Shifts one letter into a trigram's table index. A word starts from index 0. */
export function advanceTrigramIndex(trigramIndex: number, charCode: number): number {
  return (trigramIndex % (SYMBOL_COUNT * SYMBOL_COUNT)) * SYMBOL_COUNT + charCode - CODE_BEFORE_A;
}

/** How unlike words the letters of lowercase `text` are, in bits a letter: about 3.5 for words, over 6 for noise. */
export function measureRandomness(text: string): number {
  const costs = getTrigramCosts();
  let totalCost = 0;
  let letterCount = 0;
  let trigramIndex = 0;
  for (let offset = 0; offset < text.length; offset += 1) {
    const charCode = text.charCodeAt(offset);
    if (charCode <= CODE_BEFORE_A || charCode >= CODE_BEFORE_A + SYMBOL_COUNT) {
      trigramIndex = 0;
      continue;
    }
    trigramIndex = advanceTrigramIndex(trigramIndex, charCode);
    totalCost += costs.charCodeAt(trigramIndex);
    letterCount += 1;
  }
  return letterCount === 0 ? 0 : totalCost / COST_UNITS_PER_BIT / letterCount;
}
