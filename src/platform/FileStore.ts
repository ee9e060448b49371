export type FilePick =
  | { status: 'picked'; name: string; bytes: Uint8Array }
  | { status: 'tooLarge'; name: string; byteCount: number }
  | { status: 'cancelled' };

export interface SharedFile {
  name: string;
  mimeType: string;
  /** Writes the file's content through `appendText`, one chunk a call. */
  writeContent(appendText: (text: string) => void): Promise<void>;
}

export interface FileStore {
  /** Opens the document picker. A file over `maxByteCount` is not read. No copy stays in the cache. */
  pickFile(maxByteCount: number): Promise<FilePick>;
  /** Writes a temporary file and opens the system share sheet with it. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the temporary files of earlier `shareFile` calls. */
  deleteSharedFiles(): Promise<void>;
}
