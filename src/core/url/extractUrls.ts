import { findLinks, type LinkMatch } from './extraction/findLinks';
import { normalizeUrl } from './normalizeUrl';
import type { ParsedUrl } from './ParsedUrl';

/** Parses the complete web links among `links`, and drops duplicates. */
export function parseWebLinks(links: LinkMatch[]): ParsedUrl[] {
  const urlsByHref = new Map<string, ParsedUrl>();
  for (const link of links) {
    const url = link.kind === 'web' ? normalizeUrl(link.text) : null;
    if (url && !urlsByHref.has(url.href)) urlsByHref.set(url.href, url);
  }
  return [...urlsByHref.values()];
}

/** The web links in a message, in order and without duplicates. docs/links.md has the rules. */
export function extractUrls(text: string): ParsedUrl[] {
  return parseWebLinks(findLinks(text));
}
