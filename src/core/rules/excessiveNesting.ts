import type { StaticRule } from './StaticRule';

/** Without this, enough wrappers around a link would push it past `MAX_EMBEDDED_URL_COUNT`, unscanned. */
export const excessiveNestingRule: StaticRule = {
  id: 'excessive-nesting',
  category: 'structure',
  severity: 'medium',
  evaluateUrl({ embeddedLinks }, embeddedScans) {
    if (embeddedScans.length === embeddedLinks.length) return undefined;
    return {
      title: 'Too many links inside',
      detail: 'This link has so many other links packed inside it that not all of them were checked.',
      reason: 'This link buries where it leads under many other links.',
      minimumVerdict: 'suspicious',
    };
  },
};
