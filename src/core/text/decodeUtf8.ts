import { TimeSlicer } from '../async/TimeSlicer';

// Expo's TextDecoder is written in JavaScript, so one call on a large file would block the UI for seconds.
const CHUNK_BYTE_COUNT = 32 * 1024;

/** Decodes `bytes` and drops a leading BOM. Null if they are not valid UTF-8. */
export async function decodeUtf8(bytes: Uint8Array, slicer = new TimeSlicer()): Promise<string | null> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const chunks: string[] = [];
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    const end = start + CHUNK_BYTE_COUNT;
    try {
      chunks.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
    } catch {
      return null;
    }
    if (slicer.isYieldDue()) await slicer.yieldNow();
  }
  return chunks.join('');
}
