import { findBrandByDomain } from './brands';
import { createLazyValue } from './createLazyValue';

/** The most linked-to sites, by whether their name is also an English word. */
export interface TopDomains {
  distinctive: string[];
  ambiguous: string[];
}

export function getTopDomains(): TopDomains {
  return require('../../../assets/data/generated/topDomains.json');
}

const getListedDomains = createLazyValue(() => {
  const serviceDomainsBySector: Record<
    string,
    string[]
  > = require('../../../assets/data/serviceDomains.json');
  const productDomains: string[] = require('../../../assets/data/generated/productDomains.json');
  return new Set(
    [productDomains, ...Object.values(getTopDomains()), ...Object.values(serviceDomainsBySector)].flat(),
  );
});

/** True for a top site, a well-known product or service, and every protected brand's own domains. */
export function isPopularDomain(registrableDomain: string): boolean {
  return getListedDomains().has(registrableDomain) || findBrandByDomain(registrableDomain) !== undefined;
}
