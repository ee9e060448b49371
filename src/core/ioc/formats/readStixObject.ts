import type { IocFileBuilder } from '../file/IocFileBuilder';
import { MAX_LINE_LENGTH } from '../limits';
import { describeUnsupportedType, parseDeclaredValue } from './declaredTypes';
import { parseStixPattern, STIX_OBJECT_TYPES } from './parseStixPattern';

/** A bundle and a STIX 2.0 `observed-data` object are containers, whose `objects` are read one by one. */
export function isStixObject({ type, id, pattern, objects }: Record<string, unknown>): boolean {
  if (typeof type !== 'string' || objects !== undefined) return false;
  return (
    (typeof id === 'string' && id.startsWith(`${type}--`)) || (type === 'indicator' && pattern !== undefined)
  );
}

function readIndicator(object: Record<string, unknown>, pattern: string, builder: IocFileBuilder): void {
  const { name, description, revoked, pattern_type: patternType = 'stix' } = object;
  if (revoked === true) return builder.addSkip(pattern, 'Its publisher has withdrawn this indicator.');
  if (patternType !== 'stix') return builder.addSkip(pattern, describeUnsupportedType(String(patternType)));
  if (pattern.length > MAX_LINE_LENGTH) return builder.addSkip(pattern, 'This STIX pattern is too long.');
  for (const { text, result } of parseStixPattern(pattern)) {
    // Many publishers repeat the value as the name.
    const note = [name, description].find(
      (field) => typeof field === 'string' && field !== '' && field !== text,
    );
    builder.addResult(result, text, typeof note === 'string' ? note : null);
  }
}

/** Reads an indicator or an observable. Other objects, such as malware and relationships, are not counted. */
export function readStixObject(object: Record<string, unknown>, builder: IocFileBuilder): void {
  const { pattern, value, hashes, name } = object;
  const objectType = String(object.type);
  if (objectType === 'indicator' && typeof pattern === 'string')
    return readIndicator(object, pattern, builder);
  const type = STIX_OBJECT_TYPES.get(objectType);
  if (type && typeof value === 'string') {
    builder.addResult(parseDeclaredValue(value, type), value, null);
  } else if (typeof value === 'string' || hashes !== undefined) {
    builder.addSkip(String(value ?? name ?? JSON.stringify(hashes)), describeUnsupportedType(objectType));
  }
}
