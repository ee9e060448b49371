import { getSite } from '../url/hosts';
import type { StaticRule } from './StaticRule';

const MAX_LEVEL_COUNT = 4;

export const deepSubdomainRule: StaticRule = {
  id: 'deep-subdomain',
  category: 'structure',
  severity: 'low',
  evaluateUrl({ url }) {
    const levelCount = url.subdomain.split('.').length;
    if (levelCount <= MAX_LEVEL_COUNT) return undefined;
    return {
      title: 'Many parts before the real name',
      detail: `The address has ${levelCount} parts in front of ${getSite(url)}, which can push the real name out of sight.`,
      reason: 'This link has an unusually long chain of names.',
    };
  },
};
