/**
 * Any app or web page can send a `pretap://` URL, so none of them chooses a route: a cold start opens Home, and
 * a running app stays where it is. Shared text arrives through `SharedTextSource` instead. The development
 * client handles its own URLs in native code, before the router sees them.
 */
export function redirectSystemPath({ initial }: { path: string; initial: boolean }): string | null {
  return initial ? '/' : null;
}
