import type { Verdict } from './scan';

export const HISTORY_KINDS = [
  'scan',
  'ioc_import',
  'ioc_edit',
  'feed_fetch',
  'shield_alert',
  'open_anyway',
] as const;
export type HistoryKind = (typeof HISTORY_KINDS)[number];

export interface HistoryEvent {
  id: string;
  kind: HistoryKind;
  /** A scan id for `scan`, `shield_alert` and `open_anyway`; an IOC list id for the other kinds. */
  refId: string | null;
  /** The normalized URL for events about a scan; otherwise a title such as "Imported “campaign.csv”". */
  summary: string;
  /** A second line for IOC and feed events, such as "6 entries". */
  detail: string | null;
  /** The displayed verdict of the scan, copied here so that the verdict filter uses an index. */
  verdict: Verdict | null;
  at: number;
}
