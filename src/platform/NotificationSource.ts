export interface IncomingNotification {
  /** The Android package name. */
  sourceApp: string;
  title: string;
  /** Every other text of the notification, one part a line. */
  text: string;
  postedAt: number;
}

export type NotificationHandler = (notification: IncomingNotification) => Promise<void>;

export interface NotificationFilter {
  enabled: boolean;
  ignoredApps: string[];
}

export interface NotificationSource {
  /** False on iOS, which lets no app read another app's notifications. */
  readonly isSupported: boolean;
  /** Pretap's own package name. */
  readonly ownPackageName: string;
  /** Delivers queued and future notifications to `handler`, in order, without waiting for each to finish. */
  start(handler: NotificationHandler): void;
  stop(): void;
  /** Delivers what is queued now, and resolves when every handler call in progress has settled. */
  drainQueue(): Promise<void>;
  /** Returns how many notifications overflowed the queue since the last call. */
  takeDroppedCount(): number;
  /** Stored outside JS, so that filtered notifications are not read and start no JS. */
  setFilter(filter: NotificationFilter): void;
  isAccessGranted(): boolean;
  isListenerConnected(): boolean;
  requestRebind(): void;
  openAccessSettings(): Promise<void>;
}
