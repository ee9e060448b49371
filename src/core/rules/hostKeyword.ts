import { getKeywords } from '../data/keywords';
import type { StaticRule } from './StaticRule';

/** Only the site's own name counts: `login.example.com` is how real sites are organized. */
export const hostKeywordRule: StaticRule = {
  id: 'host-keyword',
  category: 'structure',
  severity: 'medium',
  evaluateUrl({ siteKind, siteLabel, lookalike }) {
    if (!siteLabel || siteLabel.tokens.length < 2) return undefined;
    const keyword = siteLabel.tokens.find((token) => getKeywords().credential.has(token));
    if (!keyword) return undefined;
    // Honest sites run such words into their name too: `securityweek`.
    const isPlainCompound =
      siteKind === 'unlisted' && !siteLabel.text.includes('-') && !siteLabel.brandMention && !lookalike;
    return {
      severity: isPlainCompound ? 'low' : 'medium',
      title: 'Official-sounding words in the address',
      detail: `Scam sites add words like “${keyword}” to their name to look official.`,
      reason: 'This link’s address is worded to look official.',
    };
  },
};
