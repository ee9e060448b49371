export interface HeaderCheck {
  /** The header's name, such as `Strict-Transport-Security`. */
  name: string;
  /** `ineffective`: sent with a value that gives no protection, such as `max-age=0`. */
  status: 'present' | 'missing' | 'ineffective';
  value: string | null;
  /** What this result means, in the user's words. */
  explanation: string;
}

/** A cookie's value is never kept. */
export interface CookieSummary {
  name: string;
  host: string;
  isSecure: boolean;
  isHttpOnly: boolean;
  sameSite: string | null;
}

export interface TrackerSummary {
  company: string;
  /** In the user's words: "Advertising", "Analytics". */
  purpose: string;
  hosts: string[];
  resourceCount: number;
}

/**
 * - `executed`: the page ran in the sandbox.
 * - `skipped`: an automatic follow-up, which never runs scripts.
 * - `failed`: the sandbox crashed, timed out or was unavailable.
 * - `noPage`: there was no HTML page to run.
 */
export type ScriptExecution = 'executed' | 'skipped' | 'failed' | 'noPage';

export interface VisitRestriction {
  kind: 'privateNetwork' | 'iocListed' | 'originOnly' | 'unsupportedScheme';
  /** What was left out and why, in the user's words. */
  explanation: string;
}

export interface VisitReport {
  /** The URL of the page that was analysed. Null if no final page was reached. */
  finalUrl: string | null;
  pageTitle: string | null;
  headers: HeaderCheck[];
  cookies: CookieSummary[];
  trackers: TrackerSummary[];
  contactedHosts: string[];
  scriptExecution: ScriptExecution;
  /** True if the page was longer than the body limit and only its start was analysed. */
  isBodyTruncated: boolean;
  restriction: VisitRestriction | null;
}
