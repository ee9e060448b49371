import { parse as parseHostname } from 'tldts';
import { convertHostToUnicode } from '../../url/idna';
import type { ParsedUrl } from '../../url/ParsedUrl';

const HOSTNAME_OPTIONS = {
  allowPrivateDomains: true,
  extractHostname: false,
  detectIp: false,
  mixedInputs: false,
  validateHostname: false,
};

let lastUrl: ParsedUrl | undefined;

/**
 * The same as `parseUrl('https://' + domain + '/')` for a canonical `domain`, without validating it again.
 * The suffix lookup is the costliest step of reading a list of domains, and an entry needs it twice in a row,
 * for validation and for its warning, so the last result is kept.
 */
export function getHomePageUrl(domain: string): ParsedUrl {
  if (lastUrl?.hostname === domain) return lastUrl;
  const host = parseHostname(domain, HOSTNAME_OPTIONS);
  const href = `https://${domain}/`;
  lastUrl = {
    input: href,
    href,
    protocol: 'https:',
    userInfo: '',
    hostname: domain,
    unicodeHostname: convertHostToUnicode(domain),
    port: '',
    pathname: '/',
    search: '',
    hash: '',
    isIp: false,
    registrableDomain: host.domain,
    publicSuffix: host.publicSuffix ?? '',
    isPrivateSuffix: host.isPrivate === true,
    subdomain: host.subdomain ?? '',
  };
  return lastUrl;
}
