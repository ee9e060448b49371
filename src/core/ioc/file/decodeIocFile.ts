import type { TimeSlicer } from '../../async/TimeSlicer';
import { decodeUtf8 } from '../../text/decodeUtf8';
import { IocFileError } from '../IocFileError';
import { MAX_FILE_BYTE_COUNT } from '../limits';

const HEAD_BYTE_COUNT = 2048;
const OPENING_FENCE_PATTERN = /^(\s{0,100})```\w*(?=[\r\n])/;
const SPREADSHEET_MESSAGE = 'This is a spreadsheet. Save it as “CSV UTF-8” and use that file.';
const NOT_A_LIST_ADVICE = 'Use a plain text, CSV or JSON file.';

/** What people pick by mistake, recognized by its first bytes read as Latin-1. The first match wins. */
const FOREIGN_FILE_SIGNATURES: [RegExp, string][] = [
  [/^PK\x03\x04[^]*(?:xl\/|spreadsheet)/, SPREADSHEET_MESSAGE],
  [
    /^PK\x03\x04[^]*\[Content_Types\]|^\xd0\xcf\x11\xe0/,
    'This is an Excel or Word file. Save it as “CSV UTF-8” or plain text and use that file.',
  ],
  [/^PK\x03\x04/, 'This is a zip archive. Unzip it and use the file inside.'],
  [/^\x1f\x8b/, 'This is a gzip archive. Unpack it and use the file inside.'],
  [/^%PDF-/, `This is a PDF. ${NOT_A_LIST_ADVICE}`],
  [/^\{\\rtf/, 'This is a rich text document. Save it as plain text and use that file.'],
  [
    /^(?:\xff\xfe|\xfe\xff|(?:[^\0]\0){4}|(?:\0[^\0]){4})/,
    'This file is saved as UTF-16 (“Unicode”). Save it as UTF-8 and try again.',
  ],
  [/\0/, `This isn’t a text file. ${NOT_A_LIST_ADVICE}`],
  [
    /^(?:\xef\xbb\xbf)?\s*(?:<\?xml[^>]*>\s*)?<(?:!doctype html|!--|(?:html|head|body|meta|title|script|div|h1|br|p)[\s/>])/i,
    'This is a web page, not a list. Use the link to the raw text, CSV or JSON file.',
  ],
  [/^(?:\xef\xbb\xbf)?\s*<(?:\?xml|[a-z][\w-]*(?::\w+)?[\s>])/i, `This is an XML file. ${NOT_A_LIST_ADVICE}`],
];

/** A list copied from a chat or a wiki comes inside a Markdown code fence. Line numbers stay as they are. */
function removeCodeFence(text: string): string {
  const opening = OPENING_FENCE_PATTERN.exec(text);
  if (!opening) return text;
  const content = `${opening[1]}${text.slice(opening[0].length)}`.trimEnd();
  return content.endsWith('```') ? content.slice(0, -'```'.length) : content;
}

/** Returns the text of a file, or rejects with an `IocFileError` that says what the file is instead. */
export async function decodeIocFile(bytes: Uint8Array, slicer: TimeSlicer): Promise<string> {
  if (bytes.length > MAX_FILE_BYTE_COUNT) {
    throw new IocFileError(`This file is over the limit of ${MAX_FILE_BYTE_COUNT / 1024 / 1024} MB.`);
  }
  const head = String.fromCharCode(...bytes.subarray(0, HEAD_BYTE_COUNT));
  const foreignFileMessage = FOREIGN_FILE_SIGNATURES.find(([signature]) => signature.test(head))?.[1];
  if (foreignFileMessage) throw new IocFileError(foreignFileMessage);
  const text = await decodeUtf8(bytes, slicer);
  if (text === null) throw new IocFileError('This file isn’t UTF-8 text. Save it as UTF-8 and try again.');
  return removeCodeFence(text);
}
