import { MAX_WORD_LENGTH, MIN_WORD_LENGTH } from '../../src/core/classifier/segmentWords';
import { getKeywords } from '../../src/core/data/keywords';
import { findSimilarName, getProtectedNames } from '../../src/core/rules/analysis/protectedNames';
import { listEnglishWords } from './listEnglishWords';

const MIN_CONTAINED_LENGTH = 5;
const COMMON_WORD_LIST_SIZE = 35;

/** The words that the classifier splits names into. */
export function buildCommonWords(): string[] {
  return listEnglishWords(COMMON_WORD_LIST_SIZE).filter(
    (word) => word.length >= MIN_WORD_LENGTH && word.length <= MAX_WORD_LENGTH,
  );
}

/** The English words that a rule could otherwise take for a protected name, or split at a keyword. */
export function buildDictionary(): string[] {
  const names = getProtectedNames();
  const brandTokens = [...names.values()]
    .filter((name) => name.isBrand && !name.isAmbiguous)
    .map((name) => name.token);
  const containedTokens = [...brandTokens, ...getKeywords().all].filter(
    (token) => token.length >= MIN_CONTAINED_LENGTH,
  );
  const containedTokenPattern = new RegExp(containedTokens.join('|'));
  return listEnglishWords().filter(
    (word) => names.has(word) || containedTokenPattern.test(word) || findSimilarName(word),
  );
}
