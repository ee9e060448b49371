import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FilePick, FileStore } from '../FileStore';

const SHARED_DIRECTORY_NAME = 'shared-files';

export const deviceFileStore: FileStore = {
  async pickFile(maxByteCount) {
    // Android would copy on the main thread, before the size is known, and `File` reads its content URI directly.
    const copyToCacheDirectory = Platform.OS === 'ios';
    // Providers report IOC files under too many MIME types to filter by type.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory });
    const asset = assets?.[0];
    if (!asset) return { status: 'cancelled' };

    const file = new File(asset.uri);
    try {
      return await readFile(file, asset.name, asset.size ?? file.size, maxByteCount);
    } finally {
      // Without a copy, `file` is the user's own document.
      if (copyToCacheDirectory) file.delete();
    }
  },

  async shareFile({ name, mimeType, writeContent }) {
    // One directory per share, so that a second export does not overwrite a file that is still being read.
    const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME, randomUUID());
    directory.create({ intermediates: true });
    try {
      const file = new File(directory, name);
      file.create();
      await writeContent((text) => file.write(text, { append: true }));
      // This can resolve before the receiving app has read the file, so the file stays until `deleteSharedFiles`.
      await shareAsync(file.uri, { mimeType });
    } catch (error) {
      directory.delete();
      throw error;
    }
  },

  async deleteSharedFiles() {
    const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};

async function readFile(
  file: File,
  name: string,
  reportedByteCount: number,
  maxByteCount: number,
): Promise<FilePick> {
  if (reportedByteCount > maxByteCount) return { status: 'tooLarge', name, byteCount: reportedByteCount };
  const bytes = await file.bytes();
  // A cloud provider can report no size for a file that it has not downloaded yet.
  if (bytes.length > maxByteCount) return { status: 'tooLarge', name, byteCount: bytes.length };
  return { status: 'picked', name, bytes };
}
