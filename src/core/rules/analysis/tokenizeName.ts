import { createLazyValue } from '../../data/createLazyValue';
import { isDictionaryWord } from '../../data/dictionary';
import { getKeywords } from '../../data/keywords';
import { findBrandName } from './findBrandMention';
import { getProtectedNames } from './protectedNames';

/** Shorter keywords, such as `id` and `pay`, start or end too many unrelated words. */
const MIN_AFFIX_LENGTH = 5;

/** Two patterns, for a keyword at the start and at the end of a word. Each captures both parts. */
function createAffixPatterns(keywords: string[]): RegExp[] {
  const alternatives = keywords.sort((first, second) => second.length - first.length).join('|');
  return [new RegExp(`^(${alternatives})(.{3,})$`), new RegExp(`^(.{3,}?)(${alternatives})$`)];
}

const getAffixPatterns = createLazyValue(() => {
  const keywords = [...getKeywords().all];
  return {
    longKeywordPatterns: createAffixPatterns(keywords.filter(({ length }) => length >= MIN_AFFIX_LENGTH)),
    shortKeywordPatterns: createAffixPatterns(keywords.filter(({ length }) => length < MIN_AFFIX_LENGTH)),
  };
});

function splitOffKeywords(word: string): string[] {
  if (getKeywords().all.has(word) || getProtectedNames().has(word) || isDictionaryWord(word)) return [word];
  const { longKeywordPatterns, shortKeywordPatterns } = getAffixPatterns();
  for (const pattern of longKeywordPatterns) {
    const parts = pattern.exec(word)?.slice(1);
    if (parts) return parts.flatMap(splitOffKeywords);
  }
  // Beside a brand's exact name, a short keyword is deliberate: `dhlpay`, `myusps`.
  for (const pattern of shortKeywordPatterns) {
    const parts = pattern.exec(word)?.slice(1);
    if (parts?.some((part) => findBrandName(part)?.isAmbiguous === false)) return parts;
  }
  return [word];
}

/** Splits a host label or a path segment: `my-paypa1login` gives `['my', 'paypa1', 'login']`. */
export function tokenizeName(name: string): string[] {
  const tokens: string[] = [];
  for (const word of name.match(/[^-_.]+/g) ?? []) tokens.push(...splitOffKeywords(word));
  return tokens;
}
