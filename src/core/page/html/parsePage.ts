import { TimeSlicer } from '../../async/TimeSlicer';
import type { ParsedUrl } from '../../url/ParsedUrl';
import { PageCollector, type ParsedPage } from './PageCollector';
import { scanTags } from './scanTags';

// On the phone TextDecoder is written in JavaScript.
const DECODE_CHUNK_BYTE_COUNT = 32 * 1024;
/** Read even after `shouldStop`, so that a page whose body stalled is still judged by its start. */
const MIN_PARSED_LENGTH = 64 * 1024;

/** Decodes as UTF-8. Markup is ASCII in the legacy encodings too, so only their text is garbled. */
export async function decodeHtml(bytes: Uint8Array): Promise<string> {
  const slicer = new TimeSlicer();
  const decoder = new TextDecoder();
  const chunks: string[] = [];
  for (let start = 0; start < bytes.length; start += DECODE_CHUNK_BYTE_COUNT) {
    chunks.push(decoder.decode(bytes.subarray(start, start + DECODE_CHUNK_BYTE_COUNT), { stream: true }));
    if (slicer.isYieldDue()) await slicer.yieldNow();
  }
  return chunks.join('');
}

/** Reads a page without running or loading anything, in slices. Stops early once `shouldStop` returns true. */
export async function parsePage(
  html: string,
  url: ParsedUrl,
  shouldStop?: () => boolean,
): Promise<ParsedPage> {
  const slicer = new TimeSlicer();
  const collector = new PageCollector(html, url);
  for (const { tag, index } of scanTags(html)) {
    if (tag) collector.addTag(tag);
    if (!slicer.isYieldDue()) continue;
    await slicer.yieldNow();
    if (index > MIN_PARSED_LENGTH && shouldStop?.()) return { ...collector.page, hasSkippedTags: true };
  }
  return collector.page;
}
