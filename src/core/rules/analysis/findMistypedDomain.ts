// Typos of a protected site's whole address. The rest of the address must match, so short names can be included.
import { createLazyValue } from '../../data/createLazyValue';
import { isDictionaryWord } from '../../data/dictionary';
import type { HostLabel } from './analyzeUrl';
import type { Lookalike } from './findLookalike';
import { getProtectedNames, MIN_LENGTH_FOR_ONE_EDIT, type ProtectedName } from './protectedNames';

/** Suffixes that are one typo from `com`. `co` is left out: brands hold their own names there. */
const MISTYPED_COM_SUFFIXES = ['cm', 'om', 'con', 'cam', 'corn'];
const MIN_NAME_LENGTH = 4;
const MIN_AMBIGUOUS_NAME_LENGTH = 5;

/** Each repeated letter and each swap of neighbors, except of the initial. Also a double letter typed once. */
function listTypos(token: string): string[] {
  const typos = [token.replace(/(.)\1/, '$1')];
  for (let index = 1; index < token.length; index += 1) {
    const [prefix, letter] = [token.slice(0, index), token.charAt(index)];
    typos.push(prefix + letter + token.slice(index));
    typos.push(prefix + token.charAt(index + 1) + letter + token.slice(index + 2));
  }
  return typos.filter((typo) => typo !== token);
}

/** `findSimilarName` covers the long, unambiguous names, so they are left out. */
const getNamesByTypo = createLazyValue(() => {
  const namesByTypo = new Map<string, ProtectedName>();
  for (const name of getProtectedNames().values()) {
    const minLength = name.isAmbiguous ? MIN_AMBIGUOUS_NAME_LENGTH : MIN_NAME_LENGTH;
    if (!name.isBrand || name.token.length < minLength) continue;
    if (!name.isAmbiguous && name.token.length >= MIN_LENGTH_FOR_ONE_EDIT) continue;
    for (const typo of listTypos(name.token)) namesByTypo.set(typo, name);
  }
  return namesByTypo;
});

/** `ebya` gives eBay's name. */
export function findNameByTypo(text: string): ProtectedName | undefined {
  return getNamesByTypo().get(text);
}

function ownsDomain(name: ProtectedName | undefined, suffix: string): name is ProtectedName {
  return name !== undefined && name.owner.domain === `${name.token}.${suffix}`;
}

/** `ebya.com` */
function findMistypedName(siteName: string, suffix: string): Lookalike | undefined {
  const name = findNameByTypo(siteName);
  if (!ownsDomain(name, suffix) || isDictionaryWord(siteName)) return undefined;
  return { name, text: siteName, kind: 'misspelling' };
}

/** `paypal.cm` */
function findMistypedSuffix(siteName: string, suffix: string): Lookalike | undefined {
  const name = getProtectedNames().get(siteName);
  if (!MISTYPED_COM_SUFFIXES.includes(suffix) || !ownsDomain(name, 'com') || name.isAmbiguous)
    return undefined;
  return { name, text: `${siteName}.${suffix}`, kind: 'suffix' };
}

/** `pay.pal.com` */
function findInsertedDot(labels: HostLabel[], suffix: string): Lookalike | undefined {
  if (labels.length !== 2) return undefined;
  const texts = labels.map((label) => label.text);
  const name = getProtectedNames().get(texts.join(''));
  if (!ownsDomain(name, suffix) || !name.isBrand || name.isAmbiguous) return undefined;
  return { name, text: texts.join('.'), kind: 'misspelling' };
}

export function findMistypedDomain(labels: HostLabel[], suffix: string): Lookalike | undefined {
  const siteName = labels.find((label) => !label.isSubdomain)?.text;
  if (siteName === undefined) return undefined;
  return (
    findMistypedName(siteName, suffix) ??
    findMistypedSuffix(siteName, suffix) ??
    findInsertedDot(labels, suffix)
  );
}
