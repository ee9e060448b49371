import { findBrandsInText, type Brand } from '../../data/brands';
import { getSkeleton } from '../../rules/analysis/skeleton';
import { ACTION_WORDS, FILLER_WORDS, UNSPACED_ACTION_PATTERN } from './signInVocabulary';

const PROVIDER_BUTTON_PATTERN = /\b(?:with|via|using|by|mit|avec|con)\s/i;
const DECORATION_PATTERN = /[\p{Cf}®™©]|['’]s\b/gu;
/** What surrounds the name in `microsoft_logo_ee5c8d9f` or `chase-logo-white@2x`. */
const IMAGE_NAME_PATTERN = /\b(?:logo|icon|white|black|dark|light|colou?r|small|large|\dx|[\da-f]{8,})\b/gi;
const GREEK_OR_CYRILLIC_PATTERN = /[\u0370-\u04ff]/g;

/** What a title, heading or logo text is about. */
export interface Phrase {
  /** The one brand that the phrase names, unless it names it as a provider: "Pay with PayPal". */
  brand: Brand | undefined;
  hasAction: boolean;
  /** Words that are neither the brand's name nor sign-in vocabulary. */
  otherWordCount: number;
}

export function analyzePhrase(text: string): Phrase {
  const plainText = replaceHomoglyphs(text.replace(DECORATION_PATTERN, ''))
    .replaceAll('_', ' ')
    .replace(IMAGE_NAME_PATTERN, ' ')
    .replace(UNSPACED_ACTION_PATTERN, ' login ');
  const brands = PROVIDER_BUTTON_PATTERN.test(plainText) ? [] : findBrandsInText(plainText);
  const brand = brands.length === 1 ? brands[0] : undefined;
  const brandWords = new Set(brand && splitWords([brand.name, ...brand.aliases].join(' ')));
  const words = splitWords(plainText);
  return {
    brand,
    hasAction: words.some((word) => ACTION_WORDS.has(word)),
    otherWordCount: words.filter(
      (word) => !ACTION_WORDS.has(word) && !FILLER_WORDS.has(word) && !brandWords.has(word),
    ).length,
  };
}

/** Reads the Cyrillic letters of `РayРal` as Latin ones. A word with no Latin letter is left as it is. */
function replaceHomoglyphs(text: string): string {
  return text.replace(/\p{L}+/gu, (word) =>
    /[a-z]/i.test(word)
      ? word.replace(GREEK_OR_CYRILLIC_PATTERN, (letter) => getSkeleton(letter.toLowerCase()))
      : word,
  );
}

/** Lowercase and without accents. */
function splitWords(text: string): string[] {
  const plainText = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}
