import { isDictionaryWord } from '../data/dictionary';
import { getKeywords } from '../data/keywords';
import { getTopLevelDomain } from '../data/topLevelDomains';
import type { AnalyzedUrl, HostLabel } from '../rules/analysis/analyzeUrl';
import { classifyToken, countMatches, getLengthBucket, getShape, getSoundPattern } from './describeText';
import type { FeatureVector } from './FeatureVector';
import { measureRandomness } from './letterModel';
import { segmentWords } from './segmentWords';

const CLOUD_REGION_PATTERN = /[a-z]+-[a-z]+-\d/;
const COUNTRY_CODE_LENGTH = 2;
const MAX_SUBDOMAIN_LENGTH = 60;
const MAX_SHORT_DOMAIN_LENGTH = 8;

/** Coarse traits of the host. Other features are paired with them, since a linear model learns no interactions itself. */
export interface HostTraits {
  suffixKind: string;
  nameRandomness: number;
  hasSubdomain: boolean;
  /** As short as a link shortener's, where a random path is normal. */
  hasShortDomain: boolean;
}

function getSuffixKind({ url, siteKind, hasAbusedTopLevelDomain }: AnalyzedUrl): string {
  if (siteKind !== 'unlisted') return siteKind;
  if (hasAbusedTopLevelDomain) return 'abused';
  const topLevelDomain = getTopLevelDomain(url.hostname);
  if (topLevelDomain === 'com') return 'com';
  return topLevelDomain.length === COUNTRY_CODE_LENGTH ? 'country' : 'generic';
}

/** Returns the share of `text` that words cover, in fifths. */
function addWordFeatures(features: FeatureVector, text: string): number {
  const { words, coverage } = segmentWords(text);
  features.addWords('hostWord', words, 0.5);
  features.addWords('word', words, 0.5);
  return Math.round(coverage * 5);
}

function addNameFeatures(features: FeatureVector, name: string, suffix: string, traits: HostTraits): void {
  const { suffixKind, nameRandomness } = traits;
  const randomness = measureRandomness(name);
  const bits = Math.min(Math.round(randomness), 9);
  const length = getLengthBucket(name);
  const shape = getShape(name);
  const stemCount = countMatches(name, getKeywords().stemPattern, 2);
  const coverage = addWordFeatures(features, name);
  features.addNgrams('name', `^${name}$`, [2, 5], 1.1);
  features.addNgrams('nameSound', `^${getSoundPattern(name)}$`, [3, 6], 0.7);
  features.addNumber('nameRandomness', randomness / 4);
  features.addCategory('nameBits,length', bits, length);
  features.addCategory('nameBits,suffixKind', bits, suffixKind);
  features.addCategory('nameBits,suffix', nameRandomness, suffix);
  features.addCategory('nameLength,suffixKind', length, suffixKind);
  features.addCategory('nameShape', shape);
  features.addCategory('nameShape,suffixKind', shape, suffixKind);
  features.addCategory('nameDigits', countMatches(name, /\d/g, 6));
  features.addCategory('nameCoverage,suffixKind', coverage, suffixKind);
  features.addCategory('nameCoverage,length', coverage, length);
  features.addCategory('nameCoverage,bits', coverage, bits);
  features.addCategory('nameStems,suffixKind', stemCount, suffixKind);
  features.addCategory('nameStems', stemCount);
}

function addSubdomainFeatures(features: FeatureVector, subdomain: string, traits: HostTraits): void {
  const tokenClass = classifyToken(subdomain);
  features.addCategory('subdomainClass,suffixKind', tokenClass, traits.suffixKind);
  features.addCategory('subdomainClass,nameBits', tokenClass, traits.nameRandomness);
  if (subdomain === '') return;
  const length = getLengthBucket(subdomain);
  const coverage = addWordFeatures(features, subdomain);
  features.addNgrams('subdomain', `^${subdomain.replace(/\d/g, '0')}$`, [3, 5], 0.8);
  features.addCategory('subdomainDepth', countMatches(subdomain, /\./g, 3));
  features.addCategory('subdomainBits,length', Math.round(measureRandomness(subdomain)), length);
  features.addCategory('subdomainCoverage,length', coverage, Math.floor(length / 2));
  features.addCategory('subdomainStems', countMatches(subdomain, getKeywords().stemPattern, 2));
}

/** Signals that are too weak for a rule, such as an ambiguous brand name or a distant misspelling. */
function listLabelSignals({ text, tokens, similarNames, brandMention }: HostLabel): string[] {
  const { all, credential, stemPattern } = getKeywords();
  const signals = tokens
    .filter((token) => all.has(token))
    .map((token) => `keyword,${credential.has(token)},${tokens.length > 1}`);
  if (similarNames.some(({ name }) => name.isBrand)) signals.push('similarName');
  if (brandMention) {
    const brandSignal = `brand,${brandMention.name.isAmbiguous},${isDictionaryWord(brandMention.name.token)}`;
    const hasStem = text.replace(brandMention.text, '').search(stemPattern) !== -1;
    signals.push(brandSignal, `${brandSignal},exact,${brandMention.text === text}`, `brand,stem,${hasStem}`);
  }
  return signals;
}

export function addHostFeatures(features: FeatureVector, link: AnalyzedUrl): HostTraits {
  const name = link.siteLabel?.text ?? '';
  const subdomainLabels = link.labels.filter((label) => label.isSubdomain);
  const subdomain = subdomainLabels
    .map((label) => label.text)
    .join('.')
    .slice(0, MAX_SUBDOMAIN_LENGTH);
  const suffix = link.suffix.replace(CLOUD_REGION_PATTERN, '');
  const suffixKind = getSuffixKind(link);
  const traits = {
    suffixKind,
    nameRandomness: Math.min(Math.floor(measureRandomness(name) / 2), 4),
    hasSubdomain: subdomain !== '',
    hasShortDomain: name.length + suffix.length <= MAX_SHORT_DOMAIN_LENGTH,
  };

  features.addWords('suffix', [suffix], 1);
  features.addCategory('suffixKind', suffixKind);
  features.addCategory('topLevelDomain', getTopLevelDomain(suffix), suffixKind);
  addNameFeatures(features, name, suffix, traits);
  addSubdomainFeatures(features, subdomain, traits);
  for (const label of link.labels) {
    for (const signal of listLabelSignals(label)) {
      features.addCategory('sign', signal, label.isSubdomain);
      features.addCategory('sign,suffixKind', signal, suffixKind);
    }
  }
  if (link.lookalike || link.embeddedDomain) features.addCategory('imitation');
  return traits;
}
