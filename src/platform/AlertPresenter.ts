import type { Unsubscribe } from '../core/async/Emitter';

export interface Alert {
  /** Presenting the same id again replaces that alert, or brings it back if it was dismissed. */
  id: string;
  title: string;
  body: string;
  isSilent: boolean;
  /** The scan that a tap opens. Null opens the Shield screen. */
  scanId: string | null;
}

/** `undetermined`: the system would still ask the user. `blocked`: only the system settings can allow alerts. */
export type AlertPermission = 'granted' | 'undetermined' | 'blocked';

export interface AlertPresenter {
  presentAlert(alert: Alert): Promise<void>;
  isAlertDisplayed(id: string): Promise<boolean>;
  dismissAllAlerts(): Promise<void>;
  getPermission(): Promise<AlertPermission>;
  requestPermission(): Promise<AlertPermission>;
  /** Also reports, once, the tap that cold-started the app. */
  subscribeToTaps(listener: (scanId: string | null) => void): Unsubscribe;
}
