import type { ServiceContext } from '../ServiceContext';
import type { ScanService } from '../scan/ScanService';
export class ShieldService {
  constructor(
    private readonly context: ServiceContext,
    private readonly scans: ScanService,
  ) {}

  /** Starts receiving notifications and resumes the follow-up queue. */
  async start(): Promise<void> {}

  /** Ends all subscriptions and timers. */
  stop(): void {}

  async runBackgroundTask(): Promise<void> {}

  /** Reads the stored configuration again and passes it to the listener, after a restore or Delete all data. */
  async reloadConfig(): Promise<void> {}
}
