import { TimeSlicer } from './TimeSlicer';

/** Between two time slices of a long task, reports progress and checks for cancellation. */
export class ProgressSlicer extends TimeSlicer {
  constructor(
    private readonly signal: AbortSignal | undefined,
    private readonly onProgress: ((fraction: number) => void) | undefined,
  ) {
    super();
  }

  /** `fraction` is the share of the work that is done. Rejects if `signal` has been aborted. */
  override async yieldNow(fraction?: number): Promise<void> {
    if (fraction !== undefined) this.onProgress?.(fraction);
    await super.yieldNow();
    this.throwIfAborted();
  }

  /** React Native's AbortSignal has neither `throwIfAborted` nor `reason`. */
  throwIfAborted(): void {
    if (!this.signal?.aborted) return;
    throw Object.assign(new Error('The task was aborted through `signal`.'), { name: 'AbortError' });
  }
}
