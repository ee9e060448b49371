import type { StaticRule } from './StaticRule';

/** Directories that hold the code of WordPress or Joomla, or a server's metadata. Visitors are not sent there. */
const SYSTEM_DIRECTORY_PATTERN =
  /\/(wp-includes|wp-content(?!\/uploads\/)|wp-admin(?=\/(?:css|images|includes|js|maint)\/)|\.well-known|components\/com_\w+|modules\/mod_\w+)\//i;
const PAGE_PATTERN = /(?:\/|\.php|\.s?html?)$/i;

/** Finds a phishing kit that was uploaded to a hacked site, whose name gives no sign of it. */
export const hiddenPageRule: StaticRule = {
  id: 'hidden-page',
  category: 'structure',
  severity: 'medium',
  evaluateUrl({ url, siteKind }) {
    if (siteKind !== 'unlisted' && siteKind !== 'customerSite') return undefined;
    const directoryName = SYSTEM_DIRECTORY_PATTERN.exec(url.pathname)?.[1];
    if (!directoryName || !PAGE_PATTERN.test(url.pathname)) return undefined;
    return {
      title: 'A page among the site’s system files',
      detail: `The page is inside “${directoryName}”, a folder that visitors are not normally sent to. Scammers hide pages there on sites they have broken into.`,
      reason: 'This link goes to a page that may have been planted on a hacked site.',
      minimumVerdict: 'suspicious',
    };
  },
};
