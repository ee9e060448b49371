import { createLazyValue } from '../../data/createLazyValue';
import { isDictionaryWord } from '../../data/dictionary';
import { getProtectedNames, type ProtectedName } from './protectedNames';

/** A shorter name occurs by chance inside unrelated words. */
const MIN_SUBSTRING_LENGTH = 6;

export interface BrandMention {
  name: ProtectedName;
  /** The name as the label writes it: `wells-fargo`. */
  text: string;
  /** False if the name is only part of a longer word: `paypalooza`. */
  isWholeWord: boolean;
}

const getSubstringPattern = createLazyValue(() => {
  const tokens = [...getProtectedNames().values()]
    .filter(
      ({ token, isBrand, isAmbiguous }) => isBrand && !isAmbiguous && token.length >= MIN_SUBSTRING_LENGTH,
    )
    .map(({ token }) => token);
  return new RegExp(tokens.join('|'));
});

export function findBrandName(token: string): ProtectedName | undefined {
  const name = getProtectedNames().get(token);
  return name?.isBrand ? name : undefined;
}

/** Finds a name that spans several tokens, such as `bank-of-america`. */
function findSplitMention(label: string, tokens: string[]): BrandMention | undefined {
  for (let startIndex = 0; startIndex < tokens.length - 1; startIndex += 1) {
    for (const tokenCount of [3, 2]) {
      const parts = tokens.slice(startIndex, startIndex + tokenCount);
      const name = findBrandName(parts.join(''));
      const text = name && label.match(parts.join('[-_.]*'))?.[0];
      if (text) return { name, text, isWholeWord: true };
    }
  }
  return undefined;
}

/** Finds a name with digits attached, such as `usps24`, or inside a longer word. */
function findEmbeddedMention(token: string): BrandMention | undefined {
  if (isDictionaryWord(token)) return undefined;
  const text = getSubstringPattern().exec(token)?.[0] ?? token.replace(/^\d+|\d+$/g, '');
  const name = findBrandName(text);
  if (!name || name.isAmbiguous) return undefined;
  return { name, text, isWholeWord: !/[a-z]/.test(token.replace(text, '')) };
}

/** The correctly spelled brand name in `label`, which `tokens` was split from. An unambiguous name wins. */
export function findBrandMention(label: string, tokens: string[]): BrandMention | undefined {
  const mentions = [
    findSplitMention(label, tokens),
    ...tokens.map((token) => {
      const name = findBrandName(token);
      return name ? { name, text: token, isWholeWord: true } : findEmbeddedMention(token);
    }),
  ];
  return mentions.find((mention) => mention && !mention.name.isAmbiguous) ?? mentions.find(Boolean);
}
