import type { WakeRequest } from '../../platform/WakeScheduler';
import type { ServiceContext } from '../ServiceContext';

/** With no job to wake for, the background task still runs this often, to notice a listener that stopped. */
export const HEALTH_CHECK_INTERVAL_MS = 6 * 60 * 60_000;
/** If the process dies during a job, the job resumes after this delay. */
const RECOVERY_DELAY_MS = 2 * 60_000;
/** Android penalizes an app that schedules jobs hundreds of times a minute, as a burst of links would. */
const THROTTLE_INTERVAL_MS = 5_000;

interface QueueState {
  /** The time until the first waiting job is due. Infinity if none waits. */
  dueDelayMs: number;
  hasRunningJobs: boolean;
  isNetworkUsable: boolean;
  requiresWifi: boolean;
}

/** Wakes the job queue: with a timer while this process lives, and through `WakeScheduler` if it does not. */
export class WakeTimer {
  private timer: ReturnType<typeof setTimeout> | null = null;
  private lastRequest: (WakeRequest & { sentAt: number }) | null = null;
  private deferredRequest: WakeRequest | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly onDue: () => void,
  ) {}

  scheduleWake({ dueDelayMs, hasRunningJobs, isNetworkUsable, requiresWifi }: QueueState): void {
    this.clearTimer();
    if (isNetworkUsable && dueDelayMs < Infinity) this.timer = setTimeout(this.onDue, dueDelayMs);

    const delayMs = hasRunningJobs ? Math.min(dueDelayMs, RECOVERY_DELAY_MS) : dueDelayMs;
    this.deferredRequest =
      delayMs < Infinity
        ? { requiresWifi, delayMs }
        : { requiresWifi: false, delayMs: HEALTH_CHECK_INTERVAL_MS };
    if (!this.isCoveredByLastRequest(this.deferredRequest)) this.flushRequest();
  }

  /** Sends a throttled request. Until then, the earlier one wakes the task sooner than necessary. */
  flushRequest(): void {
    if (!this.deferredRequest) return;
    this.context.wakeScheduler.scheduleWake(this.deferredRequest);
    this.lastRequest = { ...this.deferredRequest, sentAt: this.context.clock.now() };
    this.deferredRequest = null;
  }

  cancelWake(): void {
    this.clearTimer();
    this.lastRequest = null;
    this.deferredRequest = null;
    this.context.wakeScheduler.cancelWake();
  }

  clearTimer(): void {
    if (this.timer !== null) clearTimeout(this.timer);
    this.timer = null;
  }

  private isCoveredByLastRequest({ requiresWifi, delayMs }: WakeRequest): boolean {
    const last = this.lastRequest;
    if (!last || Math.abs(this.context.clock.now() - last.sentAt) >= THROTTLE_INTERVAL_MS) return false;
    if (delayMs === HEALTH_CHECK_INTERVAL_MS) return true;
    return requiresWifi === last.requiresWifi && delayMs > last.delayMs - THROTTLE_INTERVAL_MS;
  }
}
