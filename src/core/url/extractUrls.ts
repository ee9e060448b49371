import { findLinks } from './extraction/findLinks';
import { normalizeUrl } from './normalizeUrl';
import type { ParsedUrl } from './ParsedUrl';

/** The web links in a message, in order and without duplicates. docs/links.md has the rules. */
export function extractUrls(text: string): ParsedUrl[] {
  const urlsByHref = new Map<string, ParsedUrl>();
  for (const link of findLinks(text)) {
    const url = link.kind === 'web' ? normalizeUrl(link.text) : null;
    if (url && !urlsByHref.has(url.href)) urlsByHref.set(url.href, url);
  }
  return [...urlsByHref.values()];
}
