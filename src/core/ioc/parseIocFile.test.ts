import { gzipSync } from 'node:zlib';
import { parseIocText } from '../../../test/support/parseIocText';
import { MAX_REPORTED_COUNT } from './file/IocFileBuilder';
import { IocFileError } from './IocFileError';
import {
  MAX_FILE_BYTE_COUNT,
  MAX_LINE_COUNT,
  MAX_LINE_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_REGEX_COUNT,
} from './limits';
import { parseIocFile } from './parseIocFile';

function createLines(count, createLine = (index) => `host-${index}.test`) {
  return Array.from({ length: count }, (_, index) => createLine(index)).join('\n');
}

test('10 lines with 2 comments, 1 duplicate and 1 invalid regex give 6 entries', async () => {
  const lines = [
    '# Campaign',
    'a.test',
    'b.test',
    'https://c.test/x',
    '# More',
    '203.0.113.9',
    '/kit-\\d+/',
    'A.test',
    '/([/',
    'd.test',
  ];

  const file = await parseIocText(lines.join('\n'));

  expect(file.entries).toHaveLength(6);
  expect(file).toMatchObject({ format: 'plain', duplicateCount: 1, skippedCount: 1 });
  expect(file.skips).toEqual([
    { lineNumber: 9, text: '/([/', reason: 'This regex has a “[” without its “]”.' },
  ]);
});

test('a BOM, CRLF, case and a trailing dot change nothing', async () => {
  expect(await parseIocText('\ufeff# x\r\nBad.Test\r\n\r\nbad.test.\r\n')).toMatchObject({
    entries: [{ type: 'domain', value: 'bad.test', note: null }],
    duplicateCount: 1,
    skippedCount: 0,
  });
});

test('URLs that match the same links are duplicates, but a domain and its home page are not', async () => {
  const file = await parseIocText('http://bad.test\nhttps://bad.test/#top\nbad.test');

  expect(file.entries.map(({ value }) => value)).toEqual(['http://bad.test/', 'bad.test']);
  expect(file.duplicateCount).toBe(1);
});

test.each(['bad.test', 'value,note\nbad.test,', '[{"value":"bad.test"}]'])(
  'a code fence around %j changes nothing',
  async (text) => {
    expect(await parseIocText(`\`\`\`text\n${text}\n\`\`\`\n`)).toEqual(await parseIocText(text));
  },
);

test('an empty file has no entries', async () => {
  expect(await parseIocText('')).toMatchObject({ entries: [], skippedCount: 0 });
});

test('an entry that covers a popular site is kept, with a warning', async () => {
  expect(await parseIocText('google.com\nbad.test')).toMatchObject({
    entries: [{ value: 'google.com' }, { value: 'bad.test' }],
    warnedValues: ['google.com'],
  });
});

test('all skips are counted, and the first ones are reported', async () => {
  const file = await parseIocText(createLines(500, () => 'word'));

  expect(file).toMatchObject({ skippedCount: 500 });
  expect(file.skips).toHaveLength(MAX_REPORTED_COUNT);
});

test('a long note is shortened between characters', async () => {
  const { entries } = await parseIocText(`bad.test # ${'😀'.repeat(MAX_NOTE_LENGTH)}`);

  expect(entries[0].note).toBe(`${'😀'.repeat(MAX_NOTE_LENGTH / 2 - 1)}…`);
});

describe('format', () => {
  test.each([
    ['bad.test', 'list.json', 'plain'],
    ['[a-z]+\\.test', 'list.txt', 'plain'],
    ['value,note\nbad.test,a', 'list.txt', 'csv'],
    ['["bad.test"]', 'list.csv', 'json'],
  ])('%j in %s is %s', async (text, fileName, format) => {
    expect(await parseIocText(text, { fileName })).toMatchObject({ format, entries: [expect.anything()] });
  });

  test.each([
    ['plain', 'http://bad.test/a,b'],
    ['csv', 'http://bad.test/a'],
  ])('%s decides whether a comma is part of a URL', async (format, value) => {
    expect(await parseIocText('http://bad.test/a,b', { format })).toMatchObject({
      format,
      entries: [{ value }],
    });
  });

  test.each([
    ['plain', '{"value":"bad.test"}', /Change the format to JSON/],
    ['json', 'bad.test', /isn’t JSON/],
  ])('%s is refused for %s', async (format, text, messagePattern) => {
    await expect(parseIocText(text, { format })).rejects.toThrow(messagePattern);
  });
});

