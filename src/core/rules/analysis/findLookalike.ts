import { isDictionaryWord } from '../../data/dictionary';
import { getKeywords } from '../../data/keywords';
import type { HostLabel } from './analyzeUrl';
import { findMistypedDomain } from './findMistypedDomain';
import { findSimilarName, type ProtectedName, type SimilarName } from './protectedNames';
import { getSkeleton } from './skeleton';

/** Names this short are confusable with too many abbreviations: `a01` and `aol`. */
const MAX_ABBREVIATION_LENGTH = 3;
/** A name this long is still recognized with a different first letter: `nicrosoft`. */
const MIN_DISTINCTIVE_LENGTH = 8;

export interface Lookalike {
  name: ProtectedName;
  /** The misleading part of the displayed host. */
  text: string;
  kind: 'confusable' | 'misspelling' | 'suffix';
}

/** The protected names that `label` or one of its `tokens` resembles. Ordinary words resemble nothing. */
export function listSimilarNames(label: string, tokens: string[]): SimilarName[] {
  const similarNames: SimilarName[] = [];
  // The whole label covers names that the tokenizer splits: `wells-farg0`, `trustwalet`.
  for (const token of tokens.length > 1 ? [...tokens, label] : tokens) {
    const similarName = findSimilarName(token);
    if (similarName && !isDictionaryWord(token) && !getKeywords().all.has(token))
      similarNames.push(similarName);
  }
  return similarNames;
}

/** Many honest names are close to a protected one (`pcloud`, `batimes`), so similarity alone is not always enough. */
function isImitation({ token, name, isConfusable }: SimilarName, label: HostLabel, suffix: string): boolean {
  const hasKeyword = label.tokens.some((labelToken) => getKeywords().all.has(labelToken));
  // `zpass` in `e-zpass` is part of a correctly spelled name.
  if (token !== label.text && label.brandMention?.text.includes(token)) return false;
  if (isConfusable) return token.length > MAX_ABBREVIATION_LENGTH || hasKeyword;
  if (name.isBrand && !name.isAmbiguous) {
    const hasSameInitial = getSkeleton(token)[0] === name.skeleton[0];
    return hasSameInitial || hasKeyword || name.token.length >= MIN_DISTINCTIVE_LENGTH;
  }
  const isWholeSiteName = !label.isSubdomain && token === label.text && /^[a-z]+$/.test(token);
  const hasSameSuffix = name.owner.domain.endsWith(`.${suffix}`);
  return isWholeSiteName && hasSameSuffix && token[0] === name.token[0] && !isDictionaryWord(name.token);
}

export function findLookalike(labels: HostLabel[], suffix: string): Lookalike | undefined {
  for (const label of labels) {
    const imitation = label.similarNames.find((similarName) => isImitation(similarName, label, suffix));
    if (!imitation) continue;
    return {
      name: imitation.name,
      text: imitation.token,
      kind: imitation.isConfusable ? 'confusable' : 'misspelling',
    };
  }
  return findMistypedDomain(labels, suffix);
}
