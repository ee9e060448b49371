export interface FetchInit {
  method?: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** The part of a WHATWG Response that the app uses. */
export interface FetchResponse {
  status: number;
  /** Name and value pairs. Several Set-Cookie values may arrive joined by commas. */
  headers: Iterable<[string, string]>;
  body: { getReader(): ReadableStreamDefaultReader<Uint8Array> } | null;
}

/** Sends exactly one request: it follows no redirect and neither stores nor adds cookies. */
export type FetchFunction = (url: string, init: FetchInit) => Promise<FetchResponse>;
