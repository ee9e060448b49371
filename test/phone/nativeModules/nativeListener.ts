import type { IncomingNotification } from '../../../src/platform/NotificationSource';
import { FIXTURE_ADDRESS } from '../../server/fixtureHosts';
import { installNativeModule } from './installNativeModule';

const createInitialState = () => ({
  queue: [] as IncomingNotification[],
  droppedCount: 0,
  isDeliveryRecorded: false,
  hasAccess: true,
  filter: { enabled: false, ignoredApps: [] as string[] },
  taskRequestCount: 0,
  wakeRequest: null as { requiresWifi: boolean; delayMs: number } | null,
});

const state = createInitialState();

const events = installNativeModule('NotificationListener', {
  packageName: 'app.pretap',
  takeNotifications: () => state.queue.splice(0),
  recordDelivery() {
    state.isDeliveryRecorded = true;
  },
  takeDroppedCount() {
    const { droppedCount } = state;
    state.droppedCount = 0;
    return droppedCount;
  },
  setFilter(enabled: boolean, ignoredApps: string[]) {
    state.filter = { enabled, ignoredApps };
  },
  isAccessGranted: () => state.hasAccess,
  isListenerConnected: () => state.hasAccess,
  requestRebind: () => undefined,
  openAccessSettings: async () => undefined,
  async requestTask() {
    state.taskRequestCount += 1;
  },
  scheduleWake(requiresWifi: boolean, delayMs: number) {
    state.wakeRequest = { requiresWifi, delayMs };
  },
  cancelWake() {
    state.wakeRequest = null;
  },
  listApps: async () => [{ packageName: 'example.messages', label: 'Messages' }],
  getAppLabel: async (packageName: string) => (packageName === 'example.messages' ? 'Messages' : null),
  getAppIcon: async () => null,
  resolveHost: async () => [FIXTURE_ADDRESS],
});

/** Stands in for the Kotlin side of modules/notification-listener. */
export const nativeListener = {
  state,

  postNotification(text: string) {
    state.queue.push({ sourceApp: 'example.messages', title: 'Sam', text, postedAt: Date.now() });
    if (state.queue.length === 1) events.emit('onNotificationsQueued');
  },

  reset() {
    Object.assign(state, createInitialState());
    events.removeAllListeners();
  },
};
