/** `POST /fetch` takes this as JSON. The upstream body is streamed back; a failure is a 502 with its message. */
export interface ProxyFetchRequest {
  url: string;
  method?: string;
  headers?: Record<string, string>;
}

/** Sent in `UPSTREAM_HEAD_HEADER` as URI-encoded JSON, since a browser hides redirects and Set-Cookie. */
export interface UpstreamHead {
  status: number;
  headers: [string, string][];
}

export const UPSTREAM_HEAD_HEADER = 'X-Upstream-Head';
