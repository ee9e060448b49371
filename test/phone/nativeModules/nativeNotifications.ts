import { installNativeModule } from './installNativeModule';

interface Content {
  title: string;
  body: string;
  data: object;
  sound?: boolean;
  vibrate?: unknown;
}

interface Request {
  identifier: string;
  content: Content;
  trigger: { channelId?: string };
}

const createInitialState = () => ({
  isForeground: false,
  /** Before Android 13 has asked, notifications are disabled, which the library reports as `denied`. */
  permission: { status: 'denied', canAskAgain: true },
  channels: new Map<string, { importance: number }>(),
  displayedRequests: new Map<string, Request>(),
  /** Foreground notifications that wait for the JS handler's answer. */
  unansweredRequests: new Map<string, Request>(),
  soundCount: 0,
  lastResponse: null as object | null,
});

const state = createInitialState();

/** Follows ExpoNotificationBuilder.applySoundsAndVibrations: either a sound or a vibration makes it audible. */
function displayRequest(request: Request, isSoundPermitted: boolean) {
  const { sound, vibrate } = request.content;
  if (isSoundPermitted && (sound !== false || vibrate !== undefined)) state.soundCount += 1;
  state.displayedRequests.set(request.identifier, request);
}

const handlerEvents = installNativeModule('ExpoNotificationsHandlerModule', {
  async handleNotificationAsync(id: string, behavior: { shouldShowList: boolean; shouldPlaySound: boolean }) {
    const request = state.unansweredRequests.get(id);
    if (!request) throw new Error(`Notification id=${id} has already been handled`);
    state.unansweredRequests.delete(id);
    if (behavior.shouldShowList) displayRequest(request, behavior.shouldPlaySound);
  },
});

const emitterEvents = installNativeModule('ExpoNotificationsEmitter', {
  getLastNotificationResponse: () => state.lastResponse,
  clearLastNotificationResponse() {
    state.lastResponse = null;
  },
});

installNativeModule('ExpoNotificationScheduler', {
  async scheduleNotificationAsync(identifier: string, content: Content, trigger: Request['trigger']) {
    const request = { identifier, content, trigger };
    if (!state.isForeground) return displayRequest(request, true);
    state.unansweredRequests.set(identifier, request);
    setImmediate(() =>
      handlerEvents.emit('onHandleNotification', { id: identifier, notification: { request } }),
    );
  },
});

installNativeModule('ExpoNotificationPresenter', {
  getPresentedNotificationsAsync: async () =>
    [...state.displayedRequests.values()].map((request) => ({ request })),
  dismissAllNotificationsAsync: async () => state.displayedRequests.clear(),
});

installNativeModule('ExpoNotificationChannelManager', {
  getNotificationChannelAsync: async (id: string) => state.channels.get(id) ?? null,
  async setNotificationChannelAsync(id: string, channel: { importance: number }) {
    if (!state.channels.has(id)) state.channels.set(id, { ...channel });
  },
});

installNativeModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: async () => state.permission,
  async requestPermissionsAsync() {
    if (state.permission.canAskAgain) state.permission = { status: 'granted', canAskAgain: true };
    return state.permission;
  },
});

installNativeModule('NotificationsServerRegistrationModule', { getRegistrationInfoAsync: async () => null });

// The library requires these at import, and Pretap calls none of them.
for (const name of [
  'ExpoBackgroundNotificationTasksModule',
  'ExpoBadgeModule',
  'ExpoNotificationCategoriesModule',
  'ExpoNotificationChannelGroupManager',
  'ExpoPushTokenManager',
]) {
  installNativeModule(name, {});
}

/** Stands in for the Android side of expo-notifications. */
export const nativeNotifications = {
  state,

  listDisplayedRequests: () => [...state.displayedRequests.values()],

  tapNotification(request: { content: object }) {
    state.lastResponse = { notification: { request } };
    emitterEvents.emit('onDidReceiveNotificationResponse', state.lastResponse);
  },

  /** What happens when the JS handler has not answered within 3 seconds. */
  timeOutHandler(id: string) {
    const request = state.unansweredRequests.get(id);
    state.unansweredRequests.delete(id);
    handlerEvents.emit('onHandleNotificationTimeout', { id, notification: { request } });
  },

  reset() {
    Object.assign(state, createInitialState());
    emitterEvents.removeAllListeners();
  },
};
