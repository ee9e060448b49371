import { normalizeUrl } from '../../url/normalizeUrl';
import type { IndicatorResult } from './IndicatorResult';

const WEB_SCHEME_PATTERN = /^https?:\/\//i;
/** A host that ends in a top-level domain or is an IP address, an optional port, and no space after them. */
const SCHEMELESS_URL_PATTERN =
  /^(?:\/\/)?(?:[^\s/\\?#@:*+^$|()[\]{},;=]+\.[^\s/\\?#@:*+^$|()[\]{},;=.]+\.?|\[[\da-f:.]+\])(?::\d{1,5})?(?:[/?#]\S*)?$/i;
/** The URL Standard accepts these in a host, but DNS does not: such a host comes from a pattern or a table row. */
const UNRESOLVABLE_HOST_PATTERN = /[*+$(){},;="']/;

export function hasWebScheme(text: string): boolean {
  return WEB_SCHEME_PATTERN.test(text);
}

/** `Bad.Test/a` gives `https://bad.test/a`. Null if `text` is no http or https URL. */
export function parseUrlValue(text: string): IndicatorResult | null {
  if (!hasWebScheme(text) && !SCHEMELESS_URL_PATTERN.test(text)) return null;
  const url = normalizeUrl(text);
  if (!url || UNRESOLVABLE_HOST_PATTERN.test(url.hostname)) return null;
  if (url.href.endsWith('/*')) {
    return { reason: 'A URL can’t hold a wildcard. Use the domain to cover a whole site, or a regex.' };
  }
  return { indicator: { type: 'url', value: url.href } };
}
