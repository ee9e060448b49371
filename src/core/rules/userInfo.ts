import { findBrandByDomain } from '../data/brands';
import { truncateHostname } from '../data/hostnames';
import { listParentDomains } from '../url/hosts';
import type { StaticRule } from './StaticRule';

export const userInfoRule: StaticRule = {
  id: 'user-info',
  category: 'structure',
  severity: 'high',
  evaluateUrl({ url }) {
    if (url.userInfo === '') return undefined;
    // A password or a false path may follow the name: `paypal.com:login`, `paypal.com%2Fsignin`.
    const falseHost = url.userInfo.toLowerCase().replace(/[^a-z0-9.-].*/, '');
    const brand = listParentDomains(truncateHostname(falseHost)).map(findBrandByDomain).find(Boolean);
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
