import { getKeywords } from '../../src/core/data/keywords';
import { findNameByTypo } from '../../src/core/rules/analysis/findMistypedDomain';
import { findSimilarName, getProtectedNames } from '../../src/core/rules/analysis/protectedNames';
import { listEnglishWords } from './listEnglishWords';

const MIN_CONTAINED_LENGTH = 5;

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
    (word) =>
      names.has(word) || containedTokenPattern.test(word) || findSimilarName(word) || findNameByTypo(word),
  );
}
