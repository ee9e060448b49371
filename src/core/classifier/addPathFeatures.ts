import { getKeywords } from '../data/keywords';
import type { ParsedUrl } from '../url/ParsedUrl';
import type { HostTraits } from './addHostFeatures';
import { addKitFeatures } from './addKitFeatures';
import { classifyToken, countMatches, EMPTY_TOKEN_CLASS } from './describeText';
import type { FeatureVector } from './FeatureVector';
import { measureRandomness } from './letterModel';
import { segmentWords } from './segmentWords';

const MAX_PATH_LENGTH = 100;
const MAX_SEGMENT_COUNT = 6;
const MAX_SEGMENTED_LENGTH = 30;
const MAX_QUERY_LENGTH = 120;
const MAX_PARAMETER_COUNT = 4;
/** A value that is a plain word and not a token: `login_submit`. */
const QUERY_WORD_PATTERN = /=[a-z_-]{3,20}(?=&|$)/g;

function addPathShapeFeatures(
  features: FeatureVector,
  path: string,
  hasQuery: boolean,
  traits: HostTraits,
): void {
  const segments = path.split('/').filter(Boolean).slice(0, MAX_SEGMENT_COUNT);
  const segmentClasses = segments.map(classifyToken);
  const [firstClass = EMPTY_TOKEN_CLASS, secondClass = EMPTY_TOKEN_CLASS] = segmentClasses;
  const isNested = segments.length > 1;
  const isDeep = segments.length > 2;
  const { coverage } = segmentWords(segments.join('/').slice(0, MAX_SEGMENTED_LENGTH).toLowerCase());
  features.addCategory('pathShape', firstClass, secondClass, isDeep);
  features.addCategory('pathShape,ending', firstClass, secondClass, isDeep, path.endsWith('/'), hasQuery);
  features.addCategory('pathStart,suffixKind', firstClass, isNested, traits.suffixKind);
  features.addCategory('pathStart,nameBits', firstClass, isNested, traits.nameRandomness);
  features.addCategory('pathStart,subdomain', firstClass, isNested, traits.hasSubdomain);
  features.addCategory('pathStart,shortDomain', firstClass, isNested, traits.hasShortDomain);
  const bits = Math.min(Math.round(measureRandomness(segments.join('/').toLowerCase())), 9);
  features.addCategory('pathBits,depth', bits, Math.min(segments.length, 3), traits.hasShortDomain);
  features.addCategory('pathBits,nameBits', bits, traits.nameRandomness, traits.hasShortDomain);
  features.addCategory('pathDepth', segments.length);
  features.addCategory('pathCoverage,depth', Math.round(coverage * 5), Math.min(segments.length, 3));
  for (const segmentClass of new Set(segmentClasses)) features.addCategory('segmentClass', segmentClass);
}

function addPathTextFeatures(features: FeatureVector, path: string): void {
  const text = path.toLowerCase().replace(/\d/g, '0');
  const words = text.match(/[a-z]{2,}/g) ?? [];
  // Articles name brands and lures too, but in a slug of many words.
  const slugLength = countMatches(text, /[a-z]{2}[-_][a-z]/g, 6);
  const isSlug = slugLength > 2;
  features.addNgrams('path', `${text}$`, [3, 5], 1);
  features.addWords('pathWord', words, 0.8);
  features.addWords('word', words, 0.5);
  features.addCategory('pathSlug', slugLength);
  features.addCategory('pathExtension', /\.([a-z]{2,5})$/.exec(text)?.[1] ?? '');
  features.addCategory('pathStems', countMatches(text, getKeywords().stemPattern, 3), isSlug);
}

/** Values are reduced to their class: they are mostly tokens, and differ in every link. */
function addQueryFeatures(features: FeatureVector, search: string, hasPath: boolean): void {
  // Links copied from HTML keep "&amp;", which reveals the source of a link and not its nature.
  const pairs = search
    .slice(1, MAX_QUERY_LENGTH)
    .split(/&(?:amp;)*/, MAX_PARAMETER_COUNT)
    .map((pair) => pair.split('='));
  const valueClasses = pairs.map(
    ([name = '', value]) => `${classifyToken(value ?? name)},${value === undefined},${hasPath}`,
  );
  features.addCategory('query', hasPath);
  features.addWords(
    'queryName',
    pairs.map(([name = '']) => name.toLowerCase()),
    0.5,
  );
  features.addWords('queryValue', valueClasses, 0.5);
  features.addWords('queryWord', search.slice(0, MAX_QUERY_LENGTH).match(QUERY_WORD_PATTERN) ?? [], 0.5);
}

export function addPathFeatures(
  features: FeatureVector,
  { pathname, search }: ParsedUrl,
  traits: HostTraits,
): void {
  const path = pathname.slice(0, MAX_PATH_LENGTH);
  addPathShapeFeatures(features, path, search !== '', traits);
  if (path !== '/') {
    addPathTextFeatures(features, path);
    addKitFeatures(features, pathname);
  }
  if (search !== '') addQueryFeatures(features, search, path !== '/');
}
