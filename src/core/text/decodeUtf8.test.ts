import { decodeUtf8 } from './decodeUtf8';

test('a leading BOM is dropped', async () => {
  expect(await decodeUtf8(Buffer.from('\ufeffé'))).toBe('é');
});

test('characters that straddle two chunks are kept', async () => {
  const text = 'é€😀\ufeff!'.repeat(30_000);

  expect(await decodeUtf8(Buffer.from(text))).toBe(text);
});

test.each([
  ['Latin-1', Buffer.from('café au lait', 'latin1')],
  ['a character that is cut off', Buffer.from('a€').subarray(0, 3)],
])('%s gives null', async (_description, bytes) => {
  expect(await decodeUtf8(bytes)).toBeNull();
});
