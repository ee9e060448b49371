import { isShortener } from '../data/shorteners';
import type { Finding } from '../model/finding';
import type { ParsedUrl } from '../url/ParsedUrl';
import { parseUrl } from '../url/parseUrl';

/** The link itself if it is a short link, or the short link that it wraps. */
export function findShortLink(url: ParsedUrl, findings: Finding[]): ParsedUrl | null {
  if (isShortener(url)) return url;
  for (const { evidence } of findings) {
    const destination = evidence?.destinationUrl ? parseUrl(evidence.destinationUrl) : null;
    if (destination && isShortener(destination)) return destination;
  }
  return null;
}

export const EXPANDED_LINK_RULE_ID = 'expanded-short-link';

/** Ties a stored destination to the link that the user sees in the message. */
export function createExpandedLinkFinding(shortLink: ParsedUrl): Finding {
  return {
    category: 'structure',
    ruleId: EXPANDED_LINK_RULE_ID,
    severity: 'info',
    title: 'Hidden behind a short link',
    detail: `The message showed ${shortLink.hostname}${shortLink.pathname}, which leads to this address.`,
    reason: 'This link is hidden behind a short link.',
  };
}
