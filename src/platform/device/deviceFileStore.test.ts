import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { nativeSharing } from '../../../test/phone/nativeModules/nativeSharing';
import { deviceFileStore } from './deviceFileStore';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

/** Returns the file that the picker hands over. */
function pickNext(content, size) {
  const file = new File(Paths.document, 'picked.txt');
  file.write(content);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: 'list.txt', size }],
  });
  return file;
}

function shareChunks(...chunks) {
  return deviceFileStore.shareFile({
    name: 'export.json',
    mimeType: 'application/json',
    writeContent: async (appendText) => chunks.forEach((chunk) => appendText(chunk)),
  });
}

afterEach(async () => {
  jest.restoreAllMocks();
  nativeSharing.reset();
  await deviceFileStore.deleteSharedFiles();
});

describe('pickFile', () => {
  test('returns the name and bytes of a file at the limit', async () => {
    pickNext('abc', 3);
    const { status, name, bytes } = await deviceFileStore.pickFile(3);
    expect([status, name, [...bytes]]).toEqual(['picked', 'list.txt', [97, 98, 99]]);
  });

  test('reports a cancelled picker', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await deviceFileStore.pickFile(3)).toEqual({ status: 'cancelled' });
  });

  test('does not read a file over the limit', async () => {
    pickNext('abcd', 4);
    const bytesSpy = jest.spyOn(File.prototype, 'bytes');
    expect(await deviceFileStore.pickFile(3)).toEqual({ status: 'tooLarge', name: 'list.txt', byteCount: 4 });
    expect(bytesSpy).not.toHaveBeenCalled();
  });

  test('refuses a file over the limit whose provider reported size 0', async () => {
    pickNext('abcd', 0);
    expect(await deviceFileStore.pickFile(3)).toMatchObject({ status: 'tooLarge', byteCount: 4 });
  });

  test('on Android, makes no copy and keeps the original', async () => {
    const original = pickNext('abc', 3);
    await deviceFileStore.pickFile(3);
    expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(false);
    expect(original.exists).toBe(true);
  });

  test('on iOS, deletes the cached copy', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const copy = pickNext('abc', 3);
    await deviceFileStore.pickFile(3);
    expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(true);
    expect(copy.exists).toBe(false);
  });
});

describe('shareFile', () => {
  const listSharedFiles = () => nativeSharing.state.sharedUris.map((uri) => new File(uri));

  test('leaves the whole file readable after the share sheet has closed', async () => {
    await shareChunks('{"a":', '"ü"}');
    expect(await listSharedFiles()[0].text()).toBe('{"a":"ü"}');
  });

  test('does not overwrite an earlier file of the same name', async () => {
    await shareChunks('first');
    await shareChunks('second');
    expect(listSharedFiles().map((file) => file.textSync())).toEqual(['first', 'second']);
  });

  test('neither shares nor keeps a partly written file', async () => {
    const share = deviceFileStore.shareFile({
      name: 'export.json',
      mimeType: 'application/json',
      async writeContent(appendText) {
        appendText('{');
        throw new Error('ENOSPC');
      },
    });
    await expect(share).rejects.toThrow('ENOSPC');
    expect(listSharedFiles()).toEqual([]);
    expect(new Directory(Paths.cache, 'shared-files').list()).toEqual([]);
  });

  test('deleteSharedFiles deletes the shared file', async () => {
    await shareChunks('{}');
    await deviceFileStore.deleteSharedFiles();
    expect(listSharedFiles()[0].exists).toBe(false);
  });
});
