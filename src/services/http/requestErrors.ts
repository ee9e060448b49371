import type { ScanErrorCode } from '../../core/model/scan';
import type { Deadline } from './Deadline';

/** A request that got no complete answer. `message` is the transport's text: never show it, it can hold a link. */
export class RequestError extends Error {
  override readonly name = 'RequestError';
}

// Transports report untyped strings. Each pattern lists OkHttp's, then iOS's, then Node's wording.
// DNS and connection patterns come first, because those messages quote the host name.
const ERROR_PATTERNS: [ScanErrorCode, RegExp][] = [
  [
    'offline',
    /Network is unreachable|connection appears to be offline|data connection is not currently|ENETUNREACH|ENETDOWN/i,
  ],
  [
    'dns',
    /Unable to resolve host|UnknownHostException|specified hostname could not be found|ENOTFOUND|EAI_AGAIN/i,
  ],
  ['timeout', /SocketTimeoutException|timed out|ETIMEDOUT|(^|: )timeout$/i],
  ['connection', /Failed to connect to|unexpected end of stream|Connection reset|ECONNREFUSED|ECONNRESET/i],
  [
    'certificate',
    /CertPathValidator|SSLPeerUnverified|Chain validation failed|Hostname \S+ not verified|certificate|\bCERT_/i,
  ],
];

/** Classifies what a request or a body read threw. An aborted `deadline` takes precedence over the error. */
export function classifyRequestError(error: unknown, deadline?: Deadline): ScanErrorCode {
  if (deadline?.abortReason) return deadline.abortReason;
  if (!(error instanceof RequestError)) return 'unexpected';
  return ERROR_PATTERNS.find(([, pattern]) => pattern.test(error.message))?.[0] ?? 'connection';
}

/** Keeps the messages of the `cause` chain, where axios and Expo put the transport's own text. */
export function convertToRequestError(error: unknown): RequestError {
  const messages: string[] = [];
  let cause = error;
  while (typeof cause === 'object' && cause !== null && messages.length < 5) {
    messages.push(String((cause as Error).message));
    cause = (cause as Error).cause;
  }
  return new RequestError(messages.join(': ') || String(error));
}

const ERROR_DESCRIPTIONS: Record<ScanErrorCode, string> = {
  timeout: 'The site took too long to answer.',
  offline: 'Your phone is offline, so the site couldn’t be reached.',
  dns: 'No site was found at this address. It may have been taken down, or your connection may be off.',
  connection: 'The site refused the connection or dropped it.',
  certificate: 'The site’s security certificate isn’t valid, so Pretap didn’t connect.',
  cancelled: 'You cancelled this before it finished.',
  interrupted: 'Pretap was closed before this finished.',
  unexpected: 'Something went wrong before this finished.',
};

/** One sentence for the user. It fits a scan and a feed refresh. */
export function describeErrorCode(errorCode: ScanErrorCode): string {
  return ERROR_DESCRIPTIONS[errorCode];
}
