import type { FeedService } from '../feed/FeedService';
import type { RetentionService } from '../retention/RetentionService';
import type { ScanService } from '../scan/ScanService';
import type { ServiceContext } from '../ServiceContext';
import type { ShieldService } from '../shield/ShieldService';

interface StartupParticipants {
  scans: ScanService;
  shield: ShieldService;
  feeds: FeedService;
  retention: RetentionService;
}

/** The two ways into a process: the user opens the app, or Android wakes the shield's task. */
export class StartupService {
  private processStart: Promise<void> | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly participants: StartupParticipants,
  ) {}

  /** Rejects if the database cannot be opened or migrated. It can then be called again. */
  async startApp(): Promise<void> {
    await this.startProcess();
    await this.participants.retention.purgeExpired();
    // A file that cannot be deleted must not keep the app closed. The next start or export tries again.
    await this.context.fileStore.deleteSharedFiles().catch(() => undefined);
  }

  /** Resolves when the queued notifications and the follow-ups that can run now are handled. */
  async runBackgroundTask(): Promise<void> {
    const { shield, retention } = this.participants;
    try {
      await this.startProcess();
    } catch {
      return shield.reportStartFailure();
    }
    await shield.runBackgroundTask();
    await retention.purgeExpiredIfDue();
  }

  /** Runs once per process, because recovery treats all unfinished work as left by a dead process. */
  private startProcess(): Promise<void> {
    this.processStart ??= this.recoverAndStart().catch((error: unknown) => {
      this.processStart = null;
      throw error;
    });
    return this.processStart;
  }

  private async recoverAndStart(): Promise<void> {
    const { scans, feeds, shield } = this.participants;
    // Recovery writes, and the shield has to start on a full disk too. The next process recovers again.
    await Promise.allSettled([scans.recoverInterruptedScans(), feeds.recoverInterruptedRefreshes()]);
    await shield.start();
  }
}
