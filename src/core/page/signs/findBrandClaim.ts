import { findBrandByHost, type Brand } from '../../data/brands';
import { isUserContentHost } from '../../data/sharedHosts';
import { getSite } from '../../url/hosts';
import type { ParsedUrl } from '../../url/ParsedUrl';
import type { PageObservations } from '../PageObservations';
import { analyzePhrase, type Phrase } from './analyzePhrase';

const TITLE_SEPARATOR_PATTERN = /\s[-–—]\s|[|·•:]/;
const DIRECT_REQUEST_PATTERN = /\b(?:(?:log|sign) ?(?:in|on) ?to|(?:verify|confirm|unlock) your)\b/i;
const EDITORIAL_PATTERN = /\b(?:how|why|what|guide|review|scam|outage|down)\b/i;
/** Companies run these on their own domains, under the product's name. */
const SELF_HOSTED_PRODUCT_PATTERN =
  /\b(?:gitlab|wordpress|roundcube|zimbra|cpanel|webmail|nextcloud)\b|^outlook(?: web app)?$/i;

/** A checkout shows these brands' logos without claiming to be them. */
const PAYMENT_METHOD_PATTERN =
  /^(?:Visa|Mastercard|American Express|Discover|JCB|PayPal|Stripe|Square|Klarna|Apple|Google)$/;
/** These brands serve their customers' favicons, and fonts and widgets for any site. */
const ASSET_PROVIDER_PATTERN =
  /^(?:Adobe|Alibaba|Amazon|Discord|Dropbox|Facebook|GitHub|GoDaddy|Google|IONOS|Klarna|Okta|OVHcloud|Shopify|Square|Stripe|Yahoo|Yandex|Zoho)$/;

export interface PageIdentity extends Pick<PageObservations, 'title' | 'identityTexts'> {
  /** The page's favicons and stylesheets. */
  assetUrls: ParsedUrl[];
}

export interface BrandClaim {
  brand: Brand;
  /** `explicit`: the page says nothing but that it is the brand's. `partial`: it may only be about the brand. */
  strength: 'explicit' | 'partial';
  /** True if the claim comes with words such as "sign in" or "verify". */
  hasAction: boolean;
}

/** The brand that a page presents itself as. Merely naming one, as a news story or a pay button does, is no claim. */
export function findBrandClaim(page: PageIdentity, url: ParsedUrl, asksForCard: boolean): BrandClaim | null {
  // As a title, unlike on a button, "Sign in with your Apple ID" describes the whole page.
  const titlePhrase = analyzePhrase(page.title.replace(/\bwith your\b/i, 'your'));
  const { brand, hasAction, otherWordCount } = titlePhrase;
  const namesItself = namesOwnSite(page, url);
  if (brand && otherWordCount === 0) {
    const isSelfHosted = SELF_HOSTED_PRODUCT_PATTERN.test(page.title) && !url.isIp && !isUserContentHost(url);
    const isCategoryPage = namesItself && !hasAction && !asksForCard;
    return { brand, hasAction, strength: isSelfHosted || isCategoryPage ? 'partial' : 'explicit' };
  }
  const isOwnClaim = (claim: BrandClaim | null): claim is BrandClaim =>
    claim !== null && !(asksForCard && PAYMENT_METHOD_PATTERN.test(claim.brand.name));
  const headingClaim = findHeadingClaim(page.identityTexts, titlePhrase, namesItself);
  if (isOwnClaim(headingClaim)) return headingClaim;
  if (namesItself) return null;
  const claim = findTitleOrAssetClaim(page, titlePhrase, asksForCard);
  return isOwnClaim(claim) ? claim : null;
}

/** A title with a slogan, or a file from a brand's own site, is a partial claim until something confirms it. */
function findTitleOrAssetClaim(
  page: PageIdentity,
  titlePhrase: Phrase,
  asksForCard: boolean,
): BrandClaim | null {
  const assetBrand = page.assetUrls
    .map(findBrandByHost)
    .find((brand) => brand && !ASSET_PROVIDER_PATTERN.test(brand.name));
  const titlePart = findBrandTitlePart(page.title);
  const brand = titlePart?.brand ?? assetBrand;
  if (!brand) return null;
  const [logoText = '', headingText = ''] = page.identityTexts;
  const heading = analyzePhrase(headingText);
  const hasSignInLayout =
    analyzePhrase(logoText).brand === brand && heading.hasAction && heading.otherWordCount === 0;
  const isConfirmed = titlePart
    ? asksForCard || assetBrand === brand || hasSignInLayout
    : titlePhrase.otherWordCount === 0;
  return {
    brand,
    hasAction: titlePhrase.hasAction || hasSignInLayout,
    strength: isConfirmed ? 'explicit' : 'partial',
  };
}

function findHeadingClaim(texts: string[], titlePhrase: Phrase, namesItself: boolean): BrandClaim | null {
  const phrases = texts.map(analyzePhrase);
  const brandCount = new Set(phrases.map((phrase) => phrase.brand).filter(Boolean)).size;
  const isAnonymous = titlePhrase.otherWordCount === 0 && !namesItself;
  const phrase = phrases.find(({ brand, hasAction, otherWordCount }, index) => {
    if (!brand || otherWordCount > 0) return false;
    const isDirectRequest = DIRECT_REQUEST_PATTERN.test(texts[index] ?? '');
    // Below the first heading or logo, a brand's name is usually a payment or sign-in option.
    if (index > 0) return isAnonymous && isDirectRequest;
    return isDirectRequest || (hasAction ? !namesItself : isAnonymous && brandCount === 1);
  });
  if (!phrase?.brand) return null;
  return { brand: phrase.brand, hasAction: phrase.hasAction || titlePhrase.hasAction, strength: 'explicit' };
}

/** The part of a title that is a brand's name, as in "Netflix - Watch TV Shows Online". */
function findBrandTitlePart(title: string): Phrase | undefined {
  if (EDITORIAL_PATTERN.test(title)) return undefined;
  return title
    .split(TITLE_SEPARATOR_PATTERN)
    .map(analyzePhrase)
    .find(({ brand, hasAction, otherWordCount }) => brand && otherWordCount <= (hasAction ? 1 : 0));
}

/** True if the page shows its site's own name, as "Bob's Sports" on bobs-sports.example does. */
function namesOwnSite({ title, identityTexts }: PageIdentity, url: ParsedUrl): boolean {
  const siteLabel = getSite(url).split('.')[0] ?? '';
  const sitePhrase = analyzePhrase(siteLabel);
  // A name such as secure-login or paypal-help is part of the disguise.
  if (url.isIp || siteLabel.length < 3 || sitePhrase.brand || sitePhrase.otherWordCount === 0) return false;
  return [title, ...identityTexts].some((text) =>
    keepAlphanumerics(text).includes(keepAlphanumerics(siteLabel)),
  );
}

function keepAlphanumerics(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '');
}
