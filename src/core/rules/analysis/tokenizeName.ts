import { createLazyValue } from '../../data/createLazyValue';
import { isDictionaryWord } from '../../data/dictionary';
import { getKeywords } from '../../data/keywords';
import { findBrandName } from './findBrandMention';
import { getProtectedNames } from './protectedNames';

/** Shorter keywords, such as `id` and `pay`, start or end too many unrelated words. */
const MIN_AFFIX_LENGTH = 5;

const getAffixPatterns = createLazyValue(() => {
  const alternatives = [...getKeywords().all]
    .filter((keyword) => keyword.length >= MIN_AFFIX_LENGTH)
    .sort((first, second) => second.length - first.length)
    .join('|');
  return [new RegExp(`^(${alternatives})(.{3,})$`), new RegExp(`^(.{3,}?)(${alternatives})$`)];
});

/** Beside a brand's exact name, a short keyword is no accident: `dhlpay`, `myusps`. */
const getBrandAffixPattern = createLazyValue(() => {
  const alternatives = [...getKeywords().all]
    .filter((keyword) => keyword.length < MIN_AFFIX_LENGTH)
    .join('|');
  return new RegExp(`^(${alternatives})(.{3,})$|^(.{3,})(${alternatives})$`);
});

function splitBrandAffix(word: string): string[] {
  const parts = getBrandAffixPattern().exec(word)?.slice(1).filter(Boolean);
  return parts?.some((part) => findBrandName(part)?.isAmbiguous === false) ? parts : [word];
}

function splitOffKeywords(word: string): string[] {
  if (getKeywords().all.has(word) || getProtectedNames().has(word) || isDictionaryWord(word)) return [word];
  for (const pattern of getAffixPatterns()) {
    const match = pattern.exec(word);
    if (match) return match.slice(1).flatMap(splitOffKeywords);
  }
  return splitBrandAffix(word);
}

/** Splits a host label or a path segment: `my-paypa1login` gives `['my', 'paypa1', 'login']`. */
export function tokenizeName(name: string): string[] {
  const tokens: string[] = [];
  for (const word of name.match(/[^-_.]+/g) ?? []) tokens.push(...splitOffKeywords(word));
  return tokens;
}
