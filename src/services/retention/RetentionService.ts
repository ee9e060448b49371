import { millisecondsInDay } from 'date-fns/constants';
import { yieldToEventLoop } from '../../core/async/yieldToEventLoop';
import { countExpiredEvents, deleteExpiredBatch } from '../../database/retentionRepository';
import { getSettings } from '../../database/settingsRepository';
import { deleteExpiredShieldData } from '../../database/shieldRepository';
import type { Session } from '../../database/Database';
import type { ServiceContext } from '../ServiceContext';
import { getRetentionCutoff } from './getRetentionCutoff';

/** A scan waits for at most one batch before each of its queries. */
const BATCH_SIZE = 250;
const MAX_AWAITED_BATCH_COUNT = 4;

/** Deletes history, scans and the shield's counts once they are older than the setting. IOC lists stay. */
export class RetentionService {
  private lastPurgeTime = -Infinity;

  constructor(private readonly context: ServiceContext) {}

  /** How many history events a purge would delete if the setting were `retentionDays`. */
  countExpiredEvents(retentionDays: number): Promise<number> {
    const cutoff = getRetentionCutoff(this.context.clock.now(), retentionDays);
    return this.context.database.read((session) => countExpiredEvents(session, cutoff));
  }

  /**
   * For app start and a changed setting. A large backlog continues in the background, so no screen waits for it.
   * Never rejects, so that a full disk cannot keep the app closed; the next purge continues.
   */
  purgeExpired(): Promise<void> {
    return new Promise((resolve) => {
      const onBatch = (batchCount: number): void => {
        if (batchCount === MAX_AWAITED_BATCH_COUNT) resolve();
      };
      this.deleteExpired(onBatch).then(resolve, () => resolve());
    });
  }

  /** For the shield's task, which runs for every notification: at most one complete purge a day. Never rejects. */
  async purgeExpiredIfDue(): Promise<void> {
    // The absolute value also covers a clock that was set back.
    const isDue = Math.abs(this.context.clock.now() - this.lastPurgeTime) >= millisecondsInDay;
    if (isDue) await this.deleteExpired().catch(() => undefined);
  }

  /** Rejects if a batch cannot be written. */
  async deleteExpired(onBatch?: (batchCount: number) => void): Promise<void> {
    const { database, clock } = this.context;
    const now = clock.now();
    // Each batch reads the setting, so that raising it stops a purge in progress.
    const getCutoff = async (session: Session): Promise<number> =>
      getRetentionCutoff(now, (await getSettings(session)).retentionDays);
    const deleteBatch = async (session: Session): Promise<boolean> =>
      deleteExpiredBatch(session, await getCutoff(session), BATCH_SIZE);

    let batchCount = 0;
    while (await database.write(deleteBatch, { shouldNotify: false })) {
      batchCount += 1;
      onBatch?.(batchCount);
      await yieldToEventLoop();
    }
    await database.write(async (session) => deleteExpiredShieldData(session, await getCutoff(session)), {
      shouldNotify: batchCount > 0,
    });
    if (batchCount > 0) await database.checkpoint();
    this.lastPurgeTime = now;
  }
}
