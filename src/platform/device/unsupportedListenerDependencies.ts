import type { ListenerDependencies } from './createListenerDependencies';

/**
 * No Expo API resolves a name, so every name counts as public and a redirect is judged by its host name or IP
 * literal alone. iOS asks the user before a name leads into the local network. The address is reserved for
 * documentation (RFC 5737), and is only classified, never contacted.
 */
const UNKNOWN_PUBLIC_ADDRESS = '203.0.113.0';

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
  resolveHost: async () => [UNKNOWN_PUBLIC_ADDRESS],
};
