/** The address that every fixture host name "resolves" to. It is public in form, and never contacted. */
export const FIXTURE_ADDRESS = '203.0.113.1';

/** True for names and addresses reserved for testing: `*.test`, `*.example` and `203.0.113.x`. */
export function isFixtureHost(hostname: string): boolean {
  return /\.(test|example)$|^203\.0\.113\.\d+$/.test(hostname);
}
