import type { Scan, Verdict } from './scan';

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

export interface HistoryFilter {
  kind: HistoryKind | null;
  verdict: Verdict | null;
  searchText: string;
}

export const NO_HISTORY_FILTER: HistoryFilter = { kind: null, verdict: null, searchText: '' };

export type ScanOutline = Pick<
  Scan,
  'id' | 'kind' | 'trigger' | 'status' | 'verdict' | 'score' | 'sourceApp'
>;

/** An event with what its row shows about the scan it refers to. */
export interface HistoryEntry extends HistoryEvent {
  /** Orders events that have the same `at`. */
  sequence: number;
  scan: ScanOutline | null;
  /** The automatic follow-up of a shield alert. */
  followUp: ScanOutline | null;
}

export function isScanEvent({ kind }: HistoryEvent): boolean {
  return kind === 'scan' || kind === 'shield_alert' || kind === 'open_anyway';
}
