import { TimeSlicer } from '../../async/TimeSlicer';

/** Between two time slices of a parse, reports progress and checks for cancellation. */
export class ParseSlicer extends TimeSlicer {
  constructor(
    private readonly signal: AbortSignal | undefined,
    private readonly onProgress: ((fraction: number) => void) | undefined,
  ) {
    super();
  }

  /** `fraction` is the share of the records that have been read. Rejects if `signal` has been aborted. */
  override async yieldNow(fraction?: number): Promise<void> {
    if (fraction !== undefined) this.onProgress?.(fraction);
    await super.yieldNow();
    this.throwIfAborted();
  }

  /** React Native's AbortSignal has neither `throwIfAborted` nor `reason`. */
  throwIfAborted(): void {
    if (!this.signal?.aborted) return;
    throw Object.assign(new Error('Parsing was aborted through `signal`.'), { name: 'AbortError' });
  }
}
