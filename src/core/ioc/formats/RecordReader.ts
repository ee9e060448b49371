import type { IocFileBuilder } from '../file/IocFileBuilder';
import { parseIndicator } from '../parseIndicator';
import { convertRangeToCidr, IP_RANGE_PATTERN } from '../values/ipRanges';
import { splitComment } from './comments';
import {
  type DeclaredType,
  describeUnsupportedType,
  getDeclaredType,
  parseDeclaredValue,
} from './declaredTypes';
import type { FieldLayout } from './fieldLayout';

const FALSE_PATTERN = /^(?:false|0|no)$/i;
const TRUE_PATTERN = /^(?:true|1|yes)$/i;
const HARMLESS_STATUS_PATTERN =
  /^(?:allow(?:ed)?|(?:allow|white)list(?:ed)?|benign|clean|harmless|legitimate|safe|false[ _-]?positive)$/i;
/** What feeds write in place of a note. */
const EMPTY_NOTES = new Set(['', '-', 'None', 'null', 'N/A', 'Other', 'Unknown malware']);

function getFieldText(fields: unknown[], index: number | undefined): string {
  const field = index === undefined ? undefined : fields[index];
  if (typeof field === 'string') return field.trim();
  return typeof field === 'number' || typeof field === 'boolean' ? String(field) : '';
}

/** Some block lists give a range as its first and its last address, in neighbouring columns. */
function widenToRange(text: string, nextText: string): string {
  return (IP_RANGE_PATTERN.test(`${text}-${nextText}`) && convertRangeToCidr(text, nextText)) || text;
}

function findNote(fields: unknown[], layout: FieldLayout): string | null {
  for (const index of layout.noteIndexes) {
    const note = getFieldText(fields, index);
    if (!EMPTY_NOTES.has(note)) return note.includes('\n') ? note.replace(/\s+/g, ' ') : note;
  }
  return null;
}

/** MISP keeps context, such as a victim's domain, beside the indicators and tells them apart by `to_ids`. */
function isExcludedByFlags(fields: unknown[], layout: FieldLayout): boolean {
  return (
    FALSE_PATTERN.test(getFieldText(fields, layout.detectionFlagIndex)) ||
    TRUE_PATTERN.test(getFieldText(fields, layout.deletionFlagIndex))
  );
}

/** An export can hold allow rules and retired indicators too. As entries, they would flag harmless sites. */
function describeHarmlessStatus(fields: unknown[], layout: FieldLayout): string | null {
  if (FALSE_PATTERN.test(getFieldText(fields, layout.activeFlagIndex))) return 'It is marked as inactive.';
  for (const index of layout.statusIndexes ?? []) {
    const status = getFieldText(fields, index);
    if (HARMLESS_STATUS_PATTERN.test(status)) return `It is marked “${status}”.`;
  }
  return null;
}

/** Turns CSV rows and JSON objects into entries, so that both formats follow the same rules. */
export class RecordReader {
  /** A file repeats a few type names on every record. */
  private readonly typesByName = new Map<string, DeclaredType[]>();

  constructor(private readonly builder: IocFileBuilder) {}

  /** False if the record's value fields are all empty. */
  addRecord(fields: unknown[], layout: FieldLayout): boolean {
    let hasValue = false;
    for (const index of layout.valueIndexes) {
      const text = getFieldText(fields, index);
      if (text === '') continue;
      hasValue = true;
      this.addValue(widenToRange(text, getFieldText(fields, index + 1)), fields, layout);
      if (!layout.readsEveryValue) break;
    }
    return hasValue;
  }

  private addValue(fieldText: string, fields: unknown[], layout: FieldLayout): void {
    const { builder } = this;
    const { content: text, comment } = splitComment(fieldText);
    const note = findNote(fields, layout) ?? comment;
    const typeName = getFieldText(fields, layout.typeIndex);
    const types = this.getTypes(typeName);
    const isMispRecord = layout.detectionFlagIndex !== undefined;

    // MISP always names the value's type, so a name that is unknown here is one of its many other kinds.
    const isUnknownSupported = !isMispRecord || typeName === '';
    if (types.every((type) => type === 'unsupported' || (type === 'unknown' && !isUnknownSupported))) {
      return builder.addSkip(text, describeUnsupportedType(typeName));
    }
    if (isMispRecord && isExcludedByFlags(fields, layout)) return;
    const statusReason = describeHarmlessStatus(fields, layout);
    if (statusReason) return builder.addSkip(text, statusReason);
    if (types.every((type) => type === 'unknown')) return builder.addResult(parseIndicator(text), text, note);

    const parts = types.length > 1 ? text.split('|') : [text];
    types.forEach((type, index) => {
      const part = parts[index];
      if (part === undefined || type === 'unsupported' || type === 'unknown') return;
      builder.addResult(parseDeclaredValue(part, type), part, note);
    });
  }

  /** A composite type such as `domain|ip` or `ip-dst|port` has one type for each part of the value. */
  private getTypes(typeName: string): DeclaredType[] {
    let types = this.typesByName.get(typeName);
    if (!types) this.typesByName.set(typeName, (types = typeName.split('|').map(getDeclaredType)));
    return types;
  }
}
