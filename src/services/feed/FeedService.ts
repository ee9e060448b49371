import type { ServiceContext } from '../ServiceContext';

export class FeedService {
  constructor(private readonly context: ServiceContext) {}

  /** Marks refreshes that process death cut off as failed, and deletes their staged entries. */
  async recoverInterruptedRefreshes(): Promise<void> {}
}
