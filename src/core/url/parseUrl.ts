import { parse as parseHostname } from 'tldts';
import { URL as WhatwgUrl } from 'whatwg-url-minimum';
import { convertHostToAscii, convertHostToUnicode } from './idna';
import type { ParsedUrl } from './ParsedUrl';

type UrlComponents = Pick<
  ParsedUrl,
  'href' | 'protocol' | 'userInfo' | 'hostname' | 'port' | 'pathname' | 'search' | 'hash'
>;

/** A URL with a domain, no user or port, and only characters that the URL Standard leaves unchanged. */
const CANONICAL_URL_PATTERN =
  /^(https?:)\/\/((?:[a-z\d_-]+\.)+[a-z][a-z\d-]*)(\/[\w!$%&'()*+,./:;=@~-]*)?(\?[\w!$%&()*+,./:;=?@[\]{|}~-]+)?(#[\w!#$%&'()*+,./:;=?@~-]+)?$/;
const DOT_SEGMENT_PATTERN = /\/(?:\.|%2e)/i;

/** Each captures the text before the host, then the host. Against a base URL, only two slashes start a host. */
const ABSOLUTE_HOST_PATTERN = /^([\0- ]*https?:[/\\]*(?:[^/\\?#]*@)?)([^/\\?#:]*)/i;
const RELATIVE_HOST_PATTERN = /^([\0- ]*(?:https?:)?[/\\]{2,}(?:[^/\\?#]*@)?)([^/\\?#:]*)/i;

const TRAILING_DOTS_PATTERN = /(?<=[^.])\.+$/;
const HOSTNAME_OPTIONS = { allowPrivateDomains: true, extractHostname: false };

/** Most links are canonical already. Without a JIT, one match is several times faster than the full parser. */
function splitCanonicalUrl(input: string): UrlComponents | null {
  const match = CANONICAL_URL_PATTERN.exec(input);
  if (!match) return null;
  const protocol = match[1] === 'http:' ? 'http:' : 'https:';
  const hostname = match[2] ?? '';
  const pathname = match[3] ?? '/';
  const search = match[4] ?? '';
  const hash = match[5] ?? '';
  if (DOT_SEGMENT_PATTERN.test(pathname)) return null;
  const href = match[3] ? input : `${protocol}//${hostname}/${search}${hash}`;
  return { href, protocol, userInfo: '', hostname, port: '', pathname, search, hash };
}

/** The parser's own IDNA is an approximation (it maps a final `Σ` to `ς`), so it is handed an ASCII host. */
function replaceInternationalHost(input: string, hostPattern: RegExp): string | null {
  const text = input.replace(/[\t\n\r]/g, '');
  const [, prefix = '', rawHost = ''] = hostPattern.exec(text) ?? [];
  if (!/[%\x80-\uffff]/.test(rawHost)) return text;
  const host = rawHost.replace(/(?<![\0- ])[\0- ]+$/, '');
  const asciiHost = convertHostToAscii(host);
  return asciiHost && prefix + asciiHost + text.slice(prefix.length + host.length);
}

function splitAnyUrl(input: string, baseUrl?: string): UrlComponents | null {
  const text = replaceInternationalHost(input, baseUrl ? RELATIVE_HOST_PATTERN : ABSOLUTE_HOST_PATTERN);
  const url = text === null ? null : WhatwgUrl.parse(text, baseUrl);
  if (!url) return null;
  const { href, protocol, username, password, port, pathname, search, hash } = url;
  if (protocol !== 'http:' && protocol !== 'https:') return null;
  const userInfo = password ? `${username}:${password}` : username;
  const hostname = url.hostname.replace(TRAILING_DOTS_PATTERN, '');
  return { href, protocol, userInfo, hostname, port, pathname, search, hash };
}

/** Parses an absolute URL, or one relative to `baseUrl`. Null if it is invalid or not http or https. */
export function parseUrl(input: string, baseUrl?: string): ParsedUrl | null {
  const components = splitCanonicalUrl(input) ?? splitAnyUrl(input, baseUrl);
  if (!components) return null;
  const { href, protocol, userInfo, hostname, port, pathname, search, hash } = components;
  const host = parseHostname(hostname, HOSTNAME_OPTIONS);
  return {
    input: input.trim(),
    href,
    protocol,
    userInfo,
    hostname,
    unicodeHostname: convertHostToUnicode(hostname),
    port,
    pathname,
    search,
    hash,
    isIp: host.isIp === true,
    registrableDomain: host.domain,
    publicSuffix: host.publicSuffix ?? '',
    isPrivateSuffix: host.isPrivate === true,
    subdomain: host.subdomain ?? '',
  };
}
