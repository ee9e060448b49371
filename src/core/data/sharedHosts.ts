import type { ParsedUrl } from '../url/ParsedUrl';

const SHARED_HOSTNAMES = [
  'sites.google.com',
  'docs.google.com',
  'drive.google.com',
  'storage.googleapis.com',
  'ipfs.io',
];

/** True if this exact hostname serves many unrelated people's pages, or is a hosting provider's suffix. */
export function isSharedHost(url: ParsedUrl): boolean {
  return SHARED_HOSTNAMES.includes(url.hostname) || (url.isPrivateSuffix && url.registrableDomain === null);
}

/** True for a shared host, and for one customer's subdomain of a hosting provider. */
export function isUserContentHost(url: ParsedUrl): boolean {
  return url.isPrivateSuffix || isSharedHost(url);
}
