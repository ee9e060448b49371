import icons from 'simple-icons/icons.json';
import { advanceTrigramIndex, COST_UNITS_PER_BIT, SYMBOL_COUNT } from '../../src/core/classifier/letterModel';
import { listEnglishWords } from './listEnglishWords';

const MAX_WORD_LIST_SIZE = 35;
const LETTER_COUNT = SYMBOL_COUNT - 1;
/** How many observations the estimate from a shorter context is worth. */
const SMOOTHING_COUNT = 20;
/** Product names count several times each, because domains resemble them more than they resemble words. */
const PRODUCT_NAME_REPEAT_COUNT = 4;
/** A prime, so that pairs of words are spread evenly over the sorted list. */
const PAIRING_STRIDE = 7919;

/** Domains run words together, so the model also learns the letters where two words meet. */
function listTrainingTexts(): string[] {
  const words = listEnglishWords(MAX_WORD_LIST_SIZE);
  const wordPairs = words.map((word, index) => word + words[(index * PAIRING_STRIDE) % words.length]);
  const productNames = icons.flatMap(({ slug }) => slug.match(/[a-z]+/g) ?? []);
  return [...wordPairs, ...Array.from({ length: PRODUCT_NAME_REPEAT_COUNT }, () => productNames).flat()];
}

function listTrigramIndexes(word: string): number[] {
  let trigramIndex = 0;
  return [...word].map((letter) => (trigramIndex = advanceTrigramIndex(trigramIndex, letter.charCodeAt(0))));
}

/** The probability of the last letter of each n-gram of `length` letters, smoothed toward the next shorter n-gram. */
function estimateProbabilities(trigramIndexes: number[], length: number): number[] {
  if (length === 0) return [1 / LETTER_COUNT];
  const fallbackProbabilities = estimateProbabilities(trigramIndexes, length - 1);
  const counts = new Array<number>(SYMBOL_COUNT ** length).fill(0);
  for (const trigramIndex of trigramIndexes) counts[trigramIndex % counts.length]! += 1;
  return counts.map((count, index) => {
    const contextStart = index - (index % SYMBOL_COUNT);
    const contextCount = counts
      .slice(contextStart, contextStart + SYMBOL_COUNT)
      .reduce((sum, value) => sum + value);
    const fallbackProbability = fallbackProbabilities[index % fallbackProbabilities.length]!;
    return (count + SMOOTHING_COUNT * fallbackProbability) / (contextCount + SMOOTHING_COUNT);
  });
}

/** The trigram cost table that `measureRandomness` reads, in base64. */
export function buildLetterModel(): string {
  const probabilities = estimateProbabilities(listTrainingTexts().flatMap(listTrigramIndexes), 3);
  const costs = Uint8ClampedArray.from(
    probabilities,
    (probability) => -Math.log2(probability) * COST_UNITS_PER_BIT,
  );
  return Buffer.from(costs).toString('base64');
}
