import type { FetchResponse } from '../../platform/FetchFunction';
import { rejectOnAbort } from './Deadline';

export interface BodyOptions {
  maxBytes: number;
  /** `totalBytes` is null when the server did not declare the decoded length. */
  onProgress?: (receivedBytes: number, totalBytes: number | null) => void;
}

export interface ResponseBody {
  /** At most `maxBytes` long. */
  bytes: Uint8Array;
  /** `cutOff`: the request was aborted, the connection dropped, or fewer bytes arrived than were declared. */
  status: 'complete' | 'overLimit' | 'cutOff';
}

/** A response whose body is still unread. Always call `readBody` or `close`, or the download continues. */
export class HttpResponse {
  readonly status: number;
  /** By lowercase name. Repeated headers are joined with ", ". */
  readonly headers: ReadonlyMap<string, string>;

  constructor(
    private readonly response: FetchResponse,
    private readonly signal: AbortSignal,
    /** Ends the request. With expo/fetch only an abort does that; cancelling the stream does not. */
    readonly close: () => void,
  ) {
    this.status = response.status;
    this.headers = collectHeaders(response.headers);
  }

  /** The Content-Length, unless the body is compressed, in which case it does not count the bytes we read. */
  get declaredByteCount(): number | null {
    const contentLength = this.headers.get('content-length') ?? '';
    const isEncoded = (this.headers.get('content-encoding') ?? 'identity') !== 'identity';
    return !isEncoded && /^\d+$/.test(contentLength) ? Number(contentLength) : null;
  }

  /** Never rejects: a failure gives the bytes read so far with the status `cutOff`. */
  async readBody({ maxBytes, onProgress }: BodyOptions): Promise<ResponseBody> {
    const chunks: Uint8Array[] = [];
    const totalBytes = this.declaredByteCount;
    let receivedBytes = 0;
    let hasFailed = false;
    try {
      const reader = this.response.body?.getReader();
      while (reader && receivedBytes <= maxBytes) {
        const { done, value } = await rejectOnAbort(reader.read(), this.signal);
        if (done) break;
        chunks.push(value.subarray(0, maxBytes - receivedBytes));
        receivedBytes += value.length;
        onProgress?.(receivedBytes, totalBytes);
      }
    } catch {
      hasFailed = true;
    } finally {
      this.close();
    }
    const bytes = concatenateChunks(chunks);
    if (receivedBytes > maxBytes) return { bytes, status: 'overLimit' };
    // expo/fetch can report a reset in mid-body as a normal end.
    return { bytes, status: hasFailed || receivedBytes < (totalBytes ?? 0) ? 'cutOff' : 'complete' };
  }
}

function collectHeaders(entries: Iterable<[string, string]>): Map<string, string> {
  const headers = new Map<string, string>();
  for (const [name, value] of entries) {
    const key = name.toLowerCase();
    headers.set(key, headers.has(key) ? `${headers.get(key)}, ${value}` : value);
  }
  return headers;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
