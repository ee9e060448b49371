import type { Finding, IocMatch, IocMatchLocation } from '../../model/finding';

const SUBJECTS: Record<IocMatchLocation, string> = {
  link: 'This link',
  embedded: 'A link hidden inside this one',
  redirect: 'An address that this link redirects to',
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
