import { refangText } from './defang';
import { extractUrls } from './extractUrls';
import { normalizeUrl } from './normalizeUrl';
import type { ParsedUrl } from './ParsedUrl';

export const MAX_INPUT_LENGTH = 20_000;

export type ScanInputInterpretation = { urls: ParsedUrl[] } | { errorMessage: string };

export function interpretScanInput(text: string): ScanInputInterpretation {
  const input = text.trim();
  if (input === '') return { errorMessage: 'Paste or type a link first.' };
  if (input.length > MAX_INPUT_LENGTH) return { errorMessage: 'That’s over 20,000 characters.' };
  const url = /\s/.test(input) ? null : normalizeUrl(refangText(input));
  const urls = url ? [url] : extractUrls(input);
  return urls.length > 0 ? { urls } : { errorMessage: 'No link found. Try something like example.com.' };
}
