import { brandImpersonationRule } from './brandImpersonation';
import type { StaticRule } from './StaticRule';

/** Fan sites and resellers use brand names too, so alone this leaves a link Safe. The exact name counts for more. */
export const brandNameRule: StaticRule = {
  id: 'brand-name',
  category: 'structure',
  severity: 'low',
  evaluateUrl(link, embeddedScans) {
    const mention = link.siteLabel?.brandMention;
    if (!mention || mention.name.isAmbiguous || link.lookalike || link.embeddedDomain) return undefined;
    if (brandImpersonationRule.evaluateUrl(link, embeddedScans)) return undefined;
    const { owner } = mention.name;
    return {
      severity: mention.text === link.siteLabel?.text ? 'medium' : 'low',
      title: `Uses the name ${owner.name}`,
      detail: `The address contains “${mention.text}”, but it is not one of ${owner.name}’s known sites.`,
      reason: `This link uses the name ${owner.name} on another site.`,
      evidence: { deceptiveText: mention.text, imitatedBrand: owner },
    };
  },
};
