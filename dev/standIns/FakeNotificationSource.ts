import { Emitter } from '../../src/core/async/Emitter';
import type {
  IncomingNotification,
  NotificationFilter,
  NotificationHandler,
  NotificationSource,
} from '../../src/platform/NotificationSource';

/** Behaves as the Android listener does: it filters, queues while no handler is set, and needs access. */
export class FakeNotificationSource implements NotificationSource {
  private handler: NotificationHandler | null = null;
  private readonly queue: IncomingNotification[] = [];
  private readonly pendingDeliveries = new Set<Promise<void>>();

  readonly ownPackageName = 'app.pretap';
  readonly accessSettingsRequests = new Emitter();
  isSupported = true;
  hasAccess = false;
  isConnected = true;
  droppedCount = 0;
  filter: NotificationFilter = { enabled: false, ignoredApps: [] };

  /** Resolves when the handler has finished, or at once if no handler is set. */
  async postNotification(notification: IncomingNotification): Promise<void> {
    if (!this.isListenerConnected() || !this.filter.enabled) return;
    if (this.filter.ignoredApps.includes(notification.sourceApp)) return;
    this.queue.push(notification);
    await this.drainQueue();
  }

  start(handler: NotificationHandler): void {
    this.handler = handler;
    void this.drainQueue();
  }

  stop(): void {
    this.handler = null;
  }

  async drainQueue(): Promise<void> {
    if (!this.handler) return;
    for (const notification of this.queue.splice(0)) {
      const delivery = this.handler(notification).finally(() => this.pendingDeliveries.delete(delivery));
      this.pendingDeliveries.add(delivery);
    }
    await Promise.allSettled(this.pendingDeliveries);
  }

  takeDroppedCount(): number {
    const { droppedCount } = this;
    this.droppedCount = 0;
    return droppedCount;
  }

  setFilter(filter: NotificationFilter): void {
    this.filter = filter;
  }

  isAccessGranted(): boolean {
    return this.hasAccess;
  }

  isListenerConnected(): boolean {
    return this.hasAccess && this.isConnected;
  }

  /** The fake listener reconnects only when `isConnected` is set. */
  requestRebind(): void {}

  async openAccessSettings(): Promise<void> {
    this.accessSettingsRequests.emit();
  }
}
