import { findBrandByHost } from '../../data/brands';
import { isPopularDomain } from '../../data/popularDomains';
import { isUserContentHost } from '../../data/sharedHosts';
import { getSite } from '../../url/hosts';
import type { ParsedUrl } from '../../url/ParsedUrl';

/** True for a well-known site's own pages, and false for what its users publish there. */
export function isEstablishedSite(url: ParsedUrl): boolean {
  return !isUserContentHost(url) && (findBrandByHost(url) !== undefined || isPopularDomain(getSite(url)));
}
