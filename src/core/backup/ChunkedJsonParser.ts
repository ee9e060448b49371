/** Matches up to the next bracket outside a string, or up to a string that the text so far does not close. */
const TEXT_BEFORE_BRACKET_PATTERN = /[^"[\]{}]*(?:"[^"\\]*(?:\\.[^"\\]*)*"[^"[\]{}]*)*/y;
/** Bounds one `JSON.parse` call. A record of an export is far shorter. */
const MAX_PENDING_LENGTH = 8_000_000;

const ROOT_DEPTH = 1;
const ARRAY_DEPTH = 2;

/**
 * Parses a JSON object whose bulk is arrays of records, a chunk at a time and in any formatting. One
 * `JSON.parse` of a large file would block the UI for seconds. This class only finds where records end;
 * all of the text still goes through `JSON.parse`, so invalid JSON throws a `SyntaxError`.
 */
export class ChunkedJsonParser {
  /** The root object's text, with the content of each array replaced by its index in `arrays`. */
  private outline = '';
  private readonly arrays: unknown[][] = [];
  private openArray: unknown[] | null = null;
  private depth = 0;
  /** The text that is in neither `outline` nor `arrays` yet. */
  private pendingText = '';
  private scannedLength = 0;

  appendChunk(chunk: string): void {
    const text = this.pendingText + chunk;
    let consumedLength = 0;
    let lastRecordEnd = 0;
    let index = findNextBracket(text, this.scannedLength);

    while (index < text.length && text[index] !== '"') {
      const bracket = text[index];
      this.depth += bracket === '[' || bracket === '{' ? 1 : -1;
      if (!this.openArray && bracket === '[' && this.depth === ARRAY_DEPTH) {
        this.outline += `${text.slice(consumedLength, index)}[${this.arrays.length}`;
        this.openArray = [];
        this.arrays.push(this.openArray);
        consumedLength = index + 1;
      } else if (this.openArray && this.depth === ARRAY_DEPTH) {
        lastRecordEnd = index + 1;
      } else if (this.openArray && this.depth === ROOT_DEPTH) {
        appendElements(this.openArray, text.slice(consumedLength, index));
        this.openArray = null;
        consumedLength = index;
      }
      index = findNextBracket(text, index + 1);
    }

    if (this.openArray && lastRecordEnd > consumedLength) {
      appendElements(this.openArray, text.slice(consumedLength, lastRecordEnd));
      consumedLength = lastRecordEnd;
    }
    this.pendingText = text.slice(consumedLength);
    this.scannedLength = index - consumedLength;
    if (this.pendingText.length + this.outline.length > MAX_PENDING_LENGTH) {
      throw new SyntaxError(`A JSON value is longer than MAX_PENDING_LENGTH=${MAX_PENDING_LENGTH}`);
    }
  }

  /** Call it after the last chunk. The root must be an object. */
  getDocument(): Record<string, unknown> {
    const root: object = JSON.parse(this.outline + this.pendingText);
    return Object.fromEntries(
      Object.entries(root).map(([key, value]) => [key, Array.isArray(value) ? this.arrays[value[0]] : value]),
    );
  }
}

function findNextBracket(text: string, startIndex: number): number {
  TEXT_BEFORE_BRACKET_PATTERN.lastIndex = startIndex;
  TEXT_BEFORE_BRACKET_PATTERN.test(text);
  return TEXT_BEFORE_BRACKET_PATTERN.lastIndex;
}

function appendElements(array: unknown[], elementsText: string): void {
  // After the first element, `elementsText` starts with a comma, so a placeholder stands before it.
  const elements: unknown[] =
    array.length === 0 ? JSON.parse(`[${elementsText}]`) : JSON.parse(`[null${elementsText}]`).slice(1);
  for (const element of elements) array.push(element);
}
