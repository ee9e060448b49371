import type { ParsedUrl } from '../../url/ParsedUrl';

export function isRedirectWrapper(url: ParsedUrl): boolean {
  return (
    url.hostname.endsWith('.safelinks.protection.outlook.com') ||
    (url.registrableDomain === 'google.com' && url.pathname === '/url')
  );
}
