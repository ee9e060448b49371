import type { FileStore } from '../../src/platform/FileStore';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

const sharedFileUrls: string[] = [];

/** The browser's file chooser and downloads stand in for the document picker and the share sheet. */
export const browserFileStore: FileStore = {
  async pickFile(maxByteCount) {
    const file = await chooseFile();
    if (!file) return { status: 'cancelled' };
    if (file.size > maxByteCount) return { status: 'tooLarge', name: file.name, byteCount: file.size };
    return { status: 'picked', name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },

  async shareFile({ name, mimeType, writeContent }) {
    const chunks: string[] = [];
    await writeContent((text) => chunks.push(text));
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
    link.download = name;
    sharedFileUrls.push(link.href);
    link.click();
  },

  async deleteSharedFiles() {
    for (const url of sharedFileUrls.splice(0)) URL.revokeObjectURL(url);
  },
};
