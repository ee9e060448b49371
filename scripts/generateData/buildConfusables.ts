import { toUnicode } from 'tr46';
import unhomoglyph from 'unhomoglyph';

const MAX_CODE_POINT = 0x1ffff;
/** Lowercase letters that pass for Latin ones in an address bar, although UTS #39 maps them elsewhere. */
const EXTRA_CONFUSABLES = {
  к: 'k',
  м: 'm',
  н: 'h',
  п: 'n',
  т: 't',
  в: 'b',
  ь: 'b',
  κ: 'k',
  τ: 't',
  ε: 'e',
  η: 'n',
  ω: 'w',
  χ: 'x',
  ĸ: 'k',
};

function removeMarks(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '');
}

/** Maps each character that a hostname can contain to the ASCII letters or digits that it looks like. */
export function buildConfusables(): Record<string, string> {
  const confusables: Record<string, string> = {};
  for (let codePoint = 0x80; codePoint <= MAX_CODE_POINT; codePoint += 1) {
    const character = String.fromCodePoint(codePoint);
    const baseText = removeMarks(character);
    const prototype = /^[a-z]$/.test(baseText) ? baseText : removeMarks(unhomoglyph(baseText)).toLowerCase();
    if (!/^[a-z0-9]+$/.test(prototype)) continue;
    const { domain, error } = toUnicode(character);
    if (!error && domain === character) confusables[character] = prototype;
  }
  return { ...confusables, ...EXTRA_CONFUSABLES };
}
