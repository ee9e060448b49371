import { formatNumber } from '../text/formatCount';
import type { StaticRule } from './StaticRule';

const MAX_LENGTH = 200;

export const longUrlRule: StaticRule = {
  id: 'long-url',
  category: 'structure',
  severity: 'low',
  evaluateUrl({ url }) {
    if (url.href.length <= MAX_LENGTH) return undefined;
    return {
      title: 'Very long link',
      detail: `The link is ${formatNumber(url.href.length)} characters long, which makes it hard to see where it leads.`,
      reason: 'This link is unusually long.',
    };
  },
};
