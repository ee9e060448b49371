import { Emitter } from '../../src/core/async/Emitter';
import type { Alert, AlertPermission, AlertPresenter } from '../../src/platform/AlertPresenter';

export class FakeAlertPresenter implements AlertPresenter {
  private readonly taps = new Emitter<string | null>();

  readonly changes = new Emitter();
  /** Every `presentAlert` call that the system accepted, updates included. */
  readonly presentedAlerts: Alert[] = [];
  /** What the notification shade shows now, newest first. */
  displayedAlerts: Alert[] = [];
  permission: AlertPermission = 'undetermined';
  /** What the user answers when `requestPermission` asks. */
  permissionAnswer: AlertPermission = 'granted';

  readonly subscribeToTaps = this.taps.subscribe;

  async presentAlert(alert: Alert): Promise<void> {
    if (this.permission !== 'granted') return;
    this.presentedAlerts.push(alert);
    this.setDisplayedAlerts([alert, ...this.displayedAlerts.filter(({ id }) => id !== alert.id)]);
  }

  async isAlertDisplayed(alertId: string): Promise<boolean> {
    return this.displayedAlerts.some(({ id }) => id === alertId);
  }

  async dismissAllAlerts(): Promise<void> {
    this.setDisplayedAlerts([]);
  }

  async getPermission(): Promise<AlertPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<AlertPermission> {
    if (this.permission === 'undetermined') this.permission = this.permissionAnswer;
    this.changes.emit();
    return this.permission;
  }

  dismissAlert(alert: Alert): void {
    this.setDisplayedAlerts(this.displayedAlerts.filter(({ id }) => id !== alert.id));
  }

  tapAlert(alert: Alert): void {
    this.dismissAlert(alert);
    this.taps.emit(alert.scanId);
  }

  private setDisplayedAlerts(alerts: Alert[]): void {
    this.displayedAlerts = alerts;
    this.changes.emit();
  }
}
