import type { AnalyzedUrl } from '../rules/analysis/analyzeUrl';
import { addHostFeatures } from './addHostFeatures';
import { addPathFeatures } from './addPathFeatures';
import { FeatureVector } from './FeatureVector';

/** Nobody can register these names (RFC 2606, RFC 6762), so the training data says nothing about them. */
const RESERVED_HOST_PATTERN =
  /^[^.]+$|(?:^|\.)(?:test|example|invalid|localhost|local|internal|home\.arpa|example\.(?:com|net|org))$/;

/**
 * False where the address is no evidence: a listed site, or an opaque identifier on a shortener or document host.
 * International names are too rare in the training data, and have a rule of their own.
 */
export function isClassifiable({ siteKind, url }: AnalyzedUrl): boolean {
  if (url.hostname.includes('xn--') || RESERVED_HOST_PATTERN.test(url.hostname)) return false;
  return siteKind === 'unlisted' || siteKind === 'customerSite' || siteKind === 'pageHost';
}

/**
 * Used both in training and in the app: run `npm run train` after any change to the features.
 * The scheme and a leading `www` are left out, because they reveal where a training link was collected.
 */
export function extractFeatures(link: AnalyzedUrl): FeatureVector {
  const features = new FeatureVector();
  features.addNumber('bias', 1);
  addPathFeatures(features, link.url, addHostFeatures(features, link));
  return features;
}
