import type { ServiceContext } from '../ServiceContext';

/** With no job to wake for, the background task still runs this often, to notice a listener that stopped. */
export const HEALTH_CHECK_INTERVAL_MS = 6 * 60 * 60_000;
/** If the process dies during a job, the job resumes after this delay. */
const RECOVERY_DELAY_MS = 2 * 60_000;

export interface QueueOutlook {
  /** When the first waiting job is due. Infinity if none waits. */
  nextDueAt: number;
  hasRunningJobs: boolean;
  isNetworkUsable: boolean;
  requiresWifi: boolean;
}

/** Wakes the job queue: with a timer while this process lives, and through `WakeScheduler` if it does not. */
export class WakeTimer {
  private timer: ReturnType<typeof setTimeout> | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly onDue: () => void,
  ) {}

  scheduleWake({ nextDueAt, hasRunningJobs, isNetworkUsable, requiresWifi }: QueueOutlook): void {
    const { clock, wakeScheduler } = this.context;
    const dueDelayMs = Math.max(0, nextDueAt - clock.now());
    this.clearTimer();
    if (isNetworkUsable && dueDelayMs < Infinity) this.timer = setTimeout(this.onDue, dueDelayMs);

    const delayMs = hasRunningJobs ? Math.min(dueDelayMs, RECOVERY_DELAY_MS) : dueDelayMs;
    wakeScheduler.scheduleWake(
      delayMs < Infinity
        ? { requiresWifi, delayMs }
        : { requiresWifi: false, delayMs: HEALTH_CHECK_INTERVAL_MS },
    );
  }

  cancelWake(): void {
    this.clearTimer();
    this.context.wakeScheduler.cancelWake();
  }

  clearTimer(): void {
    if (this.timer !== null) clearTimeout(this.timer);
    this.timer = null;
  }
}
