import { IocFileError } from '../IocFileError';
import { type FieldLayout, findFieldLayout, normalizeFieldName, VALUE_LIST_NAMES } from './fieldLayout';
import { isStixObject } from './readStixObject';

export type JsonObject = Record<string, unknown>;

export type JsonRecord =
  | { kind: 'text'; text: string }
  | { kind: 'fields'; object: JsonObject; layout: FieldLayout }
  | { kind: 'stix'; object: JsonObject }
  | { kind: 'unrecognized'; object: JsonObject };

/** An object with one of these members is a wrapper: its other members describe the feed and are not read. */
const CONTAINER_NAMES = new Set([
  ...VALUE_LIST_NAMES,
  ...['value', 'data', 'entries', 'items', 'results', 'records', 'threats', 'list', 'lists'],
  // Pretap's own export, whose scanned links must not become entries.
  'iocentries',
  ...['blocklist', 'blacklist', 'denylist'],
  ...['response', 'event', 'attribute', 'attributes', 'object', 'objects'],
]);
/** Members that hold links and domains which are no indicators. */
const IGNORED_NAME_PATTERN =
  /^(?:meta|metadata|source|tags?|galaxy|related.*|.*references?|(?:allow|white)list)$/;
const MAX_DEPTH = 32;
const MAX_CACHED_SHAPE_COUNT = 1000;

interface ObjectShape {
  layout: FieldLayout | null;
  containerKeys: string[];
}

function isJsonObject(node: unknown): node is JsonObject {
  return typeof node === 'object' && node !== null && !Array.isArray(node);
}

/** Finds the records in JSON documents of any nesting, in document order. */
export class JsonRecordFinder {
  /** The records of a feed have the same keys, which are interpreted once. */
  private readonly shapesByKeys = new Map<string, ObjectShape>();

  /** `isValueList` is true where a bare string is an indicator: in the root array, or under a name like `domains`. */
  *findRecords(node: unknown, isValueList = true, depth = 0): Generator<JsonRecord> {
    if (depth > MAX_DEPTH) throw new IocFileError(`This JSON is nested more than ${MAX_DEPTH} levels deep.`);
    if (Array.isArray(node)) {
      for (const element of node) {
        if (typeof element !== 'string') yield* this.findRecords(element, isValueList, depth + 1);
        else if (isValueList) yield { kind: 'text', text: element };
      }
    } else if (isJsonObject(node)) {
      if (isStixObject(node)) return yield { kind: 'stix', object: node };
      // An API's error response can have a `url`, which leads to its documentation.
      if (depth === 0 && node.error) return;
      const keys = Object.keys(node);
      const { layout, containerKeys } = this.getShape(keys);
      const listKeys = containerKeys.filter((key) => typeof node[key] === 'object' && node[key] !== null);
      if (layout && isRecord(node, keys, layout, listKeys, depth))
        return yield { kind: 'fields', object: node, layout };
      if (isValueList && isFlatUntypedObject(node)) return yield { kind: 'unrecognized', object: node };
      for (const key of listKeys.length > 0 ? listKeys : keys) {
        if (typeof node[key] !== 'object' || IGNORED_NAME_PATTERN.test(normalizeFieldName(key))) continue;
        yield* this.findRecords(node[key], listKeys.length > 0, depth + 1);
      }
    }
  }

  private getShape(keys: string[]): ObjectShape {
    const cacheKey = keys.join();
    const cachedShape = this.shapesByKeys.get(cacheKey);
    if (cachedShape) return cachedShape;
    const containerKeys = keys.filter((key) => CONTAINER_NAMES.has(normalizeFieldName(key)));
    const shape = { layout: findFieldLayout(keys), containerKeys };
    if (this.shapesByKeys.size < MAX_CACHED_SHAPE_COUNT) this.shapesByKeys.set(cacheKey, shape);
    return shape;
  }
}

/** In a list of records, this is one whose value field is missing or misspelled, not another kind of object. */
function isFlatUntypedObject(node: JsonObject): boolean {
  return (
    !('type' in node) && Object.values(node).every((member) => typeof member !== 'object' || member === null)
  );
}

/** `{ url, entries: […] }` is a feed with its own address. A MISP attribute with its parent `Event` is a record. */
function isRecord(
  node: JsonObject,
  keys: string[],
  layout: FieldLayout,
  listKeys: string[],
  depth: number,
): boolean {
  if (listKeys.length === 0) return true;
  const hasTextValue = layout.valueIndexes.some((index) => typeof node[keys[index] ?? ''] === 'string');
  const holdsList = (key: string): boolean => {
    const member = node[key];
    return Array.isArray(member) && (depth === 0 || isJsonObject(member[0]));
  };
  return hasTextValue && !listKeys.some(holdsList);
}
