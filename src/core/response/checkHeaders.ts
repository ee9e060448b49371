import type { Finding } from '../model/finding';
import type { HeaderCheck } from '../model/visitReport';
import { truncateText } from '../text/truncateText';
import type { ParsedUrl } from '../url/ParsedUrl';

/** By lowercase name. Repeated headers are joined with ", ". */
export type ResponseHeaders = ReadonlyMap<string, string>;

const MAX_VALUE_LENGTH = 300;
const PRIVATE_REFERRER_POLICIES =
  /^(no-referrer|same-origin|(strict-)?origin|(strict-)?origin-when-cross-origin)$/;
const LEAKY_REFERRER_POLICIES = /^(unsafe-url|no-referrer-when-downgrade)$/;

interface HeaderRule {
  name: string;
  isEffective(value: string, url: ParsedUrl): boolean;
  explanations: Record<HeaderCheck['status'], string>;
}

const HEADER_RULES: HeaderRule[] = [
  {
    name: 'Strict-Transport-Security',
    // Browsers read the first of several values, and ignore the header over http (RFC 6797).
    isEffective: (value, url) =>
      url.protocol === 'https:' && /^(?:[^,]*;)?\s*max-age\s*=\s*"?0*[1-9]/i.test(value),
    explanations: {
      present: 'Tells your browser to always use an encrypted connection to this site.',
      missing: 'Without HSTS, someone on the same Wi-Fi could push you onto an unencrypted copy of the site.',
      ineffective:
        'HSTS is sent in a way that browsers ignore, so it doesn’t keep your connection encrypted.',
    },
  },
  {
    name: 'Content-Security-Policy',
    isEffective: (value) => parsePolicies(value).some(restrictsScripts),
    explanations: {
      present: 'Limits where the page may load scripts from.',
      missing: 'Nothing limits where the page may load scripts from, so injected code would run.',
      ineffective: 'A policy is sent, but it doesn’t limit where scripts may come from.',
    },
  },
  {
    name: 'X-Frame-Options',
    isEffective: (value) => splitList(value).some((item) => item === 'deny' || item === 'sameorigin'),
    explanations: {
      present: 'Stops other sites from hiding this page inside theirs to steal your taps.',
      missing: 'Other sites could hide this page inside theirs and trick you into tapping it.',
      ineffective: 'The value that is sent still lets other sites hide this page inside theirs.',
    },
  },
  {
    name: 'X-Content-Type-Options',
    isEffective: (value) => splitList(value)[0] === 'nosniff',
    explanations: {
      present: 'Stops your browser from mistaking a file for a script.',
      missing: 'Your browser may guess a file’s type, and could run an upload as a script.',
      ineffective: 'The value isn’t “nosniff”, so browsers ignore it.',
    },
  },
  {
    name: 'Referrer-Policy',
    isEffective: (value) => {
      // The last policy that the browser knows applies.
      const knownPolicies = splitList(value).filter(
        (item) => PRIVATE_REFERRER_POLICIES.test(item) || LEAKY_REFERRER_POLICIES.test(item),
      );
      return PRIVATE_REFERRER_POLICIES.test(knownPolicies.pop() ?? '');
    },
    explanations: {
      present: 'Keeps the page’s full address from the sites it links to.',
      missing: 'The site doesn’t say how much of the page’s address other sites may learn.',
      ineffective: 'The value that is sent doesn’t keep the page’s full address from other sites.',
    },
  },
];

export function checkHeaders(headers: ResponseHeaders, url: ParsedUrl): HeaderCheck[] {
  return HEADER_RULES.map(({ name, isEffective, explanations }) => {
    const frameAncestors = name === 'X-Frame-Options' ? listFrameAncestors(headers) : [];
    if (frameAncestors.length > 0) {
      // Browsers ignore X-Frame-Options when the policy has frame-ancestors.
      const status = frameAncestors.every(allowsAnyHost) ? 'ineffective' : 'present';
      const value = truncateText(`frame-ancestors ${frameAncestors.flat().join(' ')}`, MAX_VALUE_LENGTH);
      return {
        name,
        status,
        value,
        explanation: `${explanations[status]} Set by the Content-Security-Policy.`,
      };
    }
    const value = headers.get(name.toLowerCase());
    if (value === undefined)
      return { name, status: 'missing', value: null, explanation: explanations.missing };
    const status = isEffective(value, url) ? 'present' : 'ineffective';
    return { name, status, value: truncateText(value, MAX_VALUE_LENGTH), explanation: explanations[status] };
  });
}

export function createHeaderFindings(checks: HeaderCheck[]): Finding[] {
  return checks
    .filter((check) => check.status !== 'present')
    .map(({ name, status, explanation }) => ({
      category: 'header',
      ruleId: `missing-${name.toLowerCase()}`,
      severity: 'low',
      title: status === 'missing' ? `Missing ${name}` : `${name} has no effect`,
      detail: explanation,
      reason: 'This site leaves out a security header.',
    }));
}

function splitList(value: string): string[] {
  return value.split(',').map((item) => item.trim().toLowerCase());
}

/** A policy's source lists by directive name. */
type Policy = Map<string, string[]>;

function parsePolicies(value: string): Policy[] {
  return splitList(value).map((policyText) => {
    const policy: Policy = new Map();
    for (const directive of policyText.split(';')) {
      const [name = '', ...sources] = directive.trim().split(/\s+/);
      if (!policy.has(name)) policy.set(name, sources);
    }
    return policy;
  });
}

function allowsAnyHost(sources: string[]): boolean {
  return sources.some((source) => /^(\*|https?:(\/\/\*)?)$/.test(source));
}

function restrictsScripts(policy: Policy): boolean {
  const sources = policy.get('script-src') ?? policy.get('default-src');
  // With 'strict-dynamic', a wildcard is only a fallback for old browsers.
  return sources !== undefined && (sources.includes("'strict-dynamic'") || !allowsAnyHost(sources));
}

function listFrameAncestors(headers: ResponseHeaders): string[][] {
  return parsePolicies(headers.get('content-security-policy') ?? '')
    .map((policy) => policy.get('frame-ancestors'))
    .filter((sources) => sources !== undefined);
}
