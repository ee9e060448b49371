/** Joiners after an Arabic or Indic letter are spelling, and part of the host or path that holds them. */
const INVISIBLE_CHARACTER_PATTERN = /\p{Default_Ignorable_Code_Point}(?<![\u0600-\u0DFF][\u200C\u200D])/gu;

export function isAscii(text: string): boolean {
  return !/[^\0-\x7f]/.test(text);
}

/** Removes zero-width and bidirectional characters, which spam puts inside links to get past filters. */
export function removeInvisibleCharacters(text: string): string {
  return isAscii(text) ? text : text.replace(INVISIBLE_CHARACTER_PATTERN, '');
}

// The constants below are the contents of character classes, for patterns with the `u` flag.

/** Scripts whose words touch a link with no space between: Thai, Lao, Burmese, Khmer, kana, Han and Hangul. */
export const UNSPACED_LETTERS =
  '\\u0E00-\\u0EFF\\u1000-\\u109F\\u1780-\\u17FF\\u3040-\\u9FFF\\uAC00-\\uD7AF\\uF900-\\uFAFF\\uFF66-\\uFF9F' +
  '\\u{20000}-\\u{3FFFF}';

/** Emoji, arrows, shapes and trademark signs. */
export const PICTOGRAPHS = '©®™\\u2190-\\u21FF\\u2300-\\u23FF\\u2500-\\u2BFF\\u{1F000}-\\u{1FAFF}';

/** Whitespace, control characters, quotes, and non-ASCII punctuation except the dots that a host may hold. */
export const DELIMITERS =
  '\\s\\0-\\x1F\\x7F-\\x9F<>"`«»¡¿،؛؟।\\u2013-\\u2023\\u2025\\u2026\\u2039-\\u203C\\u2049' +
  '、\\u3008-\\u301F！＂（），：；＜＞？［］｛｜｝～｢｣､';

/** IDNA maps these to ".". They also end Chinese and Japanese sentences. */
export const IDEOGRAPHIC_DOTS = '。．｡';

/** Latin, Greek, Cyrillic and Armenian letters, and the circled, full-width and mathematical forms of ASCII. */
export const LABEL_CHARACTERS =
  '\\w\\-À-ÖØ-öø-\\u0586\\u1D00-\\u1FFF\\u24B6-\\u24E9０-９Ａ-Ｚａ-ｚ\\u{1D400}-\\u{1D7FF}';
