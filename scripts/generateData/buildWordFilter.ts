import { createWordFilter } from '../../src/core/classifier/wordFilter';
import { getKeywords } from '../../src/core/data/keywords';
import { listEnglishWords } from './listEnglishWords';

const MAX_WORD_LIST_SIZE = 35;

/** The words that the classifier splits names into, as a Bloom filter in base64. */
export function buildWordFilter(): string {
  const words = [...listEnglishWords(MAX_WORD_LIST_SIZE), ...getKeywords().all];
  return Buffer.from(createWordFilter(words)).toString('base64');
}
