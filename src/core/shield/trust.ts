import { isSharedHost } from '../data/sharedHosts';
import { isShortener } from '../data/shorteners';
import type { Finding } from '../model/finding';
import { evaluateStaticRules } from '../rules/evaluateStaticRules';
import { isRedirectWrapper } from '../rules/wrappers';
import { assessFindings } from '../scoring/assessFindings';
import { isFlaggedVerdict } from '../scoring/displayedVerdict';
import type { ParsedUrl } from '../url/ParsedUrl';
import { parseUrl } from '../url/parseUrl';

/** Why trusting a link's host does not stop the alerts for that link. */
export type TrustObstacle = 'iocListed' | 'forwardingService' | 'sharedHost' | 'flaggedDestination';

export const TRUST_OBSTACLE_TEXTS: Record<TrustObstacle, string> = {
  iocListed: 'It matches one of your lists of known-bad sites, so it can’t be trusted.',
  forwardingService: 'Anyone can make a link at this address lead anywhere, so it can’t be trusted.',
  sharedHost: 'Anyone can publish a page at this address, so it can’t be trusted.',
  flaggedDestination: 'This link leads on to another risky site, so it can’t be trusted.',
};

function isFlagged(findings: Finding[]): boolean {
  return isFlaggedVerdict(assessFindings(findings).verdict);
}

/** Covers the URLs embedded in the link, and the hops that a follow-up recorded in `findings`. */
function hasFlaggedDestination(url: ParsedUrl, findings: Finding[]): boolean {
  const isForeign = (otherUrl: ParsedUrl | null): boolean =>
    otherUrl !== null && otherUrl.hostname !== url.hostname;
  const foreignFindings = findings.filter(
    ({ evidence }) => evidence?.url && isForeign(parseUrl(evidence.url)),
  );
  const foreignEmbeddedUrls = evaluateStaticRules(url).embeddedUrls.filter(isForeign);
  return (
    isFlagged(foreignFindings) ||
    foreignEmbeddedUrls.some((embeddedUrl) => isFlagged(evaluateStaticRules(embeddedUrl).findings))
  );
}

/** Checked when the user trusts a host, and again for every later link on that host. */
export function findTrustObstacle(url: ParsedUrl, findings: Finding[]): TrustObstacle | null {
  if (findings.some(({ category }) => category === 'ioc')) return 'iocListed';
  if (isShortener(url) || isRedirectWrapper(url)) return 'forwardingService';
  if (isSharedHost(url)) return 'sharedHost';
  return hasFlaggedDestination(url, findings) ? 'flaggedDestination' : null;
}
