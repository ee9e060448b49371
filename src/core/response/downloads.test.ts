import { parseUrl } from '../url/parseUrl';
import { createDownloadFinding, isHtmlResponse } from './downloads';

function createHeaders(contentType, disposition) {
  const entries = Object.entries({ 'content-type': contentType, 'content-disposition': disposition });
  return new Map(entries.filter(([, value]) => value));
}

test.each([
  ['Text/HTML; charset=utf-8', '', true],
  ['text/plain, text/html', '', true],
  ['', '', true],
  ['text/html', 'attachment; filename=invoice.html', false],
  ['application/pdf', '', false],
])('type "%s" with disposition "%s" is a page: %s', (contentType, disposition, expected) => {
  expect(isHtmlResponse(createHeaders(contentType, disposition), parseUrl('https://a.test/x'))).toBe(
    expected,
  );
});

test.each([
  ['/get', 'application/vnd.android.package-archive', '', 'Downloads an Android app', 'high'],
  ['/Update.APK', 'application/octet-stream', '', 'Downloads an Android app', 'high'],
  ['/a.pdf', 'application/pdf', 'attachment; filename="a.pdf.apk"', 'Downloads an Android app', 'high'],
  ['/get', 'application/zip', "attachment; filename*=UTF-8''setup.exe", 'Downloads a program', 'high'],
  ['/a.zip', 'application/zip', '', 'Downloads a file', 'low'],
  ['/menu.pdf', 'application/pdf', '', 'A file, not a web page', 'info'],
  ['/report.exe', 'application/pdf', 'attachment; filename=report.pdf', 'A file, not a web page', 'info'],
  ['/source/build.bat', 'text/plain', '', 'A file, not a web page', 'info'],
])('%s as %s %s: %s', (path, contentType, disposition, title, severity) => {
  const finding = createDownloadFinding(
    createHeaders(contentType, disposition),
    parseUrl(path, 'https://a.test'),
  );

  expect(finding).toMatchObject({ title, severity });
});
