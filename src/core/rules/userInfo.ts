import { findBrandByDomain } from '../data/brands';
import { removeWwwLabel } from '../data/hostnames';
import type { StaticRule } from './StaticRule';

export const userInfoRule: StaticRule = {
  id: 'user-info',
  category: 'structure',
  severity: 'high',
  evaluateUrl({ url }) {
    if (url.userInfo === '') return undefined;
    const brand = findBrandByDomain(removeWwwLabel(url.userInfo.toLowerCase()));
    return {
      title: 'Hides the real site behind “@”',
      detail: `Browsers ignore everything before the “@”. This link really goes to ${url.unicodeHostname}.`,
      reason: 'This link hides the site that it really goes to.',
      evidence: {
        deceptiveText: url.userInfo,
        ...(brand && { imitatedBrand: { name: brand.name, domain: brand.domain } }),
      },
    };
  },
};
