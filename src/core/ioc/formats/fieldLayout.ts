// Names are compared in lowercase without punctuation, so `IOC Value` is `iocvalue`. Earlier names win.
const GENERIC_VALUE_NAMES = ['value', 'iocvalue', 'indicatorvalue', 'indicator', 'ioc', 'observable'];
const URL_NAMES = ['url', 'phishurl', 'phishingurl', 'uri'];
const DOMAIN_NAMES = ['domain', 'domainname', 'fqdn', 'hostname', 'host'];
const IP_NAMES = ['ip', 'ipaddress', 'dstip', 'ipv4', 'ipv6', 'cidr'];
const HOST_NAMES = [...DOMAIN_NAMES, ...IP_NAMES, 'regex'];
/** These mark a list of addresses, whose domain is the provider's or comes from reverse DNS. */
const IP_DETAIL_NAMES = ['port', 'dstport', 'isp'];
/** Columns with these names are separate lists side by side, so each of them is read. */
export const VALUE_LIST_NAMES = [
  ...['values', 'indicators', 'iocs', 'urls', 'links', 'domains', 'hostnames', 'hosts'],
  ...['ips', 'ipaddresses', 'regexes'],
];
/** Beside any other indicator, a hash included, this column points to the report about it. */
const LINK_NAME = 'link';
const HASH_NAME_PATTERN = /^(?:md5|sha\d)|hash$/;
const STATUS_NAMES = ['action', 'verdict', 'status', 'classification'];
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
  /** Fields that can say that the value is allowed or harmless. */
  statusIndexes?: number[];
  /** OTX's `is_active` flag. */
  activeFlagIndex?: number;
  /** MISP's `to_ids` flag. */
  detectionFlagIndex?: number;
  /** MISP's `deleted` flag. */
  deletionFlagIndex?: number;
}

export function normalizeFieldName(name: string): string {
  return name.toLowerCase().replace(/[\s!-/:-@[-`{-~]/g, '');
}

const ALL_VALUE_NAMES = new Set([
  ...GENERIC_VALUE_NAMES,
  ...URL_NAMES,
  ...HOST_NAMES,
  ...VALUE_LIST_NAMES,
  LINK_NAME,
]);

/** True for a heading such as `Value` or `IP addresses:`, and false for a regex such as `/login/` or `^url$`. */
export function isValueFieldName(text: string): boolean {
  return /^["']?[\w -]+["':]?$/.test(text) && ALL_VALUE_NAMES.has(normalizeFieldName(text));
}

function sortIndexes(indexes: number[]): number[] {
  return [...indexes].sort((first, second) => first - second);
}

/** The first of these that is filled is a record's indicator, and the others only describe it. */
function findTypedIndexes(findIndexes: (names: string[]) => number[]): number[] {
  const urlIndexes = findIndexes(URL_NAMES);
  if (urlIndexes.length > 0) return [...urlIndexes, ...findIndexes(HOST_NAMES)];
  const isIpList = findIndexes(IP_DETAIL_NAMES).length > 0;
  return isIpList ? findIndexes([...IP_NAMES, ...DOMAIN_NAMES]) : sortIndexes(findIndexes(HOST_NAMES));
}

/** Null if none of `fieldNames` names a value. */
export function findFieldLayout(fieldNames: string[]): FieldLayout | null {
  const names = fieldNames.map(normalizeFieldName);
  const findIndexes = (candidates: string[]): number[] =>
    candidates.map((candidate) => names.indexOf(candidate)).filter((index) => index !== -1);

  const genericIndexes = findIndexes(GENERIC_VALUE_NAMES).slice(0, 1);
  const typedIndexes = findTypedIndexes(findIndexes);
  const listIndexes = sortIndexes(findIndexes(VALUE_LIST_NAMES));
  const linkIndexes = names.some((name) => HASH_NAME_PATTERN.test(name)) ? [] : findIndexes([LINK_NAME]);
  const valueIndexes = [genericIndexes, typedIndexes, listIndexes, linkIndexes].find(
    ({ length }) => length > 0,
  );
  if (!valueIndexes) return null;
  return {
    valueIndexes,
    readsEveryValue: valueIndexes === listIndexes,
    typeIndex: findIndexes(TYPE_NAMES)[0],
    noteIndexes: findIndexes(NOTE_NAMES),
    statusIndexes: findIndexes(STATUS_NAMES),
    activeFlagIndex: findIndexes(['isactive'])[0],
    detectionFlagIndex: findIndexes(['toids'])[0],
    deletionFlagIndex: findIndexes(['deleted'])[0],
  };
}
