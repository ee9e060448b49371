import { refangText } from './defang';
import { normalizeUrl } from './normalizeUrl';
import type { ParsedUrl } from './ParsedUrl';

const LINK_PATTERN = /https?:\/\/[^\s<>"]+|(?<![\w@.-])[\w-]+(?:\.[\w-]+)+\/[^\s<>"]*/gi;

/** The links in `text`, in order and without duplicates. */
export function extractUrls(text: string): ParsedUrl[] {
  const urlsByHref = new Map<string, ParsedUrl>();
  for (const candidate of refangText(text).match(LINK_PATTERN) ?? []) {
    const url = normalizeUrl(candidate.replace(/[.,;:!?)]+$/, ''));
    if (url && !urlsByHref.has(url.href)) urlsByHref.set(url.href, url);
  }
  return [...urlsByHref.values()];
}
