import { getKeywords } from '../data/keywords';
import type { AnalyzedUrl } from './analysis/analyzeUrl';
import type { StaticRule } from './StaticRule';

/** Every site has a sign-in page, so the word matters only when the host already uses a brand's name. */
function usesBrandName({ lookalike, embeddedDomain, labels, siteKind }: AnalyzedUrl): boolean {
  if (lookalike || embeddedDomain) return true;
  return siteKind !== 'popular' && labels.some((label) => label.brandMention?.name.isAmbiguous === false);
}

export const pathKeywordRule: StaticRule = {
  id: 'path-keyword',
  category: 'structure',
  severity: 'low',
  evaluateUrl(link) {
    if (!usesBrandName(link)) return undefined;
    const words = link.url.pathname.toLowerCase().split(/[^a-z]+/);
    const keyword = words.find((word) => getKeywords().path.has(word));
    if (!keyword) return undefined;
    return {
      title: 'Asks about your account',
      detail: `The link leads to a “${keyword}” page, a common lure in fake account warnings.`,
      reason: 'This link leads to a page that may ask for your details.',
    };
  },
};
