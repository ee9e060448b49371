import { findBrandByHost } from '../../data/brands';
import { isPopularDomain } from '../../data/popularDomains';
import { removeWwwLabel, truncateHostname } from '../../data/hostnames';
import { findHosting, type Hosting } from '../../data/sharedHosts';
import { isShortener } from '../../data/shorteners';
import { getTopLevelDomain, hasRestrictedSuffix, isAbusedTopLevelDomain } from '../../data/topLevelDomains';
import { getSite } from '../../url/hosts';
import type { ParsedUrl } from '../../url/ParsedUrl';
import { findEmbeddedLinks, type EmbeddedLink } from '../wrappers/findEmbeddedLinks';
import { findBrandMention, type BrandMention } from './findBrandMention';
import { findEmbeddedDomain, type EmbeddedDomain } from './findEmbeddedDomain';
import { findLookalike, listSimilarNames, type Lookalike } from './findLookalike';
import type { SimilarName } from './protectedNames';
import { tokenizeName } from './tokenizeName';

/**
 * `official`: a protected brand's own site, or one under a restricted suffix such as `gov`.
 * `popular`: another listed site. Its subdomains may be named by its customers.
 */
export type SiteKind = 'ip' | 'official' | 'popular' | 'shortener' | 'wrapper' | Hosting['kind'] | 'unlisted';

export interface HostLabel {
  /** As displayed, in Unicode. */
  text: string;
  tokens: string[];
  brandMention: BrandMention | undefined;
  similarNames: SimilarName[];
  /** False for the label that names the site: `example` in `login.example.com`. */
  isSubdomain: boolean;
}

/** What several rules and the classifier need to know about a URL, computed once. */
export interface AnalyzedUrl {
  url: ParsedUrl;
  siteKind: SiteKind;
  /** The public suffix, or the hosting provider's domain. */
  suffix: string;
  hasAbusedTopLevelDomain: boolean;
  /** The labels that an attacker could have chosen, from left to right, without a leading `www`. */
  labels: HostLabel[];
  /** The label that names the site, unless the site is listed. */
  siteLabel: HostLabel | undefined;
  lookalike: Lookalike | undefined;
  embeddedDomain: EmbeddedDomain | undefined;
  embeddedLinks: EmbeddedLink[];
}

function getSiteKind(url: ParsedUrl, hosting: Hosting | undefined, embeddedLinks: EmbeddedLink[]): SiteKind {
  if (url.isIp) return 'ip';
  if (embeddedLinks[0]?.wrapperName) return 'wrapper';
  if (isShortener(url)) return 'shortener';
  if (hosting) return hosting.kind;
  if (hasRestrictedSuffix(url.hostname) || findBrandByHost(url)) return 'official';
  return isPopularDomain(getSite(url)) ? 'popular' : 'unlisted';
}

function listLabels(url: ParsedUrl, siteKind: SiteKind, suffix: string): HostLabel[] {
  if (siteKind !== 'unlisted' && siteKind !== 'customerSite' && siteKind !== 'popular') return [];
  const texts = removeWwwLabel(truncateHostname(url.unicodeHostname))
    .split('.')
    .slice(0, -suffix.split('.').length);
  return (siteKind === 'popular' ? texts.slice(0, -1) : texts).map((text, index) => {
    const tokens = tokenizeName(text);
    return {
      text,
      tokens,
      brandMention: findBrandMention(text, tokens),
      similarNames: listSimilarNames(text, tokens),
      isSubdomain: index < texts.length - 1,
    };
  });
}

export function analyzeUrl(url: ParsedUrl): AnalyzedUrl {
  const hosting = findHosting(url);
  const embeddedLinks = findEmbeddedLinks(url);
  const siteKind = getSiteKind(url, hosting, embeddedLinks);
  const suffix = hosting?.providerDomain ?? url.publicSuffix;
  const labels = listLabels(url, siteKind, suffix);
  return {
    url,
    siteKind,
    suffix,
    hasAbusedTopLevelDomain:
      siteKind === 'unlisted' && isAbusedTopLevelDomain(getTopLevelDomain(url.hostname)),
    labels,
    siteLabel: labels.find((label) => !label.isSubdomain),
    lookalike: findLookalike(labels, suffix),
    embeddedDomain: findEmbeddedDomain(labels),
    embeddedLinks,
  };
}
