import { MAX_IMPORT_ENTRY_COUNT } from '../../src/core/ioc/limits';
import { parseIocFile } from '../../src/core/ioc/parseIocFile';

export function parseIocText(text, options = {}) {
  return parseIocFile(new TextEncoder().encode(text), { maxEntryCount: MAX_IMPORT_ENTRY_COUNT, ...options });
}

/** The entries of a file as `type value`, or `type value # note`, with the lines that were skipped. */
export async function summarizeIocText(text, options = {}) {
  const { entries, skips } = await parseIocText(text, options);
  return {
    entries: entries.map(({ type, value, note }) => `${type} ${value}${note === null ? '' : ` # ${note}`}`),
    skippedLineNumbers: skips.map(({ lineNumber }) => lineNumber),
  };
}
