import { Mutex } from 'async-mutex';
import { extractUrls } from '../../core/url/extractUrls';
import type { IncomingNotification } from '../../platform/NotificationSource';
import type { ServiceContext } from '../ServiceContext';
import type { JobQueue } from './JobQueue';
import type { LinkChecker } from './LinkChecker';
import type { ShieldStore } from './ShieldStore';

/** The only code that sees a notification's text. It passes on the links and the package name. */
export class NotificationPipeline {
  /** One notification at a time, so that a burst's first alert does not wait for all the others' checks. */
  private readonly mutex = new Mutex();
  private pendingCount = 0;

  constructor(
    private readonly context: ServiceContext,
    private readonly store: ShieldStore,
    private readonly checker: LinkChecker,
    private readonly queue: JobQueue,
  ) {}

  /** Resolves when the notification's alerts are presented; follow-ups continue. Never rejects. */
  readonly handleNotification = async (notification: IncomingNotification): Promise<void> => {
    this.pendingCount += 1;
    await this.mutex.runExclusive(() => this.checkNotification(notification)).catch(this.recordFailure);
    this.pendingCount -= 1;
    // The rest waits for the end of a burst, so that it does not compete with the alerts still to come.
    if (this.pendingCount > 0) return;
    await this.checker.saveChecks();
    void this.queue.dispatchJobs();
  };

  private async checkNotification({ sourceApp, title, text }: IncomingNotification): Promise<void> {
    for (const url of extractUrls(`${title}\n${text}`)) {
      if (!this.isWatched(sourceApp)) return;
      await this.checker.checkLink(url, sourceApp).catch(this.recordFailure);
    }
  }

  /** The listener filters too, but the configuration can change before a notification's last link is checked. */
  private isWatched(sourceApp: string): boolean {
    const { notificationSource } = this.context;
    const { enabled, ignoredApps } = this.store.config;
    return enabled && sourceApp !== notificationSource.ownPackageName && !ignoredApps.includes(sourceApp);
  }

  private readonly recordFailure = (): Promise<void> => this.store.recordIncident('failedCount');
}
