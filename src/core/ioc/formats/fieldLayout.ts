// Names are compared in lowercase without punctuation, so `IOC Value` is `iocvalue`. Earlier names win.
const GENERIC_VALUE_NAMES = ['value', 'iocvalue', 'indicatorvalue', 'indicator', 'ioc', 'observable'];
/** From narrow to broad: a row's URL is the indicator, and its host and address only describe it. */
const TYPED_VALUE_NAMES = [
  ...['url', 'phishurl', 'phishingurl', 'uri', 'link'],
  ...['domain', 'domainname', 'fqdn', 'hostname', 'host'],
  ...['ip', 'ipaddress', 'dstip', 'ipv4', 'ipv6', 'cidr', 'regex'],
];
/** Columns with these names are separate lists side by side, so each of them is read. */
export const VALUE_LIST_NAMES = [
  ...['values', 'indicators', 'iocs', 'urls', 'links', 'domains', 'hostnames', 'hosts'],
  ...['ips', 'ipaddresses', 'regexes'],
];
const TYPE_NAMES = ['ioctype', 'indicatortype', 'type'];
const NOTE_NAMES = [
  ...['note', 'notes', 'comment', 'comments', 'description', 'reason', 'title'],
  ...['malwareprintable', 'malware', 'threat', 'threattype', 'target'],
];

/** Where the parts of a CSV row or a JSON object are, as indexes into its fields. */
export interface FieldLayout {
  valueIndexes: number[];
  /** True if every value field holds an indicator. Otherwise only the first that is filled does. */
  readsEveryValue: boolean;
  typeIndex?: number;
  noteIndexes: number[];
  /** MISP's `to_ids` flag. */
  detectionFlagIndex?: number;
  /** MISP's `deleted` flag. */
  deletionFlagIndex?: number;
}

export function normalizeFieldName(name: string): string {
  return name.toLowerCase().replace(/[\s!-/:-@[-`{-~]/g, '');
}

const ALL_VALUE_NAMES = new Set([...GENERIC_VALUE_NAMES, ...TYPED_VALUE_NAMES, ...VALUE_LIST_NAMES]);

/** True for a heading such as `Value` or `IP addresses:`, and false for a regex such as `/login/` or `^url$`. */
export function isValueFieldName(text: string): boolean {
  return /^["']?[\w -]+["':]?$/.test(text) && ALL_VALUE_NAMES.has(normalizeFieldName(text));
}

/** Null if none of `fieldNames` names a value. */
export function findFieldLayout(fieldNames: string[]): FieldLayout | null {
  const names = fieldNames.map(normalizeFieldName);
  const findIndexes = (candidates: string[]): number[] =>
    candidates.map((candidate) => names.indexOf(candidate)).filter((index) => index !== -1);

  const genericIndexes = findIndexes(GENERIC_VALUE_NAMES).slice(0, 1);
  const listIndexes = findIndexes(VALUE_LIST_NAMES).sort((first, second) => first - second);
  const valueIndexes = [genericIndexes, findIndexes(TYPED_VALUE_NAMES), listIndexes].find(
    ({ length }) => length > 0,
  );
  if (!valueIndexes) return null;
  return {
    valueIndexes,
    readsEveryValue: valueIndexes === listIndexes,
    typeIndex: findIndexes(TYPE_NAMES)[0],
    noteIndexes: findIndexes(NOTE_NAMES),
    detectionFlagIndex: findIndexes(['toids'])[0],
    deletionFlagIndex: findIndexes(['deleted'])[0],
  };
}
