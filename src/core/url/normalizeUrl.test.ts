import { normalizeUrl } from './normalizeUrl';

test.each([
  ['  Example.com/Path ', 'https://example.com/Path'],
  ['example.com:8080', 'https://example.com:8080/'],
  ['//example.com/a', 'https://example.com/a'],
  ['example.com/?next=http://b.test', 'https://example.com/?next=http://b.test'],
  ['example.com/@name', 'https://example.com/@name'],
  ['paypal.com:login@bad.test/a', 'https://paypal.com:login@bad.test/a'],
  ['\uFEFFhttp://a.test/\u200Bx', 'http://a.test/x'],
  ['https://a.test/ه\u200Cا', 'https://a.test/%D9%87%E2%80%8C%D8%A7'],
])('normalizes %j', (text, expectedHref) => {
  expect(normalizeUrl(text).href).toBe(expectedHref);
});

test.each([
  '',
  'hello',
  'hello.',
  '2024',
  '1.2.3',
  'a@example.com',
  'ftp://a.test',
  'tel:5550100',
  '/a.html',
  './a',
])('rejects %j', (text) => {
  expect(normalizeUrl(text)).toBeNull();
});

test('keeps the text as it was typed', () => {
  expect(normalizeUrl(' Example.com ').input).toBe('Example.com');
});
