import type { Finding } from '../model/finding';
import { formatCount } from '../text/formatCount';
import type { ParsedUrl } from '../url/ParsedUrl';

/** Schemes that run code, read local data or install software. Any other scheme opens an app. */
const DANGEROUS_SCHEME_PATTERN =
  /^(javascript|vbscript|data|blob|file|content|itms-services|ms-msdt|search-ms)$/;

export function createRedirectLimitFinding(maxRedirects: number): Finding {
  return {
    category: 'redirect',
    ruleId: 'too-many-redirects',
    severity: 'high',
    title: 'Too many redirects',
    detail: `This link was still redirecting after ${formatCount(maxRedirects, 'redirect')}, so Pretap stopped. Long chains are used to hide where a link ends.`,
    reason: 'This link hides where it ends behind too many redirects.',
  };
}

export function createRedirectLoopFinding(url: ParsedUrl): Finding {
  return {
    category: 'redirect',
    ruleId: 'redirect-loop',
    severity: 'high',
    title: 'Redirects in a circle',
    detail:
      'This link keeps coming back to the same address and never reaches a page. It is broken, or hides from scanners.',
    reason: 'This link redirects in a circle.',
    evidence: { url: url.href },
  };
}

export function createPrivateNetworkFinding(url: ParsedUrl): Finding {
  return {
    category: 'redirect',
    ruleId: 'private-network-redirect',
    severity: 'high',
    title: 'Redirects into your own network',
    detail: `This link leads from the internet to ${url.hostname}, which is on your phone or your private network. That is a way to attack a router. Pretap didn’t follow it.`,
    reason: 'This link redirects into your private network.',
    evidence: { url: url.href },
  };
}

/** A click tracker in mid-chain often lacks https, so only an unencrypted final page scores. */
export function createDowngradeFinding(url: ParsedUrl, isFinalPage: boolean): Finding {
  return {
    category: 'redirect',
    ruleId: 'https-downgrade',
    severity: isFinalPage ? 'low' : 'info',
    title: 'Drops encryption',
    detail: `This link moves from https to unencrypted http at ${url.hostname}. Others on your network could read or change what it sends.`,
    reason: 'This link moves to an unencrypted connection.',
    evidence: { url: url.href },
  };
}

/** For a redirect whose `location` is not a valid http or https URL. */
export function createUnsupportedTargetFinding(location: string): Finding {
  // Browsers drop tabs and line breaks from a URL before they read its scheme.
  const scheme = /^([a-z][a-z0-9+.-]{0,39}):/.exec(location.replace(/[\t\n\r]/g, '').toLowerCase())?.[1];
  if (!scheme || scheme === 'http' || scheme === 'https') {
    return {
      category: 'redirect',
      ruleId: 'invalid-redirect',
      severity: 'low',
      title: 'Broken redirect',
      detail: 'This link redirects to something that isn’t a valid address, so Pretap couldn’t follow it.',
      reason: 'This link redirects to an invalid address.',
    };
  }
  if (DANGEROUS_SCHEME_PATTERN.test(scheme)) {
    return {
      category: 'redirect',
      ruleId: 'dangerous-scheme-redirect',
      severity: 'high',
      title: 'Redirects to code or a local file',
      detail: `This link redirects to a “${scheme}:” address, which can run code or reach into your phone. Pretap didn’t follow it.`,
      reason: 'This link tries to run code or reach into your phone.',
    };
  }
  return {
    category: 'redirect',
    ruleId: 'app-redirect',
    severity: 'low',
    title: 'Opens another app',
    detail: `This link hands over to an app through a “${scheme}:” address. Pretap didn’t follow it, so what the app shows wasn’t checked.`,
    reason: 'This link opens another app.',
  };
}

export function createCertificateFinding(url: ParsedUrl): Finding {
  return {
    category: 'page',
    ruleId: 'certificate-error',
    severity: 'high',
    title: 'Invalid security certificate',
    detail: `${url.hostname} couldn’t prove who it is. The site may be fake or neglected, or this network may be intercepting your traffic.`,
    reason: 'This site’s security certificate isn’t valid.',
    evidence: { url: url.href },
  };
}

export function createUnfollowedScriptRedirectFinding(origin: ParsedUrl): Finding {
  return {
    category: 'redirect',
    ruleId: 'script-redirect',
    severity: 'low',
    title: 'A script sends you to another site',
    detail: `A script on the page tries to send you on to ${origin.hostname}. Pretap checked that site’s name, but couldn’t see which page it leads to.`,
    reason: 'This page sends you on to another site.',
    evidence: { url: origin.href },
  };
}
