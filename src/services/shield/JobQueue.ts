import { Mutex } from 'async-mutex';
import type { ScanErrorCode } from '../../core/model/scan';
import { SHIELD_JOB_KINDS, type ShieldJob, type ShieldJobKind } from '../../core/model/shield';
import type { NetworkRequirement } from '../../core/shield/followUpState';
import { getRetryDelayMs, MAX_ATTEMPT_COUNT, MAX_RETRY_DELAY_MS } from '../../core/shield/retryPolicy';
import {
  deleteJob,
  deleteJobs,
  listNextJobs,
  updateJob,
  updateQueuedFollowUpScans,
} from '../../database/shieldJobRepository';
import type { ServiceContext } from '../ServiceContext';
import type { JobRunner } from './JobRunner';
import type { ShieldStore } from './ShieldStore';
import { WakeTimer } from './WakeTimer';

/** Per kind, so that slow follow-ups never delay a short link whose warning is still to come. */
export const MAX_CONCURRENT_JOBS = 2;
/** How long the queue pauses after a database error, which an immediate retry would repeat. */
const ERROR_PAUSE_MS = 60_000;

interface RunningJob {
  job: ShieldJob;
  abortController: AbortController;
  completion: Promise<void>;
}

/** Runs the stored jobs when the network allows. A job's row is deleted only after its last attempt. */
export class JobQueue {
  private readonly dispatchMutex = new Mutex();
  private readonly runningJobs = new Set<RunningJob>();
  private readonly wakeTimer: WakeTimer;
  private isStarted = false;
  private pausedUntil = 0;

  constructor(
    private readonly context: ServiceContext,
    private readonly store: ShieldStore,
    private readonly runner: JobRunner,
  ) {
    this.wakeTimer = new WakeTimer(context, () => void this.dispatchJobs());
  }

  start(): void {
    this.isStarted = true;
  }

  stop(): void {
    this.isStarted = false;
    this.wakeTimer.clearTimer();
  }

  /** Starts the jobs that can run now, and arranges to be woken for the rest. Never rejects. */
  dispatchJobs(): Promise<void> {
    return this.dispatchMutex.runExclusive(() => this.startDueJobs()).catch(() => this.pauseQueue());
  }

  /** Resolves when no job is running and none can start. */
  async drainJobs(): Promise<void> {
    await this.dispatchJobs();
    while (this.runningJobs.size > 0) {
      await Promise.race([...this.runningJobs].map(({ completion }) => completion));
      await this.dispatchMutex.waitForUnlock();
    }
    this.wakeTimer.flushRequest();
  }

  /** Deletes the jobs that the configuration does not allow, and aborts those of them that are running. */
  async cancelDisallowedJobs(): Promise<void> {
    const { database, clock } = this.context;
    const kinds = SHIELD_JOB_KINDS.filter((kind) => !this.isKindAllowed(kind));
    if (kinds.length === 0) return;
    await this.dispatchMutex.runExclusive(async () => {
      for (const { job, abortController } of this.runningJobs) {
        if (kinds.includes(job.kind)) abortController.abort();
      }
      const deletedCount = await database.write(async (session) => {
        if (kinds.includes('followUp')) {
          await updateQueuedFollowUpScans(session, {
            status: 'failed',
            errorCode: 'cancelled',
            error: 'The shield was turned off before it could visit this link.',
            finishedAt: clock.now(),
          });
        }
        return deleteJobs(session, kinds);
      });
      if (deletedCount > 0) await database.checkpoint();
    });
  }

  async getUnmetRequirement(): Promise<NetworkRequirement | null> {
    const { isOnline, isWifi } = await this.context.networkMonitor.getState();
    if (this.store.config.followUpWifiOnly && !(isOnline && isWifi)) return 'wifi';
    return isOnline ? null : 'network';
  }

  private isKindAllowed(kind: ShieldJobKind): boolean {
    const { enabled, expandShortLinks } = this.store.config;
    return enabled && (kind === 'followUp' || expandShortLinks);
  }

