import { normalizeUrl } from '../../url/normalizeUrl';
import type { IndicatorResult } from './IndicatorResult';
import { CANONICAL_IPV4_SOURCE } from './parseIp';

const WEB_SCHEME_PATTERN = /^https?:\/\//i;
/** A host that ends in a top-level domain or is an IP address, an optional port, and no space after them. */
const SCHEMELESS_URL_PATTERN =
  /^(?:\/\/)?(?:[^\s/\\?#@:*+^$|()[\]{},;=]+\.[^\s/\\?#@:*+^$|()[\]{},;=.]+\.?|\[[\da-f:.]+\])(?::\d{1,5})?(?:[/?#]\S*)?$/i;
/** The URL Standard accepts these in a host, but DNS does not: such a host comes from a pattern or a table row. */
const UNRESOLVABLE_HOST_PATTERN = /[*+$(){},;="']/;

// A subset of the URLs that normalization leaves unchanged: no default port, dot segment, or character to escape.
// It has no brackets, asterisk or backslash either, so it is neither defanged nor a pattern.
const CANONICAL_HOST_SOURCE = `(?:(?:[a-z\\d_-]+\\.)+[a-z][a-z\\d-]*|${CANONICAL_IPV4_SOURCE})`;
const CANONICAL_PORT_SOURCE = '(?::(?!(?:80|443)(?!\\d))(?:[1-5]\\d{4}|[1-9]\\d{0,3}))?';
const CANONICAL_PATH_SOURCE = '(?:/(?!\\.|%2[eE])[\\w!$%&+,.:;=@~-]*)+(?:[?#][\\w!#$%&+,./:;=?@~-]+)?';
const CANONICAL_URL_PATTERN = new RegExp(
  `^https?://${CANONICAL_HOST_SOURCE}${CANONICAL_PORT_SOURCE}(?:${CANONICAL_PATH_SOURCE})?$`,
);

/** Null unless `text` is a canonical URL, but for an empty path. Such a URL needs no parser, which is slow. */
export function parseCanonicalUrl(text: string): IndicatorResult | null {
  if (!CANONICAL_URL_PATTERN.test(text)) return null;
  const hasPath = text.includes('/', 'https://'.length);
  return { indicator: { type: 'url', value: hasPath ? text : `${text}/` } };
}

export function hasWebScheme(text: string): boolean {
  return WEB_SCHEME_PATTERN.test(text);
}

/** `Bad.Test/a` gives `https://bad.test/a`. Null if `text` is no http or https URL. */
export function parseUrlValue(text: string): IndicatorResult | null {
  if (!hasWebScheme(text) && !SCHEMELESS_URL_PATTERN.test(text)) return null;
  const url = normalizeUrl(text);
  if (!url || UNRESOLVABLE_HOST_PATTERN.test(url.hostname)) return null;
  // Some phishing kits really end a long path in an asterisk.
  if (url.pathname.endsWith('/*') && (url.pathname === '/*' || !hasWebScheme(text))) {
    return { reason: 'A URL can’t hold a wildcard. Use the domain to cover a whole site, or a regex.' };
  }
  return { indicator: { type: 'url', value: url.href } };
}
