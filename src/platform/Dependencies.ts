import type { AlertPresenter } from './AlertPresenter';
import type { AppDirectory } from './AppDirectory';
import type { Clock } from './Clock';
import type { FetchFunction } from './FetchFunction';
import type { FileStore } from './FileStore';
import type { HostResolver } from './HostResolver';
import type { NetworkMonitor } from './NetworkMonitor';
import type { NotificationSource } from './NotificationSource';
import type { PageInspector } from './PageInspector';
import type { SharedTextSource } from './SharedTextSource';
import type { SqlExecutor } from './SqlExecutor';
import type { SystemActions } from './SystemActions';
import type { WakeScheduler } from './WakeScheduler';

/** Everything the app needs from the device. Each entry point builds one and hands it to `createServices`. */
export interface Dependencies {
  openDatabase(): Promise<SqlExecutor>;
  createUuid(): string;
  fetch: FetchFunction;
  resolveHost: HostResolver;
  clock: Clock;
  networkMonitor: NetworkMonitor;
  notificationSource: NotificationSource;
  appDirectory: AppDirectory;
  wakeScheduler: WakeScheduler;
  alertPresenter: AlertPresenter;
  pageInspector: PageInspector;
  sharedTextSource: SharedTextSource;
  fileStore: FileStore;
  systemActions: SystemActions;
}
