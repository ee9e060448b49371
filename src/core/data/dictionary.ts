import { createLazyValue } from './createLazyValue';

const getWords = createLazyValue(
  () => new Set<string>(require('../../../assets/data/generated/dictionary.json')),
);

/** Only the English words that equal, contain or resemble a protected name, or contain a keyword, are bundled. */
export function isDictionaryWord(token: string): boolean {
  return getWords().has(token);
}
