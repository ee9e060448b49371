import { parse as parseHostname } from 'tldts';
import { toASCII, toUnicode } from 'tr46';
import { URL as WhatwgUrl } from 'whatwg-url-minimum';
import type { ParsedUrl } from './ParsedUrl';

/** Parses an absolute URL, or one relative to `baseUrl`. Null if it is invalid or not http or https. */
export function parseUrl(input: string, baseUrl?: string): ParsedUrl | null {
  const url = WhatwgUrl.parse(input, baseUrl);
  if (!url || (url.protocol !== 'http:' && url.protocol !== 'https:')) return null;
  if (/[^\0-\x7f]/.test(url.hostname)) {
    const asciiHostname = toASCII(url.hostname, { checkBidi: true, checkJoiners: true });
    if (!asciiHostname) return null;
    url.hostname = asciiHostname;
  }
  const hostname = url.hostname.replace(/\.$/, '');
  const parts = parseHostname(hostname, { allowPrivateDomains: true, extractHostname: false });
  return {
    input: input.trim(),
    href: url.href,
    protocol: url.protocol,
    userInfo: url.password ? `${url.username}:${url.password}` : url.username,
    hostname,
    unicodeHostname: hostname.includes('xn--') ? toUnicode(hostname).domain : hostname,
    port: url.port,
    pathname: url.pathname,
    search: url.search,
    hash: url.hash,
    isIp: parts.isIp === true,
    registrableDomain: parts.domain,
    publicSuffix: parts.publicSuffix ?? '',
    isPrivateSuffix: parts.isPrivate === true,
    subdomain: parts.subdomain ?? '',
  };
}
