import { yieldToEventLoop } from './yieldToEventLoop';

/**
 * React Native runs timers once a frame, so a slice that ends just inside one loses little time. Two slices
 * can run back to back, where one loop ends and the next begins, and must still stay under 50 ms.
 */
const SLICE_DURATION_MS = 14;

/** Splits a long loop by elapsed time: `if (slicer.isYieldDue()) await slicer.yieldNow();` */
export class TimeSlicer {
  private sliceStartTime = performance.now();

  isYieldDue(): boolean {
    return performance.now() - this.sliceStartTime >= SLICE_DURATION_MS;
  }

  async yieldNow(): Promise<void> {
    await yieldToEventLoop();
    this.sliceStartTime = performance.now();
  }
}
