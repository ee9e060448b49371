import { getBrands } from './brands';
import { createLazyValue } from './createLazyValue';

const getPopularDomains = createLazyValue(
  () =>
    new Set<string>([
      ...require('../../../assets/data/generated/popularDomains.json'),
      ...getBrands().flatMap((brand) => brand.domains),
    ]),
);

export function isPopularDomain(registrableDomain: string): boolean {
  return getPopularDomains().has(registrableDomain);
}
