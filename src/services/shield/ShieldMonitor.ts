import type { ShieldState } from '../../core/model/shield';
import {
  OUTAGE_ALERT_TEXTS,
  RECOVERY_ALERT_TEXT,
  START_FAILURE_ALERT_TEXT,
} from '../../core/shield/alertTexts';
import { deriveShieldState } from '../../core/shield/shieldState';
import type { ServiceContext } from '../ServiceContext';
import type { ShieldStore } from './ShieldStore';

const OUTAGE_ALERT_ID = 'shield-outage';
const START_FAILURE_ALERT_ID = 'shield-start-failure';
/** Android binds the listener shortly after it starts the process, so a disconnection is confirmed first. */
const REBIND_TIMEOUT_MS = 3_000;

/** Compares what the user switched on with what Android allows, so that the shield never stops unnoticed. */
export class ShieldMonitor {
  private hasReportedStartFailure = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly store: ShieldStore,
  ) {}

  /** Switches the shield off if its access was revoked, and asks a disconnected listener to reconnect. */
  async checkListener(): Promise<void> {
    const { notificationSource } = this.context;
    if (!notificationSource.isSupported) return;
    const { config, status } = this.store;
    if (!notificationSource.isAccessGranted()) {
      if (config.enabled && status.accessState === 'granted') await this.store.recordRevocation();
    } else if (config.enabled) {
      if (status.accessState !== 'granted') await this.store.updateStatus({ accessState: 'granted' });
      if (!notificationSource.isListenerConnected()) notificationSource.requestRebind();
      else if (status.reportedOutage) await this.reportRecovery().catch(() => undefined);
    } else if (status.accessState === 'revoked') {
      await this.store.updateStatus({ accessState: 'pending' });
    }

    const droppedCount = notificationSource.takeDroppedCount();
    if (droppedCount > 0) await this.store.recordIncident('droppedCount', droppedCount);
  }

  async getState(): Promise<ShieldState> {
    const { notificationSource, alertPresenter } = this.context;
    const canPresentAlerts = (await alertPresenter.getPermission()) === 'granted';
    return deriveShieldState({
      isSupported: notificationSource.isSupported,
      enabled: this.store.config.enabled,
      accessState: this.store.status.accessState,
      isListenerConnected: notificationSource.isListenerConnected(),
      canPresentAlerts,
    });
  }

  /** For the background task, where no screen can show the state. Each outage is announced once. */
  async reportOutage(): Promise<void> {
    const state = await this.getState();
    if (state !== 'accessRevoked' && state !== 'disconnected') return;
    if (state === this.store.status.reportedOutage) return;
    if (state === 'disconnected') {
      await new Promise((resolve) => setTimeout(resolve, REBIND_TIMEOUT_MS));
      const isUnreported = this.store.status.reportedOutage !== state;
      if (!isUnreported || this.context.notificationSource.isListenerConnected()) return;
    }
    const alert = { id: OUTAGE_ALERT_ID, ...OUTAGE_ALERT_TEXTS[state], isSilent: false, scanId: null };
    await this.context.alertPresenter.presentAlert(alert);
    await this.store.updateStatus({ reportedOutage: state });
  }

  /** Nothing can be stored, so the alert repeats at most once per process, and only if it was dismissed. */
  async reportStartFailure(): Promise<void> {
    const { alertPresenter, notificationSource } = this.context;
    // The task also runs with the shield off. Its configuration is unreadable, so access stands in for it.
    if (this.hasReportedStartFailure || !notificationSource.isAccessGranted()) return;
    if (await alertPresenter.isAlertDisplayed(START_FAILURE_ALERT_ID)) return;
    const alert = { id: START_FAILURE_ALERT_ID, ...START_FAILURE_ALERT_TEXT, isSilent: false, scanId: null };
    await alertPresenter.presentAlert(alert);
    this.hasReportedStartFailure = true;
  }

  /** Corrects an outage alert that is still displayed. */
  private async reportRecovery(): Promise<void> {
    const { alertPresenter } = this.context;
    await this.store.updateStatus({ reportedOutage: null });
    if (!(await alertPresenter.isAlertDisplayed(OUTAGE_ALERT_ID))) return;
    const alert = { id: OUTAGE_ALERT_ID, ...RECOVERY_ALERT_TEXT, isSilent: true, scanId: null };
    await alertPresenter.presentAlert(alert);
  }
}
