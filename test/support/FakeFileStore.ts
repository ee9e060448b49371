import type { FilePick, FileStore, SharedFile } from '../../src/platform/FileStore';

export class FakeFileStore implements FileStore {
  private nextFile: { name: string; bytes: Uint8Array } | null = null;

  /** Every file that reached the share sheet. */
  readonly sharedFiles: { name: string; text: string }[] = [];
  /** How many shared files are still in the cache. */
  cachedFileCount = 0;

  /** Sets what the user picks next. Without it, the user cancels the picker. */
  setNextFile(name: string, content: string | Uint8Array): void {
    this.nextFile = { name, bytes: typeof content === 'string' ? Buffer.from(content) : content };
  }

  async pickFile(maxByteCount: number): Promise<FilePick> {
    const file = this.nextFile;
    this.nextFile = null;
    if (!file) return { status: 'cancelled' };
    if (file.bytes.length > maxByteCount) {
      return { status: 'tooLarge', name: file.name, byteCount: file.bytes.length };
    }
    return { status: 'picked', ...file };
  }

  async shareFile({ name, writeContent }: SharedFile): Promise<void> {
    const chunks: string[] = [];
    await writeContent((text) => chunks.push(text));
    this.sharedFiles.push({ name, text: chunks.join('') });
    this.cachedFileCount += 1;
  }

  async deleteSharedFiles(): Promise<void> {
    this.cachedFileCount = 0;
  }
}
