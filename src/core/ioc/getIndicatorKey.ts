import type { Indicator } from '../model/ioc';
import type { ParsedUrl } from '../url/ParsedUrl';

const UNRESERVED_CHARACTER_PATTERN = /[\w.~-]/;

/** RFC 3986 section 6.2.2: `%61` is `a`, and `%2f` is `%2F`. Otherwise an escape would evade an entry. */
function normalizePercentEncoding(text: string): string {
  if (!text.includes('%')) return text;
  return text.replace(/%[\da-f]{2}/gi, (escape) => {
    const character = String.fromCharCode(parseInt(escape.slice(1), 16));
    return UNRESERVED_CHARACTER_PATTERN.test(character) ? character : escape.toUpperCase();
  });
}

function getTextBefore(text: string, separator: string): string {
  const index = text.indexOf(separator);
  return index === -1 ? text : text.slice(0, index);
}

/** The host and port of a normalized URL, without the host's trailing dot. */
function getHrefHost(href: string): string {
  const authority = getTextBefore(href.slice(href.indexOf('//') + 2), '/');
  return authority.slice(authority.indexOf('@') + 1).replace(/(?<=[^.])\.+(?=:|$)/, '');
}

/** Slices `href`, which is normalized already: parsing each entry of a feed again would double the work. */
function getHrefKey(href: string, includeQuery: boolean): string {
  const resource = getTextBefore(href.slice(href.indexOf('/', 'https://'.length)), '#');
  const path = getTextBefore(resource, '?');
  const query = includeQuery && resource.length > path.length + 1 ? resource.slice(path.length) : '';
  return (
    getHrefHost(href) + normalizePercentEncoding((path.endsWith('/') ? path.slice(0, -1) : path) + query)
  );
}

/** `https://me@bad.test/a/?b=1#c` gives `bad.test/a?b=1`, or `bad.test/a` without `includeQuery`. */
export function getUrlKey(url: ParsedUrl, { includeQuery }: { includeQuery: boolean }): string {
  return getHrefKey(url.href, includeQuery);
}

/**
 * The identity of a canonical indicator among those of its type: the domain `bad.test` and the URL
 * `https://bad.test/` have the same key. Only a URL's key differs from its value.
 */
export function getIndicatorKey({ type, value }: Indicator): string {
  return type === 'url' ? getHrefKey(value, true) : value;
}
