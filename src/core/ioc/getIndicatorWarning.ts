import { getBrands } from '../data/brands';
import { removeWwwLabel } from '../data/hostnames';
import { isPopularDomain } from '../data/popularDomains';
import { isSharedHost, isUserContentHost } from '../data/sharedHosts';
import { isShortener } from '../data/shorteners';
import type { Indicator } from '../model/ioc';
import { isPrivateAddress } from '../url/hosts';
import { compileIndicatorRegex } from './compileIndicatorRegex';
import { getIndicatorKey } from './getIndicatorKey';
import { getHomePageUrl } from './values/getHomePageUrl';

/** A range with a shorter prefix is larger than a whole provider's network. */
const MIN_PREFIX_LENGTHS = { ipv4: 9, ipv6: 20 };
const FRAGMENT_ROUTE_PATTERN = /#[!/]/;
/** A report lists a kit's path as `/login/`, which is also how a regex is written. */
const ORDINARY_URLS = [
  'account/login',
  'admin/signin.php',
  'downloads/index.html',
  'search?q=news',
  'wp-content/uploads/image.png',
].map((path) => `https://example.com/${path}`);

function getDomainWarning(domain: string): string | null {
  const url = getHomePageUrl(domain);
  if (isShortener(url)) return `This would flag every short link from ${domain}.`;
  if (isSharedHost(url)) return `This would flag every page that anyone hosts on ${domain}.`;
  const { registrableDomain, subdomain } = url;
  if (registrableDomain === null || !isPopularDomain(registrableDomain)) return null;
  if (subdomain === '' || subdomain === 'www') return `This would flag all of ${domain}, a popular site.`;
  return isUserContentHost(url) ? null : `This would flag part of ${registrableDomain}, a popular site.`;
}

/** A URL entry covers one page but ignores its fragment, so a home page or a `#/route` is reason to ask. */
function getUrlWarning(indicator: Indicator): string | null {
  const key = getIndicatorKey(indicator);
  const isHomePage = !key.includes('/') && !key.includes('?');
  if (!isHomePage && !FRAGMENT_ROUTE_PATTERN.test(indicator.value)) return null;
  const domain = removeWwwLabel(key.replace(/[/?].*/, ''));
  if (getDomainWarning(domain) === null) return null;
  return isHomePage
    ? `This would flag the home page of ${domain}, a popular site.`
    : `This would flag other pages of ${domain} too, because the part after “#” is ignored.`;
}

function getIpWarning(value: string): string | null {
  const slashIndex = value.indexOf('/');
  if (slashIndex === -1) return null;
  const minPrefixLength = MIN_PREFIX_LENGTHS[value.includes(':') ? 'ipv6' : 'ipv4'];
  if (Number(value.slice(slashIndex + 1)) < minPrefixLength)
    return 'This range covers millions of addresses.';
  return isPrivateAddress(value.slice(0, slashIndex))
    ? 'This range is private, so it can cover your router and other local devices.'
    : null;
}

function getRegexWarning(pattern: string): string | null {
  const regex = compileIndicatorRegex(pattern);
  if (regex.test('')) return 'This regex would flag every link.';
  const brand = getBrands().find(
    ({ domain }) => regex.test(`https://${domain}/`) || regex.test(`https://www.${domain}/`),
  );
  if (brand) return `This regex would flag ${brand.domain}, a popular site.`;
  const ordinaryUrl = ORDINARY_URLS.find((url) => regex.test(url));
  return ordinaryUrl ? `This regex would flag ordinary links, such as ${ordinaryUrl}.` : null;
}

/** Why a valid indicator would flag ordinary links too, in the user's words. Null if there is no sign that it would. */
export function getIndicatorWarning(indicator: Indicator): string | null {
  switch (indicator.type) {
    case 'domain':
      return getDomainWarning(indicator.value);
    case 'url':
      return getUrlWarning(indicator);
    case 'ip':
      return getIpWarning(indicator.value);
    case 'regex':
      return getRegexWarning(indicator.value);
  }
}
