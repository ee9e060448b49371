import { getKeywords } from '../data/keywords';
import type { AnalyzedUrl, HostLabel } from './analysis/analyzeUrl';
import type { BrandMention } from './analysis/findBrandMention';
import type { StaticRule } from './StaticRule';

function findKeyword(
  { tokens }: HostLabel,
  mention: BrandMention,
  keywords: Set<string>,
): string | undefined {
  return tokens.find((token) => keywords.has(token) && !mention.text.includes(token));
}

/** A correctly spelled name needs a second signal, and a name that is also a word needs a stronger one. */
function describeSecondSignal(
  link: AnalyzedUrl,
  label: HostLabel,
  mention: BrandMention,
): string | undefined {
  const { isAmbiguous } = mention.name;
  const isCheapToRegister = link.hasAbusedTopLevelDomain || link.siteKind === 'customerSite';
  const { all, credential } = getKeywords();
  const keyword = findKeyword(label, mention, isAmbiguous && !isCheapToRegister ? credential : all);
  if (keyword) return `joins “${mention.text}” to the word “${keyword}”`;
  if (isAmbiguous || !mention.isWholeWord) return undefined;
  if (link.hasAbusedTopLevelDomain) return `uses “${mention.text}” with an ending that scammers favor`;
  // Listed sites name subdomains after their customers and topics: `netflix.zendesk.com`.
  if (label.isSubdomain && link.siteKind !== 'popular')
    return `puts “${mention.text}” in front of another site’s name`;
  return undefined;
}

export const brandImpersonationRule: StaticRule = {
  id: 'brand-impersonation',
  category: 'structure',
  severity: 'high',
  evaluateUrl(link) {
    // Those rules have already scored the same name.
    if (link.embeddedDomain || link.lookalike) return undefined;
    for (const label of link.labels) {
      const mention = label.brandMention;
      const signal = mention && describeSecondSignal(link, label, mention);
      if (!signal) continue;
      const { owner } = mention.name;
      return {
        title: `Pretends to be ${owner.name}`,
        detail: `The address ${signal}, but it is not one of ${owner.name}’s known sites.`,
        reason: `This link pretends to be ${owner.name}.`,
        evidence: { deceptiveText: mention.text, imitatedBrand: owner },
      };
    }
    return undefined;
  },
};
