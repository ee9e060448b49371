import type { ParsedUrl } from '../url/ParsedUrl';
import { parseUrl } from '../url/parseUrl';
import { decodeQueryComponent, parseQueryParameters } from '../url/query';
import { removeTrackingParameters } from '../url/removeTrackingParameters';

const UNCONDITIONAL_ACTION_PATTERN = /unsub|opt[-_]?out|confirm|abmelden|desabonn|desinscri/i;
/** These act only together with something that identifies the recipient. A bare `/verify` is just a page. */
const ACCOUNT_ACTION_PATTERN =
  /(?<![a-z])(verif|activat|validat|reset|recover|magic|approv|accept|decline|invit|cancel|rsvp)/i;
const TOKEN_NAME_PATTERN =
  /token|secret|nonce|ticket|signature|(^|[-_])(oob)?(code|otp|key|auth|sig|hash|jwt)$/i;
const EMAIL_ADDRESS_PATTERN = /[\w.+-]@[\w-]+\.[a-z]/i;
const MIN_OPAQUE_LENGTH = 20;

/**
 * True if requesting `url` could spend a one-time token, perform an action such as unsubscribing, or tell
 * the sender who opened it. A false positive only makes a follow-up less informative.
 */
export function isSingleUseUrl(url: ParsedUrl): boolean {
  const { pathname, search } = parseUrl(removeTrackingParameters(url)) ?? url;
  const parameters = parseQueryParameters(search);
  const text = decodeQueryComponent(pathname + search);
  if (UNCONDITIONAL_ACTION_PATTERN.test(text) || EMAIL_ADDRESS_PATTERN.test(text)) return true;
  if (parameters.some(([name, value]) => value !== '' && TOKEN_NAME_PATTERN.test(name))) return true;

  const actionIndex = text.search(ACCOUNT_ACTION_PATTERN);
  if (actionIndex !== -1 && (search !== '' || /\/[\w-]{6,}\/?$|\d/.test(text.slice(actionIndex))))
    return true;
  return text.split(/[^\w-]/).some(isOpaqueToken);
}

/** `9f86d081884c7d659a2feaa0` and UUIDs are opaque; the slug `best-phones-of-2026` is not. */
function isOpaqueToken(text: string): boolean {
  if (text.length < MIN_OPAQUE_LENGTH) return false;
  if (/^[\da-f-]+$/i.test(text)) return true;
  const wordPattern = /^([a-z]?[A-Z]?[a-z]{0,18}|[A-Z]{1,6}|\d{1,10}|[a-z]{1,8}\d{1,4}|\d{1,4}[a-z]{1,3})$/;
  return !text.split(/[-_]/).every((part) => wordPattern.test(part));
}
