import { Mutex } from 'async-mutex';
import type { Unsubscribe } from '../../core/async/Emitter';
import type { ScanDetails } from '../../core/model/scan';
import {
  NO_INCIDENTS,
  type IncidentCounts,
  type ShieldConfig,
  type ShieldState,
} from '../../core/model/shield';
import { TEST_ALERT_TEXT } from '../../core/shield/alertTexts';
import { deriveFollowUpState, type FollowUpState } from '../../core/shield/followUpState';
import { getJobForScan } from '../../database/shieldJobRepository';
import type { AlertPermission } from '../../platform/AlertPresenter';
import type { ScanService } from '../scan/ScanService';
import type { ServiceContext } from '../ServiceContext';
import { UserFacingError } from '../UserFacingError';
import { AlertDispatcher } from './AlertDispatcher';
import { JobQueue } from './JobQueue';
import { JobRunner } from './JobRunner';
import { LinkChecker } from './LinkChecker';
import { LinkDeduplicator } from './LinkDeduplicator';
import { NotificationPipeline } from './NotificationPipeline';
import { ShieldActivityService } from './ShieldActivityService';
import { ShieldMonitor } from './ShieldMonitor';
import { ShieldStore } from './ShieldStore';
import { TrustedHostService } from './TrustedHostService';

export interface ShieldOverview {
  state: ShieldState;
  config: ShieldConfig;
  isAccessGranted: boolean;
  alertPermission: AlertPermission;
  incidents: IncidentCounts;
}

/** The shield's entry point, for the screens and the background task alike. */
export class ShieldService {
  private readonly store: ShieldStore;
  private readonly deduplicator: LinkDeduplicator;
  private readonly alerts: AlertDispatcher;
  private readonly checker: LinkChecker;
  private readonly queue: JobQueue;
  private readonly pipeline: NotificationPipeline;
  private readonly monitor: ShieldMonitor;
  private readonly configMutex = new Mutex();
  private unsubscribeFromNetwork: Unsubscribe | null = null;

  readonly trustedHosts: TrustedHostService;
  readonly activity: ShieldActivityService;

  constructor(
    private readonly context: ServiceContext,
    scans: ScanService,
  ) {
    this.store = new ShieldStore(context);
    this.deduplicator = new LinkDeduplicator(context, this.store);
    this.alerts = new AlertDispatcher(context, this.store);
    this.checker = new LinkChecker(context, scans, this.store, this.deduplicator, this.alerts);
    this.queue = new JobQueue(context, this.store, new JobRunner(context, scans, this.checker, this.alerts));
    this.pipeline = new NotificationPipeline(context, this.store, this.checker, this.queue);
    this.monitor = new ShieldMonitor(context, this.store);
    this.trustedHosts = new TrustedHostService(context);
    this.activity = new ShieldActivityService(context);
  }

  /** Starts receiving notifications and resumes the follow-up queue. */
  async start(): Promise<void> {
    const { notificationSource, networkMonitor } = this.context;
    this.queue.start();
    await this.reloadConfig();
    this.unsubscribeFromNetwork ??= networkMonitor.subscribe(() => void this.queue.dispatchJobs());
    notificationSource.start(this.pipeline.handleNotification);
  }

  /** Ends all subscriptions and timers. */
  stop(): void {
    this.context.notificationSource.stop();
    this.unsubscribeFromNetwork?.();
    this.unsubscribeFromNetwork = null;
    this.queue.stop();
    this.alerts.cancelSummary();
  }

  /** Resolves when the queued notifications and the jobs that can run now are handled. */
  async runBackgroundTask(): Promise<void> {
    await this.context.notificationSource.drainQueue();
    await this.checker.saveChecks();
    await this.checkListener();
    await this.monitor.reportOutage();
    await this.queue.drainJobs();
    await this.alerts.flushSummary();
  }

  /** For a background task in which `start` failed. */
  reportStartFailure(): Promise<void> {
    return this.monitor.reportStartFailure();
  }

  /** Reads the stored configuration and passes it to the listener, at start and after Delete all data. */
  async reloadConfig(): Promise<void> {
    await this.store.load();
    await this.deduplicator.loadClaims();
    await this.monitor.checkListener();
    await this.applyConfig();
  }

