import { MAX_FEED_ENTRY_COUNT } from '../../src/core/ioc/limits';
import { parseIocFile } from '../../src/core/ioc/parseIocFile';

/** Reads an IOC file as the app does. The feed limit applies, since `bytes` can be a saved feed. */
export async function inspectIoc(fileName: string, bytes: Uint8Array): Promise<object> {
  const { entries, duplicateCount, skippedCount } = await parseIocFile(bytes, {
    fileName,
    maxEntryCount: MAX_FEED_ENTRY_COUNT,
  });
  return { entries: entries.map(({ type, value }) => ({ type, value })), duplicateCount, skippedCount };
}
