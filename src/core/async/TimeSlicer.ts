import { yieldToEventLoop } from './yieldToEventLoop';

/** On React Native a yield costs about a frame, so shorter slices would spend most of their time waiting. */
const SLICE_DURATION_MS = 24;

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
