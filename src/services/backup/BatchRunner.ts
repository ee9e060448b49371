import { ProgressSlicer } from '../../core/async/ProgressSlicer';
import type { ProgressOptions } from '../../core/backup/parseExportFile';

export const SCAN_BATCH_SIZE = 200;
export const ROW_BATCH_SIZE = 1000;

/** Runs several batched loops as one task of `totalCount` items, with progress, pauses and cancellation. */
export class BatchRunner extends ProgressSlicer {
  private completedCount = 0;

  constructor(
    private readonly totalCount: number,
    { signal, onProgress }: ProgressOptions,
  ) {
    super(signal, onProgress);
  }

  async runBatches<Item>(
    items: Item[],
    batchSize: number,
    handleBatch: (batch: Item[]) => Promise<void>,
  ): Promise<void> {
    for (let start = 0; start < items.length; start += batchSize) {
      this.throwIfAborted();
      const batch = items.slice(start, start + batchSize);
      await handleBatch(batch);
      this.completedCount += batch.length;
      if (this.isYieldDue()) await this.yieldNow(this.completedCount / this.totalCount);
    }
  }
}
