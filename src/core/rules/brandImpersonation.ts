import { getKeywords } from '../data/keywords';
import type { AnalyzedUrl, HostLabel } from './analysis/analyzeUrl';
import type { BrandMention } from './analysis/findBrandMention';
import type { StaticRule } from './StaticRule';

/** The keyword that, beside this mention, shows an attempt to pass as the brand. */
function findKeyword(link: AnalyzedUrl, label: HostLabel, mention: BrandMention): string | undefined {
  const { all, credential } = getKeywords();
  // A name that is a whole subdomain reads as one phrase with the site's name: `chase.secure-check.example`.
  const tokens =
    label.isSubdomain && label.text === mention.text ? (link.siteLabel?.tokens ?? []) : label.tokens;
  const keywords = tokens.filter((token) => all.has(token) && !mention.text.includes(token));
  const credentialKeyword = keywords.find((keyword) => credential.has(keyword));
  const isCheapToRegister = link.hasAbusedTopLevelDomain || link.siteKind === 'customerSite';
  const acceptsAnyKeyword = !mention.name.isAmbiguous || isCheapToRegister || keywords.length > 1;
  return credentialKeyword ?? (acceptsAnyKeyword ? keywords[0] : undefined);
}

/** A correctly spelled name needs a second signal, and a name that is also a word needs a stronger one. */
function describeSecondSignal(
  link: AnalyzedUrl,
  label: HostLabel,
  mention: BrandMention,
): string | undefined {
  const keyword = findKeyword(link, label, mention);
  if (keyword) return `joins “${mention.text}” to the word “${keyword}”`;
  if (mention.name.isAmbiguous || !mention.isWholeWord) return undefined;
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
