/** Returns the IP addresses of `hostname`, or none on iOS, which has no resolver. Rejects if the lookup fails. */
export type HostResolver = (hostname: string) => Promise<string[]>;