test.each([
  ['Latin-1', Buffer.from('münchen.test\n', 'latin1'), /isn’t UTF-8/],
  ['UTF-16', Buffer.from('\ufeffbad.test', 'utf16le'), /UTF-16/],
  ['UTF-16 without a BOM', Buffer.from('bad.test', 'utf16le').swap16(), /UTF-16/],
  ['a zip archive', Buffer.from('PK\x03\x04\x14\0\0\0full.csv'), /zip archive/],
  ['a workbook', Buffer.from('PK\x03\x04\x14\0\0\0xl/workbook.xml'), /spreadsheet/],
  ['a gzip archive', gzipSync('bad.test'), /gzip/],
  ['a PDF', Buffer.from('%PDF-1.7\n'), /PDF/],
  ['rich text', Buffer.from('{\\rtf1\\ansi bad.test}'), /rich text/],
  ['an image', Buffer.from('\x89PNG\r\n\x1a\n\0\0\0\r', 'latin1'), /isn’t a text file/],
  ['a web page', Buffer.from('\n<!DOCTYPE html>\n<p>\nbad.test\n</p>'), /web page/],
  ['XML', Buffer.from('<?xml version="1.0"?>\n<output/>'), /XML/],
])('%s is refused with its cause', async (_description, bytes, messagePattern) => {
  const error = await parseIocFile(bytes, { maxEntryCount: 10 }).catch((reason) => reason);

  expect(error).toBeInstanceOf(IocFileError);
  expect(error.message).toMatch(messagePattern);
});

describe('limits', () => {
  test('duplicates do not count towards the entry limit', async () => {
    const file = await parseIocText(`${createLines(1000)}\n${createLines(1000)}`, { maxEntryCount: 1000 });

    expect(file.entries).toHaveLength(1000);
  });

  test.each([
    ['entries', () => createLines(1001), /limit of 1,000 entries/],
    ['regexes', () => createLines(MAX_REGEX_COUNT + 1, (index) => `/kit-${index}/`), /limit of 50 regexes/],
    ['bytes', () => 'a'.repeat(MAX_FILE_BYTE_COUNT + 1), /limit of 50 MB/],
    ['lines', () => '\n'.repeat(MAX_LINE_COUNT + 1), /limit of 2,000,000 lines/],
    [
      'characters in a line',
      () => `a.test\n${'a'.repeat(MAX_LINE_LENGTH + 1)}`,
      /Line 2 .* 100,000 characters/,
    ],
  ])('a file with too many %s is refused', async (_description, createText, messagePattern) => {
    await expect(parseIocText(createText(), { maxEntryCount: 1000 })).rejects.toThrow(messagePattern);
  });
});

describe('a file that takes many time slices', () => {
  const texts = [
    ['plain', createLines(2000)],
    ['csv', `value,note\n${createLines(2000)}`],
    ['json', JSON.stringify(createLines(2000).split('\n'))],
  ];

  beforeEach(() => {
    let time = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (time += 0.1));
  });
  afterEach(() => jest.restoreAllMocks());

  test.each(texts)('reports rising progress up to 1 (%s)', async (_format, text) => {
    const fractions = [];

    await parseIocText(text, { onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions.length).toBeGreaterThan(5);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  test.each(texts)('stops when a timer aborts its signal (%s)', async (_format, text) => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);

    await expect(parseIocText(text, { signal: controller.signal })).rejects.toMatchObject({
      name: 'AbortError',
    });
  });
});
