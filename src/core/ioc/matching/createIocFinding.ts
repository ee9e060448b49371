import type { Finding, IocMatch, IocMatchLocation } from '../../model/finding';

const SUBJECTS: Record<IocMatchLocation, string> = {
  link: 'This link',
  embedded: 'A link hidden inside this one',
  redirect: 'An address behind this link',
  script: 'A script on this page',
  frame: 'A frame on this page',
  form: 'The address that this page sends a form to',
};

function describeEntry({ entryType, entryValue }: IocMatch): string {
  if (entryType === 'ip') return `the IP ${entryValue.includes('/') ? 'range' : 'address'} ${entryValue}`;
  return `the ${{ domain: 'domain', url: 'URL', regex: 'pattern' }[entryType]} ${entryValue}`;
}

export function createIocFinding(iocMatch: IocMatch, url: string): Finding {
  const subject = SUBJECTS[iocMatch.location];
  return {
    category: 'ioc',
    ruleId: 'ioc-match',
    severity: 'high',
    minimumVerdict: 'malicious',
    title: `On your list “${iocMatch.listName}”`,
    detail: `${subject} matches ${describeEntry(iocMatch)}, which that list marks as dangerous.`,
    // Without the list's name, which can be a domain or say what the user is investigating.
    reason: `${subject} is on one of your lists of known threats.`,
    evidence: { url, iocMatch },
  };
}

export const SKIPPED_REGEX_RULE_ID = 'ioc-regex-skipped';

/**
 * Says that `skippedCount` regexes, `firstSkip` among them, were not run on `url`. If `canBePadded`, it forces
 * Suspicious, or padding a link would evade every regex. Its category is not `ioc`, which means a match.
 */
export function createSkippedRegexFinding(
  firstSkip: IocMatch,
  skippedCount: number,
  url: string,
  canBePadded: boolean,
): Finding {
  const others = skippedCount > 1 ? ` and ${skippedCount - 1} more` : '';
  const cause = canBePadded ? 'is too long to check' : 'wasn’t checked in time';
  return {
    category: 'structure',
    ruleId: SKIPPED_REGEX_RULE_ID,
    severity: canBePadded ? 'medium' : 'info',
    ...(canBePadded && { minimumVerdict: 'suspicious' }),
    title: 'Not checked against all your regexes',
    detail: `${SUBJECTS[firstSkip.location]} ${cause} against ${firstSkip.entryValue} in “${firstSkip.listName}”${others}. Your domains, URLs and IP addresses were all checked.`,
    reason: 'This link couldn’t be fully checked against your lists.',
    evidence: { url },
  };
}
