import { createLazyValue } from '../../data/createLazyValue';

const ASCII_CONFUSABLES: Record<string, string> = {
  0: 'o',
  1: 'l',
  3: 'e',
  4: 'a',
  5: 's',
  i: 'l',
  rn: 'm',
  vv: 'w',
};
const ASCII_CONFUSABLE_PATTERN = new RegExp(Object.keys(ASCII_CONFUSABLES).join('|'), 'g');
/** A third copy of a letter goes unnoticed: `appple`. */
const TRIPLED_LETTER_PATTERN = /([a-z])\1{2,}/g;
const NON_ASCII_PATTERN = /[^\0-\x7f]/gu;

const getUnicodeConfusables = createLazyValue((): Record<string, string> =>
  require('../../../../assets/data/generated/confusables.json'),
);

/** Texts that look alike have the same skeleton: `paypa1`, `pаypal` and `paypai` all give `paypal`. See UTS #39. */
export function getSkeleton(token: string): string {
  return token
    .replace(TRIPLED_LETTER_PATTERN, '$1$1')
    .replace(NON_ASCII_PATTERN, (character) => getUnicodeConfusables()[character] ?? character)
    .replace(ASCII_CONFUSABLE_PATTERN, (characters) => ASCII_CONFUSABLES[characters] ?? characters);
}
