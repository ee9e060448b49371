/** The DNS limit. */
export const MAX_HOSTNAME_LENGTH = 253;

export function removeWwwLabel(hostname: string): string {
  return hostname.startsWith('www.') ? hostname.slice('www.'.length) : hostname;
}

/** A longer host opens nowhere, and looking up each of its parent domains would take quadratic time. */
export function truncateHostname(hostname: string): string {
  return hostname.slice(-MAX_HOSTNAME_LENGTH);
}
