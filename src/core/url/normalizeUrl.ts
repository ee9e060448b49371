import type { ParsedUrl } from './ParsedUrl';
import { parseUrl } from './parseUrl';

const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:(?!\d+(?:[/?#]|$))/i;

/** Parses a link as a person types it, adding https:// when it has no scheme. Null if it is not a web link. */
export function normalizeUrl(text: string): ParsedUrl | null {
  const input = text.trim();
  if (SCHEME_PATTERN.test(input)) return parseUrl(input);
  const url = parseUrl(`https://${input}`);
  return url && (url.isIp || url.hostname.includes('.')) ? { ...url, input } : null;
}
