import { getTopLevelDomain } from '../data/topLevelDomains';
import type { StaticRule } from './StaticRule';

export const abusedTopLevelDomainRule: StaticRule = {
  id: 'abused-tld',
  category: 'structure',
  severity: 'low',
  evaluateUrl({ url, hasAbusedTopLevelDomain }) {
    if (!hasAbusedTopLevelDomain) return undefined;
    return {
      title: 'An ending that scammers favor',
      detail: `Addresses that end in .${getTopLevelDomain(url.hostname)} are often used for scams, although honest sites use them too.`,
      reason: 'This link has an ending that is often used for scams.',
    };
  },
};
