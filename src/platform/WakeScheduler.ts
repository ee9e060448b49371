export interface WakeRequest {
  requiresWifi: boolean;
  delayMs: number;
}

/** Runs the shield's background task once a network is available, even after process death or a reboot. */
export interface WakeScheduler {
  /** Replaces any earlier request. */
  scheduleWake(request: WakeRequest): void;
  cancelWake(): void;
}
