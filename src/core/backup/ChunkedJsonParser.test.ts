import fc from 'fast-check';
import { ChunkedJsonParser } from './ChunkedJsonParser';

function parseInChunks(text, chunkLength) {
  const parser = new ChunkedJsonParser();
  for (let start = 0; start < text.length; start += chunkLength) {
    parser.appendChunk(text.slice(start, start + chunkLength));
  }
  return parser.getDocument();
}

const syntaxText = fc.string({ unit: fc.constantFrom(...'"\\[]{},: a\n') });
const jsonValue = fc.oneof(syntaxText, fc.jsonValue(), fc.record({ text: syntaxText }));
const jsonText = fc
  .tuple(fc.dictionary(syntaxText, fc.oneof(jsonValue, fc.array(jsonValue))), fc.constantFrom(0, 2))
  .map(([document, indent]) => JSON.stringify(document, null, indent));

test('any object, split anywhere, parses as JSON.parse does', () => {
  fc.assert(
    fc.property(jsonText, fc.integer({ min: 1, max: 40 }), (text, chunkLength) => {
      expect(parseInChunks(text, chunkLength)).toEqual(JSON.parse(text));
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('every truncation of a document is a syntax error', () => {
  const text = '{"a":[{"b":"]}"},{"c":[1]}],"d":[]}';
  for (let length = 0; length < text.length; length += 1) {
    expect(() => parseInChunks(text.slice(0, length), 5)).toThrow();
  }
});

test.each(['{"a":[{},]}', '{"a":[{}{}]}', '{"a":[,{}]}', '{"a":[{}}}', '{"a":[{]}]}', '{"a":[]}{}'])(
  'invalid JSON is rejected: %s',
  (text) => {
    expect(() => parseInChunks(text, 1)).toThrow();
    expect(() => parseInChunks(text, 100)).toThrow();
  },
);

test('a value that never ends is rejected before the end of the input', () => {
  expect(() => new ChunkedJsonParser().appendChunk(`{"a":"${'x'.repeat(8_000_001)}`)).toThrow(
    'MAX_PENDING_LENGTH',
  );
});
