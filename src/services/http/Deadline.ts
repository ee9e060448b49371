/** One timeout over a whole operation, which can also be cancelled. Call `dispose` when the operation ends. */
export class Deadline {
  private readonly controller = new AbortController();
  private readonly timer: ReturnType<typeof setTimeout>;
  private readonly expiryTime: number;
  private reason: 'timeout' | 'cancelled' | null = null;

  /** An abort of `parentSignal` cancels the operation. */
  constructor(
    readonly timeoutMs: number,
    parentSignal?: AbortSignal,
  ) {
    this.expiryTime = performance.now() + timeoutMs;
    this.timer = setTimeout(() => this.abort('timeout'), timeoutMs);
    if (parentSignal?.aborted) this.cancel();
    parentSignal?.addEventListener('abort', () => this.cancel());
  }

  get signal(): AbortSignal {
    return this.controller.signal;
  }

  /** Why `signal` aborted, or null. React Native's AbortSignal has no `reason`. */
  get abortReason(): 'timeout' | 'cancelled' | null {
    return this.reason;
  }

  getRemainingMs(): number {
    return Math.max(0, this.expiryTime - performance.now());
  }

  cancel(): void {
    this.abort('cancelled');
  }

  dispose(): void {
    clearTimeout(this.timer);
  }

  private abort(reason: 'timeout' | 'cancelled'): void {
    this.reason ??= reason;
    this.controller.abort();
  }
}

/** Settles as `promise` does, or rejects as soon as `signal` aborts. */
export function rejectOnAbort<Result>(promise: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new Error('The operation was aborted'));
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', handleAbort));
  });
}
