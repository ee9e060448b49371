import { findBrandByDomain } from '../../data/brands';
import { getSite } from '../../url/hosts';
import { normalizeUrl } from '../../url/normalizeUrl';
import type { ParsedUrl } from '../../url/ParsedUrl';
import { decodeQueryComponent, parseQueryParameters } from '../../url/query';
import { decodeBase64Url } from './decodeBase64Url';
import { proofpointWrapper } from './proofpoint';
import type { RedirectWrapper } from './RedirectWrapper';

/** `addressPattern` is matched against the hostname followed by the path. */
function createParameterWrapper(
  name: string,
  addressPattern: RegExp,
  parameterNames: string[],
): RedirectWrapper {
  return {
    name,
    extractDestination(url) {
      if (url.search === '' || !addressPattern.test(url.hostname + url.pathname)) return undefined;
      return parseQueryParameters(url.search).find(
        ([parameterName, value]) => parameterNames.includes(parameterName) && value.includes('.'),
      )?.[1];
    },
  };
}

/** The first group of `addressPattern` is the percent-encoded destination. */
function createPathWrapper(name: string, addressPattern: RegExp): RedirectWrapper {
  return {
    name,
    extractDestination(url) {
      const encodedUrl = addressPattern.exec(url.hostname + url.pathname)?.[1];
      return encodedUrl && decodeQueryComponent(encodedUrl);
    },
  };
}

/** Google has a domain in most countries, so its patterns accept any suffix, and the owner is checked here. */
function restrictToGoogle(wrapper: RedirectWrapper): RedirectWrapper {
  return {
    name: wrapper.name,
    extractDestination(url) {
      const destination = wrapper.extractDestination(url);
      return destination && findBrandByDomain(getSite(url))?.name === 'Google' ? destination : undefined;
    },
  };
}

/** `my--site-example.translate.goog` shows `my-site.example`. */
const googleTranslateWrapper: RedirectWrapper = {
  name: 'Google Translate',
  extractDestination(url) {
    const encodedHost = /^([^.]+)\.translate\.goog$/.exec(url.hostname)?.[1];
    return (
      encodedHost && encodedHost.replace(/--?/g, (hyphens) => (hyphens === '-' ? '.' : '-')) + url.pathname
    );
  },
};

/** Bing writes the destination as `a1` followed by base64url. */
const bingWrapper: RedirectWrapper = {
  name: 'Bing',
  extractDestination(url) {
    if (url.registrableDomain !== 'bing.com' || url.pathname !== '/ck/a') return undefined;
    return decodeBase64Url(/[?&]u=a1([\w-]+)/.exec(url.search)?.[1] ?? '');
  },
};

const WRAPPERS: RedirectWrapper[] = [
  createParameterWrapper(
    'Microsoft Safe Links',
    /^[\w.-]+\.safelinks\.protection\.(?:outlook\.com|office365\.us)\//,
    ['url'],
  ),
  createParameterWrapper(
    'Microsoft Safe Links',
    /^statics\.teams\.cdn\.office\.net\/evergreen-assets\/safelinks\//,
    ['url'],
  ),
  proofpointWrapper,
  createParameterWrapper('Barracuda', /^linkprotect\.cudasvc\.com\/url$/, ['a']),
  createPathWrapper('Cisco Secure Email', /^secure-web\.cisco\.com\/[^/]+\/(http.+)/),
  restrictToGoogle(createParameterWrapper('Google', /^(?:\w+\.)?google\.[a-z.]+\/url$/, ['q', 'url'])),
  restrictToGoogle(createPathWrapper('Google', /^(?:www\.)?google\.[a-z.]+\/amp\/(?:s\/)?(.+)/)),
  createPathWrapper('Google’s AMP cache', /^(?:[\w-]+\.)?cdn\.ampproject\.org\/[cv]\/(?:s\/)?(.+)/),
  restrictToGoogle(createParameterWrapper('Google Translate', /^translate\.google\.[a-z.]+\//, ['u'])),
  googleTranslateWrapper,
  bingWrapper,
  createParameterWrapper('YouTube', /^(?:www\.|m\.)?youtube\.com\/redirect$/, ['q']),
  createParameterWrapper('Facebook', /^(?:\w+\.)?(?:facebook|messenger)\.com\/l\.php$/, ['u']),
  createParameterWrapper('Instagram', /^l\.(?:instagram\.com|threads\.(?:net|com))\//, ['u']),
  createParameterWrapper('LinkedIn', /^(?:www\.)?linkedin\.com\/(?:redir\/redirect|safety\/go)/, ['url']),
  createParameterWrapper('TikTok', /^(?:www\.)?tiktok\.com\/link\//, ['target']),
  createParameterWrapper('Reddit', /^out\.reddit\.com\//, ['url']),
  createParameterWrapper('Slack', /^slack-redir\.net\/link$/, ['url']),
  createParameterWrapper('Steam', /^steamcommunity\.com\/linkfilter\//, ['url', 'u']),
  createParameterWrapper('VK', /^(?:\w+\.)?vk\.(?:com|ru)\/away\.php$/, ['to']),
  createParameterWrapper('DuckDuckGo', /^duckduckgo\.com\/l\//, ['uddg']),
  createPathWrapper('Amazon’s mail service', /^[\w.-]+\.awstrack\.me\/L0\/([^/]+)/),
];

export interface UnwrappedLink {
  wrapperName: string;
  destination: ParsedUrl;
}

/** Removes one wrapper, without any request. */
export function unwrapRedirect(url: ParsedUrl): UnwrappedLink | undefined {
  for (const wrapper of WRAPPERS) {
    const destinationText = wrapper.extractDestination(url);
    const destination = destinationText && normalizeUrl(destinationText);
    if (destination) return { wrapperName: wrapper.name, destination };
  }
  return undefined;
}

export function isRedirectWrapper(url: ParsedUrl): boolean {
  return unwrapRedirect(url) !== undefined;
}
