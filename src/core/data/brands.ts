import type { BrandReference } from '../model/finding';
import { listParentDomains } from '../url/hosts';
import type { ParsedUrl } from '../url/ParsedUrl';
import { createLazyValue } from './createLazyValue';
import { truncateHostname } from './hostnames';
import { getKeywords } from './keywords';
import { findHosting } from './sharedHosts';
import { isCountrySuffix } from './topLevelDomains';

export interface Brand extends BrandReference {
  /** Every domain that the brand owns. The first is `domain`. */
  domains: string[];
  /** Spellings of the name in a hostname that can only mean this brand: `paypal`. */
  tokens: string[];
  /** Spellings that are also words, names or other companies, and so need more evidence: `apple`, `chase`. */
  ambiguousTokens: string[];
  /** Other names that a page may use for the brand. */
  aliases: string[];
  /** True if the brand also owns its name under the national suffixes: `amazon.de`, `amazon.com.br`. */
  hasCountrySites: boolean;
}

type BrandRecord = Pick<Brand, 'name' | 'domains'> & Partial<Brand>;

export const getBrands = createLazyValue((): Brand[] => {
  const recordsBySector: Record<string, BrandRecord[]> = require('../../../assets/data/brands.json');
  return Object.values(recordsBySector)
    .flat()
    .map(({ name, domains, tokens = [], ambiguousTokens = [], aliases = [], hasCountrySites = false }) => {
      return { name, domain: domains[0] ?? '', domains, tokens, ambiguousTokens, aliases, hasCountrySites };
    });
});

/** `amazon.co.uk` gives `amazon`. */
export function getFirstLabel(domain: string): string {
  return domain.slice(0, domain.indexOf('.'));
}

const getBrandIndex = createLazyValue(() => {
  const brandsByDomain = new Map<string, Brand>();
  const brandsByCountrySiteLabel = new Map<string, Brand>();
  for (const brand of getBrands()) {
    for (const domain of brand.domains) brandsByDomain.set(domain, brand);
    if (brand.hasCountrySites) brandsByCountrySiteLabel.set(getFirstLabel(brand.domain), brand);
  }
  return { brandsByDomain, brandsByCountrySiteLabel };
});

/** The brand that owns exactly this domain. */
export function findBrandByDomain(domain: string): Brand | undefined {
  const { brandsByDomain, brandsByCountrySiteLabel } = getBrandIndex();
  const brand = brandsByDomain.get(domain);
  if (brand) return brand;
  const label = getFirstLabel(domain);
  const countrySiteBrand = brandsByCountrySiteLabel.get(label);
  return countrySiteBrand && isCountrySuffix(domain.slice(label.length + 1)) ? countrySiteBrand : undefined;
}

/** The brand whose own site `url` is on. A page that a customer publishes there is not the brand's own. */
export function findBrandByHost(url: ParsedUrl): Brand | undefined {
  const hostingKind = findHosting(url)?.kind;
  if (hostingKind === 'customerSite' || hostingKind === 'pageHost') return undefined;
  return listParentDomains(truncateHostname(url.hostname)).map(findBrandByDomain).find(Boolean);
}

const UNSPACED_SCRIPT_PATTERN = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]+/g;
const TITLE_SEPARATOR_PATTERN = /[|:·•–—,]| - /;
const TITLE_FILLER_WORDS = new Set('sign log in on to into your my the welcome with com'.split(' '));

/** "Crédit Agricole!" gives " credit agricole ". The outer spaces let `includes` match on word boundaries. */
function normalizeWords(text: string): string {
  const words = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(UNSPACED_SCRIPT_PATTERN, ' $& ')
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  return ` ${words?.join(' ') ?? ''} `;
}

const getBrandNames = createLazyValue(() =>
  getBrands().flatMap((brand) =>
    [brand.name, ...brand.aliases].map((name) => {
      const words = normalizeWords(name);
      const token = words.replace(/ /g, '');
      const isUnspaced = name.search(UNSPACED_SCRIPT_PATTERN) !== -1;
      const isAmbiguous =
        !isUnspaced &&
        !brand.tokens.includes(token) &&
        (brand.ambiguousTokens.includes(token) || !name.includes(' '));
      return { brand, words: isUnspaced ? words.trim() : words, isAmbiguous };
    }),
  ),
);

/** True for "Sign in to Chase" and "Chase Online", and false for "Chase your dreams". */
function isOnlySubject(phrase: string, nameWords: string): boolean {
  if (!phrase.includes(nameWords)) return false;
  const otherWords = phrase.replace(nameWords, ' ').split(' ').filter(Boolean);
  return otherWords.every((word) => TITLE_FILLER_WORDS.has(word) || getKeywords().all.has(word));
}

/** The brands that a page title or heading names. A name that is also a common word must be all that it is about. */
export function findBrandsInText(text: string): Brand[] {
  const textWords = normalizeWords(text);
  const phrases = text.split(TITLE_SEPARATOR_PATTERN).map(normalizeWords);
  const matchedNames = getBrandNames().filter(
    ({ words, isAmbiguous }) =>
      textWords.includes(words) && (!isAmbiguous || phrases.some((phrase) => isOnlySubject(phrase, words))),
  );
  return [...new Set(matchedNames.map(({ brand }) => brand))];
}
