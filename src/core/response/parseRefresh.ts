/** A later refresh is a session timeout or a slide show, not a redirect. */
const MAX_REDIRECT_DELAY_SEC = 15;

const REFRESH_PATTERN = /^\s*([\d.]+)(?:\s*[;,]|\s)\s*(?:url\s*=\s*)?(?:"([^"]*)|'([^']*)|([^]*))/i;

/** The target of a Refresh header or meta refresh: `0; url='/next'` gives `/next`. Null if it is no redirect. */
export function parseRefreshLocation(value: string): string | null {
  const match = REFRESH_PATTERN.exec(value);
  if (!match || parseFloat(match[1] ?? '') > MAX_REDIRECT_DELAY_SEC) return null;
  return (match[2] ?? match[3] ?? match[4])?.trim() || null;
}
