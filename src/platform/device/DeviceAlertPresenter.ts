import * as Notifications from 'expo-notifications';
import type { Unsubscribe } from '../../core/async/Emitter';
import type { Alert, AlertPermission, AlertPresenter } from '../AlertPresenter';

const CHANNEL_ID = 'shield-warnings';

const CHANNEL: Notifications.NotificationChannelInput = {
  name: 'Link warnings',
  description: 'Warnings about risky links in your notifications, and about the shield stopping.',
  importance: Notifications.AndroidImportance.HIGH,
  enableVibrate: true,
};

/** These only permit a sound. Whether an alert makes one is set in its content. */
const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

export class DeviceAlertPresenter implements AlertPresenter {
  private hasChannel = false;

  constructor() {
    // Without a handler, expo-notifications drops every alert while the app is in the foreground.
    Notifications.setNotificationHandler({
      handleNotification: async () => FOREGROUND_BEHAVIOR,
      handleError: (_id, error) => {
        // It also drops one if the JS thread is too busy to answer within 3 seconds, as in a burst.
        if (!(error instanceof Notifications.NotificationTimeoutError)) return;
        void this.presentAlert(readAlert(error.info.notification));
      },
    });
  }

  async presentAlert(alert: Alert): Promise<void> {
    await this.ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: alert.id,
      content: {
        title: alert.title,
        body: alert.body,
        data: { alert },
        // With `sound: false` and no `vibrate`, the builder calls setSilent(true) and keeps the channel.
        sound: !alert.isSilent,
        // Android 7 has no channels and uses this instead.
        priority: Notifications.AndroidNotificationPriority.HIGH,
      },
      trigger: { channelId: CHANNEL_ID },
    });
  }

  async isAlertDisplayed(id: string): Promise<boolean> {
    const displayedNotifications = await Notifications.getPresentedNotificationsAsync();
    return displayedNotifications.some(({ request }) => request.identifier === id);
  }

  dismissAllAlerts(): Promise<void> {
    return Notifications.dismissAllNotificationsAsync();
  }

  async getPermission(): Promise<AlertPermission> {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 reports `denied` before it has ever asked, so only `canAskAgain` identifies a block.
    if (status !== Notifications.PermissionStatus.GRANTED) return canAskAgain ? 'undetermined' : 'blocked';
    const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
    return channel?.importance === Notifications.AndroidImportance.NONE ? 'blocked' : 'granted';
  }

  async requestPermission(): Promise<AlertPermission> {
    await this.ensureChannel();
    await Notifications.requestPermissionsAsync();
    return this.getPermission();
  }

  subscribeToTaps(listener: (scanId: string | null) => void): Unsubscribe {
    // Every tap is stored as the last response before its event is sent. Taking it from there reports a tap
    // once, whether it came before the subscription, after it or during it.
    const reportLastTap = (): void => {
      const response = Notifications.getLastNotificationResponse();
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(readScanId(response.notification));
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(reportLastTap);
    reportLastTap();
    return () => subscription.remove();
  }

  /** Creating a channel that exists keeps the user's settings for it. */
  private async ensureChannel(): Promise<void> {
    if (this.hasChannel) return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, CHANNEL);
    this.hasChannel = true;
  }
}

function readAlert({ request }: Notifications.Notification): Alert {
  return request.content.data?.alert as Alert;
}

/** Another app can forge a response through the launch intent's extras, so the data is not trusted. */
function readScanId({ request }: Notifications.Notification): string | null {
  const { scanId } = (request.content.data?.alert ?? {}) as { scanId?: unknown };
  return typeof scanId === 'string' && /^[\w-]+$/.test(scanId) ? scanId : null;
}
