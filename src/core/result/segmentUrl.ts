import { splitUrlForDisplay } from '../url/displayUrl';
import type { ParsedUrl } from '../url/ParsedUrl';

export interface UrlSegment {
  text: string;
  isDomain: boolean;
  isDeceptive: boolean;
}

const MAX_PREFIX_LENGTH = 32;
const MAX_REST_LENGTH = 40;

/** A deceptive text at the very start stays, as in `paypal.com…review.`, because that is where people look. */
function shortenStart(text: string, deceptiveTexts: string[]): string {
  if (text.length <= MAX_PREFIX_LENGTH) return text;
  const start =
    deceptiveTexts.find(
      (deceptiveText) => text.startsWith(deceptiveText) && deceptiveText.length < MAX_PREFIX_LENGTH,
    ) ?? '';
  return `${start}…${text.slice(start.length - MAX_PREFIX_LENGTH)}`;
}

function shortenEnd(text: string): string {
  return text.length > MAX_REST_LENGTH ? `${text.slice(0, MAX_REST_LENGTH)}…` : text;
}

/** True if `segmentUrl` leaves part of the link out unless `isExpanded` is set. */
export function isLongUrl(url: ParsedUrl): boolean {
  const { userInfo, subdomain, rest } = splitUrlForDisplay(url);
  return userInfo.length + subdomain.length > MAX_PREFIX_LENGTH || rest.length > MAX_REST_LENGTH;
}

/** Splits a link where its emphasis changes. Shortening never touches the registrable domain. */
export function segmentUrl(url: ParsedUrl, deceptiveTexts: string[], isExpanded: boolean): UrlSegment[] {
  const { scheme, userInfo, subdomain, domain, rest } = splitUrlForDisplay(url);
  const prefix =
    scheme + (isExpanded ? userInfo + subdomain : shortenStart(userInfo + subdomain, deceptiveTexts));
  const text = prefix + domain + (isExpanded ? rest : shortenEnd(rest));

  const domainRange = [prefix.length, prefix.length + domain.length] as const;
  const deceptiveRanges = deceptiveTexts
    .map((deceptiveText) => [text.indexOf(deceptiveText, scheme.length), deceptiveText.length] as const)
    .filter(([start]) => start >= 0)
    .map(([start, length]) => [start, start + length] as const);

  const boundaries = [...new Set([0, text.length, ...domainRange, ...deceptiveRanges.flat()])].sort(
    (first, second) => first - second,
  );
  return boundaries.slice(0, -1).map((start, index) => ({
    text: text.slice(start, boundaries[index + 1]),
    isDomain: start >= domainRange[0] && start < domainRange[1],
    isDeceptive: deceptiveRanges.some((range) => start >= range[0] && start < range[1]),
  }));
}
