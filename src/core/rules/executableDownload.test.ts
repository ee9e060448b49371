import { findFinding, getVerdict } from '../../../test/support/evaluateLink';

test.each(['files.example/update.apk', 'files.example/Invoice.PDF.EXE?id=1', 'files.example/update%2Eapk'])(
  'forces Suspicious: %s',
  (link) => {
    expect(getVerdict(link)).toBe('suspicious');
  },
);

test.each(['https://www.whatsapp.com/android/WhatsApp.apk'])('is low on a well-known site: %s', (link) => {
  expect(findFinding(link, 'executable-download')?.severity).toBe('low');
});

test.each(['files.example/report.pdf', 'files.example/about-apk', 'library.example/cgi-bin/search.exe?q=a'])(
  'ignores: %s',
  (link) => {
    expect(findFinding(link, 'executable-download')).toBeUndefined();
  },
);

test('forces Suspicious for an upload to a well-known file host', () => {
  expect(getVerdict('https://github.com/someone/tool/releases/download/v1/Bank.apk')).toBe('suspicious');
});
