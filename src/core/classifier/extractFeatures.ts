import type { AnalyzedUrl } from '../rules/analysis/analyzeUrl';
import { FeatureVector } from './FeatureVector';

export function isClassifiable({ siteKind }: AnalyzedUrl): boolean {
  return siteKind === 'unlisted' || siteKind === 'customerSite' || siteKind === 'pageHost';
}

export function extractFeatures({ url }: AnalyzedUrl): FeatureVector {
  const features = new FeatureVector();
  features.addNgrams('host', url.hostname, [3, 5], 1);
  return features;
}
