import { findBrandsInText, type Brand } from '../../data/brands';
import { isUserContentHost } from '../../data/sharedHosts';
import { getSite } from '../../url/hosts';
import type { ParsedUrl } from '../../url/ParsedUrl';
import type { PageObservations } from '../PageObservations';
import { ACTION_WORDS, FILLER_WORDS } from './signInVocabulary';

const TITLE_SEPARATOR_PATTERN = /\s[-–—]\s|[|·•:]/;
const PROVIDER_BUTTON_PATTERN = /\b(?:with|via|using|by|mit|avec|con)\s/i;
/** Companies run these on their own domains, under the product's name. */
const SELF_HOSTED_PRODUCT_PATTERN =
  /^(?:sign in\W+)?(?:gitlab|wordpress|roundcube|zimbra|cpanel|nextcloud)\b|^outlook(?: web app)?$/i;

export interface BrandClaim {
  brand: Brand;
  /** `explicit`: the page says nothing but that it is the brand's. `partial`: it may only be about the brand. */
  strength: 'explicit' | 'partial';
  /** True if the claim comes with words such as "sign in" or "verify". */
  hasAction: boolean;
}

interface Phrase {
  /** The one brand that the phrase names. */
  brand: Brand | undefined;
  hasAction: boolean;
  /** Words that are neither the brand's name nor sign-in vocabulary. */
  otherWordCount: number;
}

/** The brand that a page presents itself as. Merely naming one, as a news story or a pay button does, is no claim. */
export function findBrandClaim(
  { title, identityTexts }: Pick<PageObservations, 'title' | 'identityTexts'>,
  url: ParsedUrl,
): BrandClaim | null {
  const titlePhrase = analyzePhrase(title);
  if (titlePhrase.brand && titlePhrase.otherWordCount === 0) {
    const isSelfHosted = SELF_HOSTED_PRODUCT_PATTERN.test(title) && !url.isIp && !isUserContentHost(url);
    return {
      brand: titlePhrase.brand,
      hasAction: titlePhrase.hasAction,
      strength: isSelfHosted ? 'partial' : 'explicit',
    };
  }

  const hasGenericTitle = titlePhrase.otherWordCount === 0;
  const phrases = identityTexts.map(analyzePhrase);
  const namedBrands = new Set(phrases.map((phrase) => phrase.brand).filter(Boolean));
  const namesItself = namesOwnSite([title, ...identityTexts], url);
  for (const [index, { brand, hasAction, otherWordCount }] of phrases.entries()) {
    if (!brand || otherWordCount > 0 || namesItself) continue;
    // A bare name further down is a payment or sign-in provider's logo.
    const isLeading = index === 0;
    const isExplicit = hasAction
      ? isLeading || hasGenericTitle
      : isLeading && hasGenericTitle && namedBrands.size === 1;
    if (isExplicit) return { brand, hasAction: hasAction || titlePhrase.hasAction, strength: 'explicit' };
  }

  if (namesItself) return null;
  const segment = title
    .split(TITLE_SEPARATOR_PATTERN)
    .map(analyzePhrase)
    .find(({ brand, hasAction, otherWordCount }) => brand && otherWordCount <= (hasAction ? 1 : 0));
  return segment?.brand ? { brand: segment.brand, hasAction: segment.hasAction, strength: 'partial' } : null;
}

function splitWords(text: string): string[] {
  const plainText = text.normalize('NFKD').replace(/[\p{M}\p{Cf}™]|['’]s?\b/gu, '');
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

function analyzePhrase(text: string): Phrase {
  const brands = PROVIDER_BUTTON_PATTERN.test(text) ? [] : findBrandsInText(text);
  const brand = brands.length === 1 ? brands[0] : undefined;
  const words = splitWords(text);
  const otherWords = words.filter((word) => {
    const lowercaseWord = word.toLowerCase();
    return !ACTION_WORDS.has(lowercaseWord) && !FILLER_WORDS.has(lowercaseWord) && !isBrandWord(word, brand);
  });
  return {
    brand,
    hasAction: words.some((word) => ACTION_WORDS.has(word.toLowerCase())),
    otherWordCount: otherWords.length,
  };
}

function isBrandWord(word: string, brand: Brand | undefined): boolean {
  if (!brand) return false;
  return (
    splitWords(brand.name.toLowerCase()).includes(word.toLowerCase()) ||
    findBrandsInText(word).includes(brand)
  );
}

/** True if one of `texts` has the site's own name, as "Bob's Sports" on bobs-sports.example does. */
function namesOwnSite(texts: string[], url: ParsedUrl): boolean {
  const siteLabel = getSite(url).split('.')[0] ?? '';
  const sitePhrase = analyzePhrase(siteLabel);
  // A name such as secure-login or paypal-help is part of the disguise.
  if (url.isIp || siteLabel.length < 3 || sitePhrase.brand || sitePhrase.otherWordCount === 0) return false;
  const compact = (text: string): string => text.toLowerCase().replace(/[^a-z0-9]/g, '');
  return texts.some((text) => compact(text).includes(compact(siteLabel)));
}
