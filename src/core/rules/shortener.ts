import type { StaticRule } from './StaticRule';

export const shortenerRule: StaticRule = {
  id: 'shortener',
  category: 'structure',
  severity: 'low',
  evaluateUrl({ url, siteKind }) {
    if (siteKind !== 'shortener') return undefined;
    return {
      title: 'Short link',
      detail: `${url.hostname} shortens links, so the address does not show where it leads.`,
      reason: 'This short link hides where it leads.',
    };
  },
};