  private async startDueJobs(): Promise<void> {
    if (!this.isStarted) return;
    const { enabled, followUpWifiOnly } = this.store.config;
    if (!enabled) return this.wakeTimer.cancelWake();

    const isNetworkUsable = (await this.getUnmetRequirement()) === null;
    // Android would carry a running job over from Wi-Fi to mobile data.
    if (!isNetworkUsable) for (const { abortController } of this.runningJobs) abortController.abort();
    const waitingDelaysMs: number[] = [];
    for (const kind of SHIELD_JOB_KINDS) {
      if (!this.isKindAllowed(kind)) continue;
      const runningJobIds = [...this.runningJobs].flatMap(({ job }) => (job.kind === kind ? job.id : []));
      const freeSlotCount = MAX_CONCURRENT_JOBS - runningJobIds.length;
      if (freeSlotCount === 0) continue;
      const jobs = await this.context.database.read((session) =>
        listNextJobs(session, kind, runningJobIds, freeSlotCount),
      );
      if (!this.isStarted) return;
      for (const job of jobs) {
        const delayMs = Math.max(this.getDelayMs(job.dueAt), this.getDelayMs(this.pausedUntil));
        if (isNetworkUsable && delayMs === 0) this.startJob(job);
        else waitingDelaysMs.push(delayMs);
      }
    }
    this.wakeTimer.scheduleWake({
      dueDelayMs: Math.min(...waitingDelaysMs),
      hasRunningJobs: this.runningJobs.size > 0,
      isNetworkUsable,
      requiresWifi: followUpWifiOnly,
    });
  }

  /** A time further ahead than any retry means that the clock was set back, so it counts as due. */
  private getDelayMs(dueAt: number): number {
    const delayMs = dueAt - this.context.clock.now();
    return delayMs > 0 && delayMs <= MAX_RETRY_DELAY_MS ? delayMs : 0;
  }

  private startJob(job: ShieldJob): void {
    const abortController = new AbortController();
    const completion = this.runJob(job, abortController.signal)
      .catch(() => this.pauseQueue())
      .then(() => {
        this.runningJobs.delete(runningJob);
        return this.dispatchJobs();
      });
    const runningJob = { job, abortController, completion };
    this.runningJobs.add(runningJob);
  }

  private async runJob(job: ShieldJob, signal: AbortSignal): Promise<void> {
    // The attempt is stored before it is made, so that a page that kills the process is not retried forever.
    const attemptCount = job.attemptCount + 1;
    if (attemptCount > MAX_ATTEMPT_COUNT) return this.finishJob(job, 'interrupted');
    const isStored = await this.context.database.write(
      (session) => updateJob(session, job.id, { attemptCount }),
      { shouldNotify: false },
    );
    if (!isStored) return;

    const errorCode = await this.runner.attemptJob(job, signal).catch((): ScanErrorCode => 'unexpected');
    if (errorCode === null) return this.finishJob(job, null);
    if (signal.aborted || (await this.getUnmetRequirement())) {
      // Losing the network is not the site's failure, so it uses up no attempt. A cancelled job has no row left.
      return this.rescheduleJob(job, job.attemptCount, 0);
    }
    const delayMs = getRetryDelayMs(errorCode, attemptCount);
    return delayMs ? this.rescheduleJob(job, attemptCount, delayMs) : this.finishJob(job, errorCode);
  }

  private async rescheduleJob(job: ShieldJob, attemptCount: number, delayMs: number): Promise<void> {
    const dueAt = this.context.clock.now() + delayMs;
    await this.context.database.write((session) => updateJob(session, job.id, { attemptCount, dueAt }));
  }

  private async finishJob(job: ShieldJob, errorCode: ScanErrorCode | null): Promise<void> {
    const { database } = this.context;
    await database.write((session) => deleteJob(session, job.id));
    if (job.kind !== 'shortLink') return;
    // A failed follow-up shows on its scan. A short link has no scan, so its failure counts as an incident.
    if (errorCode) await this.store.recordIncident('failedCount');
    // The write-ahead log would otherwise keep a short link that proved safe.
    await database.checkpoint();
  }

  private pauseQueue(): void {
    this.pausedUntil = this.context.clock.now() + ERROR_PAUSE_MS;
  }
}
