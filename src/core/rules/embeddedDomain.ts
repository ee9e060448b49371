import { getSite } from '../url/hosts';
import type { StaticRule } from './StaticRule';

export const embeddedDomainRule: StaticRule = {
  id: 'embedded-domain',
  category: 'structure',
  severity: 'high',
  evaluateUrl({ url, embeddedDomain }) {
    if (!embeddedDomain) return undefined;
    const { owner, text } = embeddedDomain;
    return {
      title: `Not really ${owner.domain}`,
      detail: `The address contains “${text}”, but the site that it opens is ${getSite(url)}.`,
      reason:
        owner.name === owner.domain
          ? 'This link imitates a well-known site.'
          : `This link pretends to be ${owner.name}.`,
      evidence: { deceptiveText: text, imitatedBrand: owner },
    };
  },
};
