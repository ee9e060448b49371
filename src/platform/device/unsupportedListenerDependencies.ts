import type { ListenerDependencies } from './createListenerDependencies';

/** For iOS, which lets no app read another app's notifications or list the installed apps. */
export const unsupportedListenerDependencies: ListenerDependencies = {
  notificationSource: {
    isSupported: false,
    ownPackageName: '',
    start: () => undefined,
    stop: () => undefined,
    drainQueue: async () => undefined,
    takeDroppedCount: () => 0,
    setFilter: () => undefined,
    isAccessGranted: () => false,
    isListenerConnected: () => false,
    requestRebind: () => undefined,
    openAccessSettings: async () => undefined,
  },
  appDirectory: {
    listApps: async () => [],
    getAppLabel: async () => null,
    getAppIcon: async () => null,
  },
  wakeScheduler: {
    scheduleWake: () => undefined,
    cancelWake: () => undefined,
  },
  // No Expo API resolves a name, so a redirect is judged by its host name or IP literal alone. A public name
  // that leads into the local network is left to the Local Network permission, which iOS asks the user for.
  resolveHost: async () => [],
};
