import { measureRandomness } from '../classifier/letterModel';
import type { StaticRule } from './StaticRule';

/** Shorter names are often initials. */
const MIN_LETTER_COUNT = 6;
const MIN_BITS_PER_LETTER = 7;

/** Finds names like those of a domain generation algorithm (DGA). */
export const randomDomainRule: StaticRule = {
  id: 'random-domain',
  category: 'structure',
  severity: 'low',
  evaluateUrl({ siteKind, siteLabel }) {
    if (siteKind !== 'unlisted' || !siteLabel) return undefined;
    const letterCount = siteLabel.text.replace(/[^a-z]/g, '').length;
    if (letterCount < MIN_LETTER_COUNT || measureRandomness(siteLabel.text) < MIN_BITS_PER_LETTER)
      return undefined;
    return {
      title: 'Random-looking name',
      detail: `“${siteLabel.text}” looks made up by a computer. Scammers register such names in bulk.`,
      reason: 'This link has a random-looking name.',
    };
  },
};
