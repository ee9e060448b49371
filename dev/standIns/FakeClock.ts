import type { Clock } from '../../src/platform/Clock';

/** Real time plus an offset that a test can move. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  now(): number {
    return Date.now() + this.offsetMs;
  }

  advanceBy(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
