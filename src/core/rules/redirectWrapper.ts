import type { StaticRule } from './StaticRule';

export const redirectWrapperRule: StaticRule = {
  id: 'redirect-wrapper',
  category: 'structure',
  severity: 'info',
  evaluateUrl(_link, [embeddedScan]) {
    if (!embeddedScan?.wrapperName) return undefined;
    const { wrapperName, finalUrl } = embeddedScan;
    return {
      title: `Passes through ${wrapperName}`,
      detail: `This link is a wrapper that leads to ${finalUrl.unicodeHostname}. That address was checked too.`,
      reason: 'This link is a wrapper around another link.',
      evidence: { destinationUrl: finalUrl.href },
    };
  },
};
