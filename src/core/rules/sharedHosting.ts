import { getKeywords } from '../data/keywords';
import type { AnalyzedUrl } from './analysis/analyzeUrl';
import { findBrandMention } from './analysis/findBrandMention';
import { tokenizeName } from './analysis/tokenizeName';
import type { RuleMatch, StaticRule } from './StaticRule';

/** On a page host, the customer's name for the site is in the first segments: `/view/NAME`, `/v0/b/NAME`. */
const NAME_SEGMENT_COUNT = 3;
const MAX_SEGMENT_LENGTH = 100;
/** Here the subdomain is an account name, and brands hold their own: `microsoft.github.io`. */
const ACCOUNT_NAME_SUFFIX = 'github.io';

function findKeyword(tokens: string[], keywords: Set<string>): string | undefined {
  return tokens.find((token) => keywords.has(token));
}

function describeMatch(providerDomain: string, text: string): RuleMatch {
  return {
    title: 'On a site where anyone can publish',
    detail: `Anyone can put a page on ${providerDomain} and name it “${text}”. It says nothing about who made it.`,
    reason: 'This link goes to a page that anyone could have made.',
  };
}

function evaluateCustomerSite({ suffix, siteLabel, lookalike }: AnalyzedUrl): RuleMatch | undefined {
  if (!siteLabel) return undefined;
  const mention = siteLabel.brandMention;
  if (suffix === ACCOUNT_NAME_SUFFIX && mention?.text === siteLabel.text) return undefined;
  const match = describeMatch(suffix, siteLabel.text);
  if (lookalike || (mention?.isWholeWord && !mention.name.isAmbiguous)) return match;
  // `host-keyword` scores the word itself, so the hosting adds only the step to Suspicious.
  return findKeyword(siteLabel.tokens, getKeywords().credential) ? { ...match, severity: 'low' } : undefined;
}

function evaluatePath({ url, suffix }: AnalyzedUrl): RuleMatch | undefined {
  for (const segment of url.pathname.split('/', NAME_SEGMENT_COUNT + 1)) {
    const text = segment.slice(0, MAX_SEGMENT_LENGTH);
    const tokens = tokenizeName(text.toLowerCase());
    const name = findBrandMention(text.toLowerCase(), tokens)?.name;
    if (!name || !findKeyword(tokens, name.isAmbiguous ? getKeywords().path : getKeywords().all)) continue;
    return {
      ...describeMatch(suffix, text),
      reason: `This link uses the name ${name.owner.name} on a page that anyone could have made.`,
      minimumVerdict: 'suspicious',
      evidence: { deceptiveText: text, imitatedBrand: name.owner },
    };
  }
  return undefined;
}

export const sharedHostingRule: StaticRule = {
  id: 'shared-hosting',
  category: 'structure',
  severity: 'medium',
  evaluateUrl(link) {
    if (link.siteKind === 'customerSite') return evaluateCustomerSite(link);
    return link.siteKind === 'pageHost' || link.siteKind === 'documentHost' ? evaluatePath(link) : undefined;
  },
};
