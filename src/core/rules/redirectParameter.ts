import { isPopularDomain } from '../data/popularDomains';
import { isUserContentHost } from '../data/sharedHosts';
import { getSite, isSameSite } from '../url/hosts';
import type { ParsedUrl } from '../url/ParsedUrl';
import type { EmbeddedScan, StaticRule } from './StaticRule';

/** An OAuth provider redirects only to an address that the client registered, so this is no open redirect. */
function isOAuthRequest({ search }: ParsedUrl): boolean {
  return /[?&]client_id=/.test(search) && /[?&]redirect_uri=/.test(search);
}

function isExpectedRedirect(url: ParsedUrl, { destination, isSafe }: EmbeddedScan): boolean {
  if (isSameSite(url, destination)) return true;
  const isListed = isPopularDomain(getSite(destination)) && !isUserContentHost(destination);
  return isSafe && (isListed || isOAuthRequest(url));
}

export const redirectParameterRule: StaticRule = {
  id: 'redirect-parameter',
  category: 'structure',
  severity: 'medium',
  evaluateUrl({ url, siteKind }, embeddedScans) {
    const unexpectedScan = embeddedScans.find((scan) => !isExpectedRedirect(url, scan));
    const finalUrl = (unexpectedScan ?? embeddedScans[0])?.finalUrl;
    if (!finalUrl || siteKind === 'wrapper') return undefined;
    if (!unexpectedScan) {
      return {
        severity: 'info',
        title: 'Continues to another page',
        detail: `The link carries an address on ${finalUrl.unicodeHostname} to go to next, as sign-in pages often do. That address was checked too.`,
        reason: 'This link continues to another page.',
        evidence: { destinationUrl: finalUrl.href },
      };
    }
    return {
      title: 'Can send you to another site',
      detail: `The link starts at ${url.unicodeHostname} but carries an address on ${finalUrl.unicodeHostname}. Scammers use this to hide behind a trusted name.`,
      reason: 'This link can send you on to a different site.',
      evidence: { destinationUrl: finalUrl.href },
    };
  },
};
