const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * BYTES_PER_KB;

/** "12 KB", "3.4 MB" or "50 MB". */
export function formatByteCount(byteCount: number): string {
  if (byteCount < BYTES_PER_MB) return `${Math.ceil(byteCount / BYTES_PER_KB)} KB`;
  return `${Number((byteCount / BYTES_PER_MB).toFixed(1))} MB`;
}
