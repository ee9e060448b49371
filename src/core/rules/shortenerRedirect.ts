import type { StaticRule } from './StaticRule';

export const shortenerRedirectRule: StaticRule = {
  id: 'shortener-redirect',
  category: 'redirect',
  severity: 'info',
  evaluateUrl({ url, siteKind }) {
    if (siteKind !== 'shortener') return undefined;
    return {
      title: 'Redirects to another address',
      detail: `${url.hostname} sends visitors on to another site. A full scan follows it to the end.`,
      reason: 'This link redirects to another address.',
    };
  },
};
