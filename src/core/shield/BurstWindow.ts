/** Events closer together than this belong to one burst. */
export const BURST_GAP_MS = 5_000;
/** Bounds a burst, so that a steady stream of links cannot silence the shield for good. */
export const MAX_BURST_DURATION_MS = 60_000;

export class BurstWindow {
  private startedAt = -Infinity;
  private lastEventAt = -Infinity;
  private eventCount = 0;

  /** Returns the event's index in its burst: 0 if it starts a new one. */
  recordEvent(now: number): number {
    const isSameBurst =
      now >= this.lastEventAt &&
      now - this.lastEventAt < BURST_GAP_MS &&
      now - this.startedAt < MAX_BURST_DURATION_MS;
    if (!isSameBurst) {
      this.startedAt = now;
      this.eventCount = 0;
    }
    this.lastEventAt = now;
    return this.eventCount++;
  }

  /** Makes the next event start a new burst. */
  reset(): void {
    this.lastEventAt = -Infinity;
  }
}
