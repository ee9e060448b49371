import { isDictionaryWord } from '../../data/dictionary';
import { getKeywords } from '../../data/keywords';
import type { HostLabel } from './analyzeUrl';
import { findSimilarName, getProtectedNames, type ProtectedName } from './protectedNames';
import { getSkeleton } from './skeleton';

/** Names this short are confusable with too many abbreviations: `a01` and `aol`. */
const MAX_ABBREVIATION_LENGTH = 3;
/** A name this long is still recognized with a different first letter: `nicrosoft`. */
const MIN_DISTINCTIVE_LENGTH = 8;
/** Suffixes that are one slip from `com`. */
const MISTYPED_COM_SUFFIXES = ['cm', 'co', 'om', 'con', 'cam', 'corn'];

export interface Lookalike {
  name: ProtectedName;
  /** The misleading part of the displayed host. */
  text: string;
  kind: 'confusable' | 'misspelling' | 'suffix';
}

/** Many honest names are one edit from a protected one (`pcloud`, `batimes`), so a misspelling needs more. */
function isLikelyImitation(
  token: string,
  name: ProtectedName,
  label: HostLabel,
  hasKeyword: boolean,
): boolean {
  if (name.isBrand && !name.isAmbiguous) {
    const hasSameInitial = getSkeleton(token)[0] === name.skeleton[0];
    return hasSameInitial || hasKeyword || name.token.length >= MIN_DISTINCTIVE_LENGTH;
  }
  const isWholeSiteName = !label.isSubdomain && token === label.text && /^[a-z]+$/.test(token);
  return token[0] === name.token[0] && isWholeSiteName && !isDictionaryWord(name.token);
}

function findLookalikeToken(token: string, label: HostLabel, hasKeyword: boolean): Lookalike | undefined {
  if (isDictionaryWord(token) || getKeywords().all.has(token)) return undefined;
  if (token.length <= MAX_ABBREVIATION_LENGTH && !hasKeyword) return undefined;
  const similarName = findSimilarName(token);
  if (!similarName) return undefined;
  const { name, isConfusable } = similarName;
  if (isConfusable) return { name, text: token, kind: 'confusable' };
  return isLikelyImitation(token, name, label, hasKeyword)
    ? { name, text: token, kind: 'misspelling' }
    : undefined;
}

function findMistypedSuffix(label: HostLabel | undefined, suffix: string): Lookalike | undefined {
  if (!label || label.isSubdomain || !MISTYPED_COM_SUFFIXES.includes(suffix)) return undefined;
  const name = getProtectedNames().get(label.text);
  if (!name || name.isAmbiguous || name.owner.domain !== `${label.text}.com`) return undefined;
  return { name, text: `${label.text}.${suffix}`, kind: 'suffix' };
}

export function findLookalike(labels: HostLabel[], suffix: string): Lookalike | undefined {
  const hasKeyword = labels.some(({ tokens }) => tokens.some((token) => getKeywords().all.has(token)));
  for (const label of labels) {
    const { text, tokens } = label;
    // The whole label covers names that the tokenizer splits: `wells-farg0`, `trustwalet`.
    for (const token of tokens.length > 1 ? [...tokens, text] : tokens) {
      const lookalike = findLookalikeToken(token, label, hasKeyword);
      if (lookalike) return lookalike;
    }
  }
  return findMistypedSuffix(labels.at(-1), suffix);
}
