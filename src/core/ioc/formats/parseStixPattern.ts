import type { IocType } from '../../model/ioc';
import { parseIndicator, parseLiteralIndicator } from '../parseIndicator';
import type { IndicatorResult } from '../values/IndicatorResult';
import { describeUnsupportedType, parseDeclaredValue } from './declaredTypes';

export const STIX_OBJECT_TYPES = new Map<string, IocType>([
  ['domain-name', 'domain'],
  ['url', 'url'],
  ['ipv4-addr', 'ip'],
  ['ipv6-addr', 'ip'],
]);

const STRING_LITERAL_PATTERN = /'((?:[^'\\]|\\.)*)(?:'|\\?$)/gs;
/** Captures `url`, `value`, `=` and `'…'`, after each string literal has been replaced with its index. */
const COMPARISON_PATTERN =
  /(?:^|[\s[(])([a-z][a-z\d-]*):([\w.'*[\]-]+?)\s*((?:NOT\s+)?(?:[!<>]?=|[<>]|\b(?:IN|LIKE|MATCHES|ISSUBSET|ISSUPERSET)\b))\s*(\([^()]*\)|[^\s\])]+)/g;
const CONJUNCTION_PATTERN = /\b(?:AND|FOLLOWEDBY)\b/;
/** Paths whose value is an address or a name, whatever the object's type. */
const REFERENCED_VALUE_PATTERN = /^(?:(?:dst|src)_ref|resolves_to_refs\[.*\])\.value$/;
/** Conditions on a connection that are dropped, as the port of `ip:port` is. */
const CONNECTION_DETAIL_PATTERN =
  /^(?:(?:dst|src)_(?:port|ref\.type)|protocols\[.*\]|resolves_to_refs\[.*\]\.type)$/;

export interface PatternValue {
  text: string;
  result: IndicatorResult;
}

function parseComparedValue(
  objectType: string,
  path: string,
  operator: string,
  text: string,
): IndicatorResult {
  const type = path === 'value' ? STIX_OBJECT_TYPES.get(objectType) : undefined;
  const isReference =
    ['network-traffic', 'domain-name'].includes(objectType) && REFERENCED_VALUE_PATTERN.test(path);
  if (!type && !isReference) return { reason: describeUnsupportedType(objectType) };
  if (type === 'url' && operator === 'MATCHES') return parseIndicator(text, 'regex');
  if (!['=', 'IN', 'ISSUBSET'].includes(operator)) {
    return { reason: `STIX comparisons with “${operator}” aren’t supported.` };
  }
  return type ? parseDeclaredValue(text, type) : (parseLiteralIndicator(text) ?? parseIndicator(text, 'ip'));
}

/** `[url:value = 'https://a.test/' OR domain-name:value IN ('b.test', 'c.test')]` gives three values. */
export function parseStixPattern(pattern: string): PatternValue[] {
  // A literal can hold brackets and keywords, so the structure is read with the literals taken out.
  const literals: string[] = [];
  const structure = pattern.replace(
    STRING_LITERAL_PATTERN,
    (_, literal: string) => `'${literals.push(literal.replace(/\\(['\\])/g, '$1')) - 1}'`,
  );

  const values: PatternValue[] = [];
  for (const [, objectType = '', path = '', operator = '', operand = ''] of structure.matchAll(
    COMPARISON_PATTERN,
  )) {
    if (CONNECTION_DETAIL_PATTERN.test(path)) continue;
    const texts = operand.match(/'\d+'/g)?.map((reference) => literals[Number(reference.slice(1, -1))] ?? '');
    for (const text of texts ?? [operand]) {
      values.push({ text, result: parseComparedValue(objectType, path, operator, text) });
    }
  }

  if (values.length === 0) return [{ text: pattern, result: { reason: 'This STIX pattern names no link.' } }];
  // One half of `[file:name = 'a' AND url:value = 'b']` would match more than its author meant.
  if (CONJUNCTION_PATTERN.test(structure) && values.some(({ result }) => 'reason' in result)) {
    return [{ text: pattern, result: { reason: 'This STIX pattern depends on more than a link.' } }];
  }
  return values;
}
