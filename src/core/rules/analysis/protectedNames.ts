import { distance } from 'fastest-levenshtein';
import { getBrands, getFirstLabel } from '../../data/brands';
import { createLazyValue } from '../../data/createLazyValue';
import { getTopDomains } from '../../data/popularDomains';
import type { BrandReference } from '../../model/finding';
import { getSkeleton } from './skeleton';

const MIN_TOP_SITE_NAME_LENGTH = 5;
export const MIN_LENGTH_FOR_ONE_EDIT = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 10;

export interface ProtectedName {
  token: string;
  skeleton: string;
  owner: BrandReference;
  /** False for a top site that is not a protected brand. Only lookalikes of its name count. */
  isBrand: boolean;
  isAmbiguous: boolean;
}

export const getProtectedNames = createLazyValue((): Map<string, ProtectedName> => {
  const namesByToken = new Map<string, ProtectedName>();
  const addName = (token: string, owner: BrandReference, isBrand: boolean, isAmbiguous: boolean): void => {
    if (namesByToken.has(token)) return;
    namesByToken.set(token, { token, skeleton: getSkeleton(token), owner, isBrand, isAmbiguous });
  };
  for (const { name, domain, tokens, ambiguousTokens } of getBrands()) {
    for (const token of tokens) addName(token, { name, domain }, true, false);
    for (const token of ambiguousTokens) addName(token, { name, domain }, true, true);
  }
  const { distinctive, ambiguous } = getTopDomains();
  for (const domain of [...distinctive, ...ambiguous]) {
    const token = getFirstLabel(domain);
    if (token.length >= MIN_TOP_SITE_NAME_LENGTH)
      addName(token, { name: domain, domain }, false, ambiguous.includes(domain));
  }
  return namesByToken;
});

function getMaxEditCount({ token, isBrand, isAmbiguous }: ProtectedName): number {
  if (token.length < MIN_LENGTH_FOR_ONE_EDIT) return 0;
  return token.length >= MIN_LENGTH_FOR_TWO_EDITS && isBrand && !isAmbiguous ? 2 : 1;
}

/** A misspelling keeps the start or the end of a name, so each token is compared with only a few names. */
function listIndexKeys(skeleton: string): string[] {
  return [`^${skeleton.slice(0, 2)}`, `${skeleton.slice(-2)}$`];
}

const getNameIndex = createLazyValue(() => {
  const namesBySkeleton = new Map<string, ProtectedName>();
  const namesByIndexKey = new Map<string, ProtectedName[]>();
  for (const name of getProtectedNames().values()) {
    if (!namesBySkeleton.has(name.skeleton)) namesBySkeleton.set(name.skeleton, name);
    if (getMaxEditCount(name) === 0) continue;
    for (const key of listIndexKeys(name.skeleton)) {
      const names = namesByIndexKey.get(key);
      if (names) names.push(name);
      else namesByIndexKey.set(key, [name]);
    }
  }
  return { namesBySkeleton, namesByIndexKey };
});

/** True for `amzaon` and `amazon`. Levenshtein distance counts that as two edits, but it is one typo. */
function isTransposition(first: string, second: string): boolean {
  if (first.length !== second.length) return false;
  let index = 0;
  while (index < first.length && first[index] === second[index]) index += 1;
  return (
    first[index] === second[index + 1] &&
    first[index + 1] === second[index] &&
    first.slice(index + 2) === second.slice(index + 2)
  );
}

function isMisspelling(token: string, skeleton: string, name: ProtectedName): boolean {
  // Too little of a short token is left to allow a confusable letter as well as an edit: `posti` and `postnl`.
  if (token.length < MIN_LENGTH_FOR_ONE_EDIT) return distance(token, name.token) === 1;
  // Two edits at the start make another name with the same ending: `dhlexpress` and `aliexpress`.
  const allowsTwoEdits = skeleton.length >= MIN_LENGTH_FOR_TWO_EDITS && skeleton[0] === name.skeleton[0];
  const maxEditCount = allowsTwoEdits ? getMaxEditCount(name) : 1;
  if (Math.abs(skeleton.length - name.skeleton.length) > maxEditCount) return false;
  return distance(skeleton, name.skeleton) <= maxEditCount || isTransposition(skeleton, name.skeleton);
}

export interface SimilarName {
  token: string;
  name: ProtectedName;
  /** True if the token has the name's skeleton, and false if it is a few edits from it. */
  isConfusable: boolean;
}

/** The protected name that `token` resembles without being one. */
export function findSimilarName(token: string): SimilarName | undefined {
  if (getProtectedNames().has(token)) return undefined;
  const { namesBySkeleton, namesByIndexKey } = getNameIndex();
  const skeleton = getSkeleton(token);
  const confusableName = namesBySkeleton.get(skeleton);
  if (confusableName) return { token, name: confusableName, isConfusable: true };
  if (skeleton.length < MIN_LENGTH_FOR_ONE_EDIT - 1) return undefined;
  for (const key of listIndexKeys(skeleton)) {
    const name = namesByIndexKey.get(key)?.find((candidate) => isMisspelling(token, skeleton, candidate));
    if (name) return { token, name, isConfusable: false };
  }
  return undefined;
}
