// A phishing kit on a hacked site has an ordinary host, so only the layout of its path shows it.
import { findBrandByDomain } from '../data/brands';
import { getKeywords } from '../data/keywords';
import { findBrandMention } from '../rules/analysis/findBrandMention';
import type { FeatureVector } from './FeatureVector';

const MAX_PATH_LENGTH = 250;
const MAX_DIRECTORY_COUNT = 4;
/** A segment with more words than this is an article's title, which may name any brand. */
const MAX_NAME_WORD_COUNT = 4;
const MAX_NAME_LENGTH = 40;
const DOMAIN_PATTERN = /[a-z0-9]+\.(?:com?\.)?[a-z]{2,3}(?![a-z])/g;

/** Each name is a feature. `date` marks an article, and so counts against a kit. */
const DIRECTORY_PATTERNS = Object.entries({
  asset:
    /\/(?:css|js|fonts?|img|images?|inc|includes?|themes?|templates?|te?mp|cache|logs|vendor|uploads?|assets|modules|plugins|components|lib|libraries|admin|administrator|cgi-bin|wp-\w+)\//,
  hash: /\/[0-9a-f]{32}(?:\/|$)/,
  hidden: /\/[.~_-]/,
  repeated: /\/([a-z][^/]+)\/\1(?:\/|$)/,
  date: /\/(?:19|20)\d\d/,
});
const MAIL_PRODUCT_PATTERN = /webmail|mailbox|\bowa\b|o365|office|outlook|roundcube|zimbra|cpanel/;

function getPageKind(path: string): string {
  if (/\.php$/.test(path)) return 'script';
  if (/\/(?:index\.html?)?$/.test(path)) return 'index';
  if (/\.s?html?$/.test(path)) return 'html';
  return /\.[a-z0-9]{2,4}$/.test(path) ? 'file' : 'route';
}

function listNameSignals(segment: string): string[] {
  const words = segment.match(/[a-z0-9]+/g) ?? [];
  if (segment.length > MAX_NAME_LENGTH || words.length > MAX_NAME_WORD_COUNT) return [];
  const signals: string[] = [];
  const mention = findBrandMention(segment, words);
  if (mention) signals.push(mention.name.isAmbiguous ? 'ambiguousBrand' : 'brand');
  if (segment.match(DOMAIN_PATTERN)?.some(findBrandByDomain)) signals.push('brandDomain');
  if (MAIL_PRODUCT_PATTERN.test(segment)) signals.push('mailProduct');
  if (segment.search(getKeywords().stemPattern) !== -1) signals.push('keyword');
  return signals;
}

export function addKitFeatures(features: FeatureVector, pathname: string): void {
  const path = pathname.slice(-MAX_PATH_LENGTH).toLowerCase();
  const segments = path.split('/').slice(1);
  const directoryCount = Math.min(segments.length - 1, MAX_DIRECTORY_COUNT);
  const pageKind = getPageKind(path);
  const hasTitle = /[a-z]{2}[-_][a-z]+[-_][a-z]/.test(path);
  features.addCategory('pageKind,directoryCount', pageKind, directoryCount, hasTitle);

  const signals = new Set([
    ...DIRECTORY_PATTERNS.filter(([, pattern]) => pattern.test(path)).map(([signal]) => signal),
    ...segments.flatMap(listNameSignals),
  ]);
  for (const signal of signals) {
    features.addCategory('kitSignal', signal, pageKind === 'file');
    features.addCategory('kitSignal,pageKind', signal, pageKind, hasTitle);
    features.addCategory('kitSignal,directoryCount', signal, directoryCount, pageKind === 'file');
  }
}