  /** Reports changes to `getOverview`'s result that no database write announces. */
  subscribe(listener: () => void): Unsubscribe {
    return this.store.subscribe(listener);
  }

  /** Asks Android again each time, because access and permissions change outside the app. */
  async getOverview(): Promise<ShieldOverview> {
    const { notificationSource, alertPresenter } = this.context;
    await this.checkListener();
    const { droppedCount, failedCount, unsavedCount } = this.store.status;
    return {
      state: await this.monitor.getState(),
      config: this.store.config,
      isAccessGranted: notificationSource.isSupported && notificationSource.isAccessGranted(),
      alertPermission: await alertPresenter.getPermission(),
      incidents: { droppedCount, failedCount, unsavedCount },
    };
  }

  /** Without access, the shield is `needsAccess` until the user grants it. */
  async setEnabled(enabled: boolean): Promise<void> {
    await this.store.updateStatus({ accessState: 'pending' });
    await this.store.updateConfig({ enabled });
    await this.monitor.checkListener();
    await this.applyConfig();
  }

  async setFollowUpWifiOnly(followUpWifiOnly: boolean): Promise<void> {
    await this.store.updateConfig({ followUpWifiOnly });
    await this.queue.dispatchJobs();
  }

  async setExpandShortLinks(expandShortLinks: boolean): Promise<void> {
    await this.store.updateConfig({ expandShortLinks });
    await this.applyConfig();
  }

  setAppIgnored(packageName: string, isIgnored: boolean): Promise<void> {
    return this.configMutex.runExclusive(() => {
      const otherApps = this.store.config.ignoredApps.filter((ignoredApp) => ignoredApp !== packageName);
      return this.store.updateConfig({ ignoredApps: isIgnored ? [...otherApps, packageName] : otherApps });
    });
  }

  /** Switches the shield on first, so that it starts as soon as the user grants access. */
  async requestAccess(): Promise<void> {
    await this.setEnabled(true);
    await this.context.notificationSource.openAccessSettings();
  }

  /** Opens the system settings if Android will not show its permission prompt again. */
  async requestAlertPermission(): Promise<void> {
    const { alertPresenter, systemActions } = this.context;
    if ((await alertPresenter.getPermission()) === 'blocked') await systemActions.openAppSettings();
    else await alertPresenter.requestPermission();
  }

  dismissIncidents(): Promise<void> {
    return this.store.updateStatus(NO_INCIDENTS);
  }

  /** Stores nothing and contacts nothing. */
  async sendTestWarning(): Promise<void> {
    const { alertPresenter } = this.context;
    if ((await alertPresenter.requestPermission()) !== 'granted') {
      throw new UserFacingError('Pretap isn’t allowed to show notifications, so no warning was sent.');
    }
    await alertPresenter.presentAlert({
      id: 'shield-test',
      ...TEST_ALERT_TEXT,
      isSilent: false,
      scanId: null,
    });
  }

  async getFollowUpState({ scan, hops }: ScanDetails): Promise<FollowUpState> {
    const job = await this.context.database.read((session) => getJobForScan(session, scan.id));
    const unmetRequirement = await this.queue.getUnmetRequirement();
    const hasJob = job !== null && this.store.config.enabled;
    return deriveFollowUpState({ scan, hopCount: hops.length, hasJob, unmetRequirement });
  }

  private async checkListener(): Promise<void> {
    const wasEnabled = this.store.config.enabled;
    await this.monitor.checkListener();
    if (wasEnabled && !this.store.config.enabled) await this.applyConfig();
  }

  /** Ends the work that the configuration no longer allows. Once the shield is off, nothing is stored later. */
  private async applyConfig(): Promise<void> {
    // Waits for the link in progress, which can still add a job and a pending summary.
    await this.checker.saveChecks();
    await this.alerts.flushSummary();
    // A disallowed job never starts, so one that cannot be deleted now can wait for the next process.
    await this.queue.cancelDisallowedJobs().catch(() => undefined);
    // Not awaited, so that a cold alert does not wait for the network state.
    void this.queue.dispatchJobs();
  }
}
