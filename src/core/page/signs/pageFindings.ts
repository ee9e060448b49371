import type { Finding } from '../../model/finding';

/** Medium, because bot-protection and ad scripts on legitimate sites are obfuscated too. */
export const OBFUSCATED_SCRIPT_FINDING: Finding = {
  category: 'script',
  ruleId: 'obfuscated-script',
  severity: 'medium',
  title: 'Scrambled script',
  detail:
    'A script on the page is scrambled so that people and scanners can’t read it. Scam pages do this to hide what they do.',
  reason: 'This page hides what its scripts do.',
};

export const PARTIAL_ANALYSIS_FINDING: Finding = {
  category: 'page',
  ruleId: 'partial-analysis',
  severity: 'info',
  title: 'Only part of the page was checked',
  detail: 'The page has thousands of scripts, images or fields. Pretap checked the first of each kind.',
  reason: 'Only part of this page was checked.',
};
