import type { NotificationListenerModule } from '../../../modules/notification-listener';
import type { Dependencies } from '../Dependencies';
import { DeviceNotificationSource } from './DeviceNotificationSource';

/** Android can report a network that NetInfo does not, and the job would then reschedule itself in a loop. */
const MIN_WAKE_DELAY_MS = 15_000;

export type ListenerDependencies = Pick<
  Dependencies,
  'notificationSource' | 'appDirectory' | 'wakeScheduler' | 'resolveHost'
>;

/** The dependencies that the Android module backs. */
export function createListenerDependencies(listenerModule: NotificationListenerModule): ListenerDependencies {
  return {
    notificationSource: new DeviceNotificationSource(listenerModule),
    appDirectory: {
      listApps: () => listenerModule.listApps(),
      getAppLabel: (packageName) => listenerModule.getAppLabel(packageName),
      getAppIcon: (packageName) => listenerModule.getAppIcon(packageName),
    },
    wakeScheduler: {
      scheduleWake: ({ requiresWifi, delayMs }) =>
        listenerModule.scheduleWake(requiresWifi, Math.max(delayMs, MIN_WAKE_DELAY_MS)),
      cancelWake: () => listenerModule.cancelWake(),
    },
    resolveHost: (hostname) => listenerModule.resolveHost(hostname),
  };
}
