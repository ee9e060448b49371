import { removeInvisibleCharacters } from './characters';
import type { ParsedUrl } from './ParsedUrl';
import { parseUrl } from './parseUrl';

/** `example.com:8080` starts with a host and a port, not a scheme. */
const SCHEME_PATTERN = /^(?:https?:|[a-z][a-z\d+-]*:(?!\d+(?:[/?#]|$))|[a-z][a-z\d+.-]*:\/\/)/i;
/** `a@example.com`, as opposed to the links `paypal.com@bad.test/login` and `example.com/@a`. */
const EMAIL_ADDRESS_PATTERN = /^[^/?#@]*@[^/?#]*$/;
/** A browser reads `3.14` and `2024` as IP addresses, but nobody types them as one. */
const SHORT_NUMBER_PATTERN = /^(?:\d+(?:\.\d+){1,2}\.?|\d+)$/;

export function hasScheme(text: string): boolean {
  return SCHEME_PATTERN.test(text);
}

function parseWithoutScheme(text: string): ParsedUrl | null {
  if (EMAIL_ADDRESS_PATTERN.test(text) || /^(?:\.|\/(?!\/)|\\)/.test(text)) return null;
  const url = parseUrl(`https://${text}`);
  if (!url) return null;
  if (url.isIp) return SHORT_NUMBER_PATTERN.test(text) ? null : url;
  return url.hostname.includes('.') || (url.hostname === 'localhost' && url.port !== '') ? url : null;
}

/** Parses a link as a person types it, adding https:// when it has no scheme. Null if it is not a web link. */
export function normalizeUrl(text: string): ParsedUrl | null {
  const visibleText = removeInvisibleCharacters(text).trim();
  const url = hasScheme(visibleText) ? parseUrl(visibleText) : parseWithoutScheme(visibleText);
  if (url) url.input = text.trim();
  return url;
}
