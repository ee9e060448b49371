/** Returns the IP addresses of `hostname`. Rejects if it cannot be resolved. */
export type HostResolver = (hostname: string) => Promise<string[]>;
