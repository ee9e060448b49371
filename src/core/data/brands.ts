import type { BrandReference } from '../model/finding';
import type { ParsedUrl } from '../url/ParsedUrl';
import { createLazyValue } from './createLazyValue';

export interface Brand extends BrandReference {
  domains: string[];
}

export const getBrands = createLazyValue((): Brand[] => {
  const records: Omit<Brand, 'domain'>[] = require('../../../assets/data/brands.json');
  return records.map((record) => ({ ...record, domain: record.domains[0] ?? '' }));
});

/** The brand whose own site `url` is on. */
export function findBrandByHost(url: ParsedUrl): Brand | undefined {
  return getBrands().find((brand) => brand.domains.includes(url.registrableDomain ?? ''));
}

/** The brands that a page title or heading names. */
export function findBrandsInText(text: string): Brand[] {
  const words = text.toLowerCase().split(/\W+/);
  return getBrands().filter((brand) => words.includes(brand.name.toLowerCase()));
}
