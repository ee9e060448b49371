import { FakeAlertPresenter } from './FakeAlertPresenter';
import { FakeAppDirectory } from './FakeAppDirectory';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakeNotificationSource } from './FakeNotificationSource';
import { FakeSharedTextSource } from './FakeSharedTextSource';
import { FakeWakeScheduler } from './FakeWakeScheduler';

export interface StandIns {
  networkMonitor: FakeNetworkMonitor;
  notificationSource: FakeNotificationSource;
  appDirectory: FakeAppDirectory;
  wakeScheduler: FakeWakeScheduler;
  alertPresenter: FakeAlertPresenter;
  sharedTextSource: FakeSharedTextSource;
}

/** The device stand-ins that the browser preview, the tests and the benchmarks have in common. */
export function createStandIns(): StandIns {
  return {
    networkMonitor: new FakeNetworkMonitor(),
    notificationSource: new FakeNotificationSource(),
    appDirectory: new FakeAppDirectory(),
    wakeScheduler: new FakeWakeScheduler(),
    alertPresenter: new FakeAlertPresenter(),
    sharedTextSource: new FakeSharedTextSource(),
  };
}
