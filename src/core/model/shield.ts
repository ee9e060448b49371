import type { Verdict } from './scan';

export interface ShieldConfig {
  enabled: boolean;
  followUpWifiOnly: boolean;
  expandShortLinks: boolean;
  /** Android package names. */
  ignoredApps: string[];
}

export const DEFAULT_SHIELD_CONFIG: ShieldConfig = {
  enabled: false,
  followUpWifiOnly: false,
  expandShortLinks: false,
  ignoredApps: [],
};

export type ShieldState =
  'unavailable' | 'off' | 'needsAccess' | 'accessRevoked' | 'disconnected' | 'alertsBlocked' | 'on';

/** The states in which the shield stopped working without the user switching it off in Pretap. */
export const SHIELD_OUTAGES = ['accessRevoked', 'disconnected'] as const;
export type ShieldOutage = (typeof SHIELD_OUTAGES)[number];

/** `pending` until access is first seen, which tells a grant that is still to come from a revoked one. */
export const ACCESS_STATES = ['pending', 'granted', 'revoked'] as const;
export type AccessState = (typeof ACCESS_STATES)[number];

/** What went wrong since the user last dismissed the notice on the Shield screen. */
export interface IncidentCounts {
  /** Notifications that overflowed the listener's queue. */
  droppedCount: number;
  /** Links that could not be fully checked, or whose alert could not be presented. */
  failedCount: number;
  /** Links whose result could not be written to the database. */
  unsavedCount: number;
}

export const NO_INCIDENTS: IncidentCounts = { droppedCount: 0, failedCount: 0, unsavedCount: 0 };

/** What the shield records itself. `ShieldConfig` is what the user sets. */
export interface ShieldStatus extends IncidentCounts {
  accessState: AccessState;
  /** The outage that a status alert has announced, until the shield works again. */
  reportedOutage: ShieldOutage | null;
  dedupeSalt: string;
  /** The scan that each alert slot last showed. */
  alertSlotScanIds: (string | null)[];
  nextAlertSlot: number;
}

export interface TrustedHost {
  /** Lowercase ASCII, as in `ParsedUrl.hostname`. */
  host: string;
  createdAt: number;
}

export interface SeenLink {
  hash: string;
  verdict: Verdict;
  seenAt: number;
}

export interface LinkCounts {
  checkedCount: number;
  warningCount: number;
}

export interface DailyAppCounts extends LinkCounts {
  /** The local date, as `yyyy-MM-dd`. */
  day: string;
  sourceApp: string;
  lastCheckedAt: number;
}

export const SHIELD_JOB_KINDS = ['shortLink', 'followUp'] as const;
export type ShieldJobKind = (typeof SHIELD_JOB_KINDS)[number];

/** Stored work that needs a network. */
export interface ShieldJob {
  id: string;
  kind: ShieldJobKind;
  /** The dynamic scan to run. Set for `followUp` only. */
  scanId: string | null;
  /** The link to expand. Set for `shortLink` only. */
  url: string | null;
  sourceApp: string;
  attemptCount: number;
  dueAt: number;
}
