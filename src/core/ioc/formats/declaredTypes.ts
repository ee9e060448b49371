import type { IocType } from '../../model/ioc';
import { parseIndicator, parseLiteralIndicator } from '../parseIndicator';
import type { IndicatorResult } from '../values/IndicatorResult';
import { normalizeFieldName } from './fieldLayout';

/** `unsupported` cannot match a link. `unknown` says nothing about the value, as a threat name does not. */
export type DeclaredType = IocType | 'unsupported' | 'unknown';

/** The type names of MISP, STIX, ThreatFox, OTX, Zeek and people's own sheets, as `normalizeFieldName` returns them. */
const TYPE_NAME_PATTERNS: [RegExp, DeclaredType][] = [
  [/^(?:domain|domainname|hostname|host|fqdn)$/, 'domain'],
  [/^ur[li]$/, 'url'],
  [/^(?:ip(?:v[46])?(?:addr|address|src|dst|port|range)?|cidr)$/, 'ip'],
  [/^regexp?$/, 'regex'],
  [
    /^(?:file(?:name|path)?$|email(?:src|dst|addr|subject|attachment)|md5|sha\d|ssdeep|mutex|reg(?:istry|key)|process|yara|cve|useragent|package|ja[34])|hash|fingerprint/,
    'unsupported',
  ],
];

export function getDeclaredType(typeName: string): DeclaredType {
  const name = normalizeFieldName(typeName.replace(/^Intel::/, ''));
  return TYPE_NAME_PATTERNS.find(([pattern]) => pattern.test(name))?.[1] ?? 'unknown';
}

export function describeUnsupportedType(typeName: string): string {
  return `Its type is “${typeName.slice(0, 40)}”, which can’t match a link.`;
}

/** Feeds mislabel values, such as an IP address as a hostname, so another literal type is accepted too. */
export function parseDeclaredValue(text: string, type: IocType): IndicatorResult {
  const result = parseIndicator(text, type);
  return 'indicator' in result || type === 'regex' ? result : (parseLiteralIndicator(text) ?? result);
}
