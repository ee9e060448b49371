import { yieldToEventLoop } from '../async/yieldToEventLoop';

// On the phone TextDecoder is written in JavaScript, so a large input is decoded in chunks.
const CHUNK_BYTE_COUNT = 256 * 1024;

/** Decodes `bytes` and drops a leading BOM. Null if they are not valid UTF-8. */
export async function decodeUtf8(bytes: Uint8Array): Promise<string | null> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const chunks: string[] = [];
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    const end = start + CHUNK_BYTE_COUNT;
    try {
      chunks.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
    } catch {
      return null;
    }
    if (end < bytes.length) await yieldToEventLoop();
  }
  return chunks.join('');
}
