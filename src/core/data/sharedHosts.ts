import { getSite, listParentDomains } from '../url/hosts';
import type { ParsedUrl } from '../url/ParsedUrl';
import { createLazyValue } from './createLazyValue';
import { removeWwwLabel, truncateHostname } from './hostnames';
import { hasRestrictedSuffix } from './topLevelDomains';

export interface Hosting {
  /**
   * `customerSite`: one customer's subdomain, such as `shop.pages.dev`.
   * `pageHost`: serves anyone's own pages by path, such as `sites.google.com`.
   * `documentHost`: shows anyone's files or posts inside the provider's pages, such as `docs.google.com`.
   */
  kind: 'customerSite' | 'pageHost' | 'documentHost';
  /** The part of the hostname that belongs to the provider. */
  providerDomain: string;
}

type ListName = 'hostingDomains' | 'pageHosts' | 'documentHosts' | 'fileHostDomains' | 'firstPartySuffixes';

const getHostLists = createLazyValue((): Record<ListName, Set<string>> => {
  const lists: Record<ListName, string[]> = require('../../../assets/data/sharedHosts.json');
  return {
    hostingDomains: new Set(lists.hostingDomains),
    pageHosts: new Set(lists.pageHosts),
    documentHosts: new Set(lists.documentHosts),
    fileHostDomains: new Set(lists.fileHostDomains),
    firstPartySuffixes: new Set(lists.firstPartySuffixes),
  };
});

/** Looks at the exact hostname and its public suffix only. */
function findExactHosting(url: ParsedUrl): Hosting | undefined {
  const { hostingDomains, pageHosts, documentHosts, firstPartySuffixes } = getHostLists();
  if (firstPartySuffixes.has(url.publicSuffix)) return undefined;
  const hostname = removeWwwLabel(url.hostname);
  if (pageHosts.has(hostname)) return { kind: 'pageHost', providerDomain: hostname };
  if (documentHosts.has(hostname) || hostingDomains.has(hostname)) {
    return { kind: 'documentHost', providerDomain: hostname };
  }
  if (!url.isPrivateSuffix || hasRestrictedSuffix(hostname)) return undefined;
  return {
    kind: hostname === url.publicSuffix ? 'pageHost' : 'customerSite',
    providerDomain: url.publicSuffix,
  };
}

/**
 * `hostingDomains` adds the providers that the private section of the Public Suffix List lacks.
 * `firstPartySuffixes` removes the entries of that section that hold only their owner's sites.
 */
export function findHosting(url: ParsedUrl): Hosting | undefined {
  const { hostingDomains, firstPartySuffixes } = getHostLists();
  const exactHosting = findExactHosting(url);
  if (exactHosting || firstPartySuffixes.has(url.publicSuffix)) return exactHosting;
  const parentDomains = listParentDomains(removeWwwLabel(truncateHostname(url.hostname)));
  const providerDomain = parentDomains.find((domain) => hostingDomains.has(domain));
  return providerDomain ? { kind: 'customerSite', providerDomain } : undefined;
}

/** True if this exact hostname serves many unrelated people's pages, or is a hosting provider's suffix. */
export function isSharedHost(url: ParsedUrl): boolean {
  const hosting = findExactHosting(url);
  return hosting !== undefined && hosting.kind !== 'customerSite';
}

/** True for a shared host, and for one customer's subdomain of a hosting provider. */
export function isUserContentHost(url: ParsedUrl): boolean {
  return findHosting(url) !== undefined;
}

/** True for a listed site that also serves its users' uploads, such as `github.com`. */
export function isFileHost(url: ParsedUrl): boolean {
  return getHostLists().fileHostDomains.has(getSite(url));
}
