import type { Lookalike } from './analysis/findLookalike';
import { getSkeleton } from './analysis/skeleton';
import type { StaticRule } from './StaticRule';

function describeConfusable(text: string, name: string): string {
  const characters = [...text];
  const index = characters.findIndex((character, characterIndex) => character !== name[characterIndex]);
  const [character = '', letter = ''] = [characters[index], name[index]];
  if (getSkeleton(character) !== getSkeleton(letter) || !/[a-z]/.test(letter)) {
    return `“${text}” is made to look like “${name}”.`;
  }
  if (/\d/.test(character)) return `The digit ${character} stands in for the letter ${letter}.`;
  if (/[a-z]/.test(character)) return `The letter ${character} stands in for the letter ${letter}.`;
  return `The “${character}” is a different character that only looks like the letter ${letter}.`;
}

function describeDifference({ kind, text, name }: Lookalike): string {
  if (text.replace(/[-.]/g, '') === name.token) return `“${text}” is made to look like an official address.`;
  if (kind === 'confusable') return describeConfusable(text, name.token);
  return `“${text}” is a slight misspelling of “${kind === 'suffix' ? name.owner.domain : name.token}”.`;
}

export const lookalikeRule: StaticRule = {
  id: 'lookalike',
  category: 'structure',
  severity: 'high',
  evaluateUrl({ lookalike }) {
    if (!lookalike) return undefined;
    const { owner, isBrand } = lookalike.name;
    return {
      title: `Looks like ${owner.domain}`,
      detail: `${describeDifference(lookalike)} This is not a known address of ${owner.name}.`,
      // A top site's name is its domain, which a lock screen would turn into a link.
      reason: isBrand ? `This link pretends to be ${owner.name}.` : 'This link imitates a well-known site.',
      evidence: { deceptiveText: lookalike.text, imitatedBrand: owner },
    };
  },
};
