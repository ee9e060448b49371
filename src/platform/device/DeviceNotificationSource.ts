import type { NotificationListenerModule } from '../../../modules/notification-listener';
import type { NotificationFilter, NotificationHandler, NotificationSource } from '../NotificationSource';

/** Delivers the Android listener's queue to a handler. */
export class DeviceNotificationSource implements NotificationSource {
  private handler: NotificationHandler | null = null;
  private readonly pendingDeliveries = new Set<Promise<unknown>>();

  readonly isSupported = true;
  readonly ownPackageName: string;

  constructor(private readonly listenerModule: NotificationListenerModule) {
    this.ownPackageName = listenerModule.packageName;
    // A running task can be busy with a slow follow-up, and a new notification must not wait for the next task.
    listenerModule.addListener('onNotificationsQueued', () => this.deliverQueue());
  }

  start(handler: NotificationHandler): void {
    this.handler = handler;
    this.deliverQueue();
  }

  stop(): void {
    this.handler = null;
  }

  async drainQueue(): Promise<void> {
    this.deliverQueue();
    while (this.pendingDeliveries.size > 0) await Promise.all(this.pendingDeliveries);
  }

  takeDroppedCount(): number {
    return this.listenerModule.takeDroppedCount();
  }

  setFilter({ enabled, ignoredApps }: NotificationFilter): void {
    this.listenerModule.setFilter(enabled, ignoredApps);
  }

  isAccessGranted(): boolean {
    return this.listenerModule.isAccessGranted();
  }

  isListenerConnected(): boolean {
    return this.listenerModule.isListenerConnected();
  }

  requestRebind(): void {
    this.listenerModule.requestRebind();
  }

  openAccessSettings(): Promise<void> {
    return this.listenerModule.openAccessSettings();
  }

  /** Without a handler, notifications stay in the native queue. */
  private deliverQueue(): void {
    const { handler } = this;
    if (!handler) return;
    for (const notification of this.listenerModule.takeNotifications()) {
      const delivery: Promise<unknown> = Promise.allSettled([handler(notification)]).then(() => {
        this.pendingDeliveries.delete(delivery);
        if (this.pendingDeliveries.size === 0) this.listenerModule.recordDelivery();
      });
      this.pendingDeliveries.add(delivery);
    }
  }
}
