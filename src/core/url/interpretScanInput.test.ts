import fc from 'fast-check';
import { interpretScanInput, MAX_INPUT_LENGTH, SCAN_INPUT_ERRORS } from './interpretScanInput';

const interpretHrefs = (text) => interpretScanInput(text).urls?.map((url) => url.href);

test.each([
  ['paypa1-login.example', 'https://paypa1-login.example/'],
  [' BAD.test\n', 'https://bad.test/'],
  ['bad[.]test/a', 'https://bad.test/a'],
  ['"bad.test"', 'https://bad.test/'],
  ['<https://bad.test/a>', 'https://bad.test/a'],
  ['\u200Ebad.test\u200B', 'https://bad.test/'],
  ['(https://a.test/?q=b_(c))', 'https://a.test/?q=b_(c)'],
  ['<https://a.test/x|Open>', 'https://a.test/x'],
  ['example.com,', 'https://example.com/'],
  ['notes.md', 'https://notes.md/'],
  ['203.0.113.7', 'https://203.0.113.7/'],
  ['[2001:db8::7]', 'https://[2001:db8::7]/'],
  ['localhost:8080/a', 'https://localhost:8080/a'],
  ['http://intranet/a', 'http://intranet/a'],
  ['example。com', 'https://example.com/'],
  ['例え.jp', 'https://xn--r8jz45g.jp/'],
  ['https://a.test/wiki/Apple_Inc.', 'https://a.test/wiki/Apple_Inc.'],
  ['https://a.test/wiki/Period_(.)', 'https://a.test/wiki/Period_(.)'],
  ['https://a.test/didn’t-know', 'https://a.test/didn%E2%80%99t-know'],
  ['https://a.test/2020年', 'https://a.test/2020%E5%B9%B4'],
  ['https://bank.test，x@bad.test/', 'https://bank.test%EF%BC%8Cx@bad.test/'],
  ['https://bank.test"@bad.test/', 'https://bank.test%22@bad.test/'],
  ['https://bank.test(x).bad.test/', 'https://bank.test(x).bad.test/'],
])('reads %j as one link', (text, expectedHref) => {
  expect(interpretHrefs(text)).toEqual([expectedHref]);
});

test.each([
  ['Pay at a.com/1 or https://b.test/2.', ['https://a.com/1', 'https://b.test/2']],
  ['https://a.test/1\nhttps://b.test/2', ['https://a.test/1', 'https://b.test/2']],
  ['https://a.test/1,https://b.test/2', ['https://a.test/1', 'https://b.test/2']],
  ['a.com,b.com', ['https://a.com/', 'https://b.com/']],
  ['Link:https://a.test/1', ['https://a.test/1']],
  ['请访问example.com', ['https://example.com/']],
  ['https://a.test/1，谢谢', ['https://a.test/1']],
  ['Your account is locked (see paypa1-login.example/verify).', ['https://paypa1-login.example/verify']],
  ['For your refund go to hmrc-refund.zip', ['https://hmrc-refund.zip/']],
  ['https//paypal-help.top', ['https://paypal-help.top/']],
])('reads %j as a message', (text, expectedHrefs) => {
  expect(interpretHrefs(text)).toEqual(expectedHrefs);
});

test.each([
  ['', 'empty'],
  [' \u200B\n', 'empty'],
  ['ftp://x', 'otherScheme'],
  ['Get ftp://example.com/a', 'otherScheme'],
  ['javascript:alert(1)', 'otherScheme'],
  ['mailto:a@example.com', 'otherScheme'],
  ['hello', 'noLink'],
  ['not a link', 'noLink'],
  ['https://', 'noLink'],
  ['a@example.com', 'noLink'],
  ['report.pdf', 'noLink'],
  ['3.14', 'noLink'],
  ['https://www.paypal.com…', 'truncatedHost'],
  ['www.paypal.com...', 'truncatedHost'],
  ['Sign in at www.paypal.c…', 'truncatedHost'],
])('refuses %j as %s', (text, errorName) => {
  expect(interpretScanInput(text)).toEqual({ errorMessage: SCAN_INPUT_ERRORS[errorName] });
});

test('accepts input at the length limit', () => {
  expect(interpretHrefs('https://a.test/'.padEnd(MAX_INPUT_LENGTH, 'a'))).toHaveLength(1);
});

test('refuses input over the length limit, and names the limit', () => {
  const { errorMessage } = interpretScanInput('https://a.test/'.padEnd(MAX_INPUT_LENGTH + 1, 'a'));
  expect(errorMessage).toContain('20,000');
});

test('answers any text with links or a message', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    const { urls, errorMessage } = interpretScanInput(`https://${text}`);
    return urls?.length > 0 || errorMessage.length > 0;
  });
  fc.assert(property, { seed: 1, numRuns: 2_000 });
});
