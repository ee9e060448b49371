import type { ParsedUrl } from '../../core/url/ParsedUrl';
import { parseUrl } from '../../core/url/parseUrl';
import type { HttpResponse } from './HttpResponse';

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
/** Servers refuse longer URLs, and the cost of judging one grows with its length. */
const MAX_LOCATION_LENGTH = 20_000;

export interface RedirectTarget {
  /** The absolute target, or the text as it was sent if `url` is null. */
  location: string;
  /** Null if the target is invalid or not http or https. Such a redirect must not be followed. */
  url: ParsedUrl | null;
}

/** Null if `response` is not a redirect. `requestUrl` is the base of a relative Location. */
export function getRedirectTarget(
  response: Pick<HttpResponse, 'status' | 'headers'>,
  requestUrl: ParsedUrl,
): RedirectTarget | null {
  const location = response.headers.get('location');
  if (!location || !REDIRECT_STATUSES.includes(response.status)) return null;
  return resolveRedirectTarget(location, requestUrl.href);
}

export function resolveRedirectTarget(location: string, baseUrl: string): RedirectTarget {
  const url = parseUrl(location.slice(0, MAX_LOCATION_LENGTH), baseUrl);
  return { location: url?.href ?? location.trim(), url };
}
