import { isEstablishedSite } from '../page/signs/isEstablishedSite';
import type { Finding } from '../model/finding';
import type { ParsedUrl } from '../url/ParsedUrl';
import type { ResponseHeaders } from './checkHeaders';

/** Shared with the static rule that reads the file name, so that one download scores once. */
const EXECUTABLE_RULE_ID = 'executable-download';
const APK_PATTERN = /android\.package-archive|\.(apk|xapk|apks|apkm)$/m;
const PROGRAM_PATTERN =
  /x-msdownload|x-msdos-program|portable-executable|x-apple-aspen-config|\.(exe|msi|msix|scr|bat|cmd|ps1|vbs|hta|lnk|jar|dmg|pkg|ipa|mobileconfig)$/m;
const DOCUMENT_PATTERN =
  /^(image|audio|video|font)\/|^text\/(?!html)|^application\/(pdf|json|([\w.-]+\+)?xml|javascript|msword|vnd\.(openxml|oasis|ms-excel|ms-powerpoint))|\.pdf$/m;

function getMediaType(headers: ResponseHeaders): string {
  // Of several Content-Type values, browsers use the last.
  const mediaTypes = headers.get('content-type')?.match(/(?:^|,)\s*[\w.+-]+\/[\w.+-]+/g) ?? [];
  return (mediaTypes.pop() ?? '').replace(',', '').trim().toLowerCase();
}

function isAttachment(headers: ResponseHeaders): boolean {
  return /^\s*attachment/i.test(headers.get('content-disposition') ?? '');
}

/** True if a browser would render the response as a page. It does so too when no type is declared. */
export function isHtmlResponse(headers: ResponseHeaders, url: ParsedUrl): boolean {
  if (isAttachment(headers)) return false;
  const mediaType = getMediaType(headers);
  if (mediaType === '') return !APK_PATTERN.test(url.pathname.toLowerCase());
  return mediaType === 'text/html' || mediaType === 'application/xhtml+xml';
}

/** Judges a response that is not a page by its headers alone. The file is not downloaded. */
export function createDownloadFinding(headers: ResponseHeaders, url: ParsedUrl): Finding {
  const disposition = headers.get('content-disposition') ?? '';
  const fileNames = [...disposition.matchAll(/filename\*?\s*=\s*"?([^";]*)/gi)].map((match) =>
    match[1]?.trim(),
  );
  const mediaType = getMediaType(headers);
  // The path of a text or image response can name a program, as on a code host; the browser saves nothing.
  const isDisplayed = !isAttachment(headers) && DOCUMENT_PATTERN.test(mediaType);
  const names = isDisplayed ? [] : fileNames.length > 0 ? fileNames : [url.pathname];
  const description = [mediaType, ...names].join('\n').toLowerCase();
  const isEstablished = isEstablishedSite(url);

  if (APK_PATTERN.test(description)) {
    return {
      category: 'page',
      ruleId: EXECUTABLE_RULE_ID,
      severity: isEstablished ? 'medium' : 'high',
      minimumVerdict: 'suspicious',
      title: 'Downloads an Android app',
      detail:
        'This link downloads an app from outside the Play Store. Such apps can read your messages and take over your bank account. Pretap didn’t save it.',
      reason: 'This link downloads an app from outside the Play Store.',
    };
  }
  if (PROGRAM_PATTERN.test(description)) {
    return {
      category: 'page',
      ruleId: EXECUTABLE_RULE_ID,
      severity: isEstablished ? 'low' : 'high',
      title: 'Downloads a program',
      detail:
        'This link downloads a file that can run or change settings on a device. Pretap didn’t save it.',
      reason: 'This link downloads a program.',
    };
  }
  const isDocument = DOCUMENT_PATTERN.test(description);
  return {
    category: 'page',
    ruleId: 'file-download',
    severity: isDocument ? 'info' : 'low',
    title: isDocument ? 'A file, not a web page' : 'Downloads a file',
    detail: 'This link leads to a file. Pretap didn’t save it or look inside it.',
    reason: 'This link downloads a file.',
  };
}
