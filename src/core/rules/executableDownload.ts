import { isFileHost } from '../data/sharedHosts';
import { decodeQueryComponent } from '../url/query';
import type { StaticRule } from './StaticRule';

const ANDROID_PACKAGE_PATTERN = /\.(?:apk|apks|apkm|xapk)$/;
const PROGRAM_PATTERN = /\.(?:exe|msi|msix|scr|bat|cmd|vbs|hta|lnk|jar|dmg|pkg|ipa|mobileconfig)$/;

export const executableDownloadRule: StaticRule = {
  id: 'executable-download',
  category: 'structure',
  severity: 'medium',
  evaluateUrl({ url, siteKind }) {
    if (siteKind === 'wrapper') return undefined;
    const fileName = decodeQueryComponent(
      url.pathname.slice(url.pathname.lastIndexOf('/') + 1),
    ).toLowerCase();
    const androidExtension = ANDROID_PACKAGE_PATTERN.exec(fileName)?.[0];
    // With a query, `/cgi-bin/search.exe?q=a` is a program on the server, not a download.
    const isServerProgram = url.search !== '' && /\/(?:cgi|scripts|bin)/i.test(url.pathname);
    const extension = androidExtension ?? (isServerProgram ? undefined : PROGRAM_PATTERN.exec(fileName)?.[0]);
    if (!extension) return undefined;
    const isFromListedPublisher = (siteKind === 'official' || siteKind === 'popular') && !isFileHost(url);
    const subject = androidExtension ? 'an app' : 'a program';
    return {
      title: `Downloads ${subject}`,
      detail: `The link is to a ${extension} file, which installs software from outside an app store. Install it only if you asked for it.`,
      reason: `This link downloads ${subject} from outside an app store.`,
      ...(isFromListedPublisher ? { severity: 'low' } : { minimumVerdict: 'suspicious' }),
    };
  },
};
