import { readFileSync } from 'node:fs';
import icons from 'simple-icons/icons.json';
import { parse as parseHostname } from 'tldts';
import topSites from 'top-sites';
import { findBrandByDomain, getFirstLabel } from '../../src/core/data/brands';
import type { TopDomains } from '../../src/core/data/popularDomains';
import { listEnglishWords } from './listEnglishWords';

/** url-unshort lists these for their redirect pages, or under a name that a real site now uses. */
const NOT_SHORTENERS = ['google.com', 'tumblr.com', 'vk.com', 'vkontakte.ru'];
/** Reserved for documentation, so it must be judged like any unlisted site. */
const EXAMPLE_DOMAIN = 'example.com';

function sortUnique(values: string[]): string[] {
  return [...new Set(values)].sort();
}

/** Null for a host under a hosting provider's suffix, and for text that is no domain. */
function findSiteDomain(urlOrHostname: string): string | null {
  const { domain, isIcann } = parseHostname(urlOrHostname, { allowPrivateDomains: true });
  return isIcann ? domain : null;
}

export function buildTopDomains(): TopDomains {
  const domains = sortUnique(topSites.flatMap((site) => findSiteDomain(site.rootDomain) ?? [])).filter(
    (domain) => domain !== EXAMPLE_DOMAIN,
  );
  const words = new Set(listEnglishWords());
  return {
    distinctive: domains.filter((domain) => !words.has(getFirstLabel(domain))),
    ambiguous: domains.filter((domain) => words.has(getFirstLabel(domain))),
  };
}

/** An icon's source is the product's own site only if the domain has the product's name. Other lists' domains are left out. */
export function buildProductDomains(): string[] {
  const domains = icons.flatMap(({ slug, source }) => {
    const domain = findSiteDomain(source);
    const names = [domain?.split('.')[0]?.replace(/-/g, ''), domain?.replace(/\./g, 'dot')];
    return domain && names.includes(slug) ? [domain] : [];
  });
  const topDomains = new Set(Object.values(buildTopDomains()).flat());
  return sortUnique(domains).filter((domain) => !topDomains.has(domain) && !findBrandByDomain(domain));
}

export function buildShorteners(): string[] {
  const yamlText = readFileSync(require.resolve('url-unshort/domains.yml'), 'utf8');
  const listText = yamlText.replace(/#.*|'.*'/g, '');
  const domains = listText.match(/[a-z0-9-]+(?:\.[a-z0-9-]+)+/g) ?? [];
  return sortUnique(domains).filter((domain) => !NOT_SHORTENERS.includes(domain));
}
