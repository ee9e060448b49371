import {
  createFollowUpAlertText,
  createLinkAlertText,
  createSummaryAlertText,
  type LinkWarning,
} from '../../core/shield/alertTexts';
import { BurstWindow } from '../../core/shield/BurstWindow';
import type { ServiceContext } from '../ServiceContext';
import type { ShieldStore } from './ShieldStore';

/** Android discards an app's new notifications while it has about 50 displayed (25 before Android 11). */
export const ALERT_SLOT_COUNT = 20;
/** The rest of a burst is counted in one summary alert. */
export const MAX_ALERTS_PER_BURST = 5;
/** Android discards updates that arrive faster than about five a second. */
const SUMMARY_INTERVAL_MS = 1_000;
const SUMMARY_ALERT_ID = 'shield-summary';

interface Summary {
  linkCount: number;
  appLabels: Set<string>;
}

function getSlotAlertId(slot: number): string {
  return `shield-link-${slot}`;
}

/** Presents link alerts within Android's limits. Ids form a ring, so the newest alert replaces the oldest. */
export class AlertDispatcher {
  private readonly alertBurst = new BurstWindow();
  private readonly escalationBurst = new BurstWindow();
  private summary: Summary = { linkCount: 0, appLabels: new Set() };
  private summaryTimer: ReturnType<typeof setTimeout> | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly store: ShieldStore,
  ) {}

  /** `scanId` is null if the scan could not be stored. */
  async presentWarning(warning: LinkWarning, scanId: string | null): Promise<void> {
    const burstIndex = this.alertBurst.recordEvent(this.context.clock.now());
    if (burstIndex >= MAX_ALERTS_PER_BURST) {
      if (burstIndex === MAX_ALERTS_PER_BURST) this.summary = { linkCount: 0, appLabels: new Set() };
      this.addToSummary(warning);
      return;
    }

    const slot = this.store.status.nextAlertSlot;
    const alertSlotScanIds = [...this.store.status.alertSlotScanIds];
    alertSlotScanIds[slot] = scanId;
    const nextAlertSlot = (slot + 1) % ALERT_SLOT_COUNT;
    const alert = {
      id: getSlotAlertId(slot),
      ...createLinkAlertText(warning),
      isSilent: burstIndex > 0,
      scanId,
    };
    try {
      await Promise.all([
        this.context.alertPresenter.presentAlert(alert),
        this.store.updateStatus({ alertSlotScanIds, nextAlertSlot }),
      ]);
    } catch (error) {
      // The burst's one sound was not made, so the next alert makes it.
      if (!alert.isSilent) this.alertBurst.reset();
      throw error;
    }
  }

  /** Leaves a dismissed alert alone, because presenting its id again would bring it back. */
  async updateWarning(warning: LinkWarning, scanId: string, hasWorsened: boolean): Promise<void> {
    const { alertPresenter, clock } = this.context;
    const slot = this.store.status.alertSlotScanIds.indexOf(scanId);
    if (slot < 0 || !(await alertPresenter.isAlertDisplayed(getSlotAlertId(slot)))) return;
    const isSlotReused = this.store.status.alertSlotScanIds[slot] !== scanId;
    if (isSlotReused) return;

    const shouldSound = hasWorsened && this.escalationBurst.recordEvent(clock.now()) === 0;
    await alertPresenter.presentAlert({
      id: getSlotAlertId(slot),
      ...createFollowUpAlertText(warning),
      isSilent: !shouldSound,
      scanId,
    });
  }

  /** Presents a pending summary now. Timers do not run after a background task ends. */
  async flushSummary(): Promise<void> {
    if (this.summaryTimer === null) return;
    this.cancelSummary();
    const text = createSummaryAlertText(this.summary.linkCount, [...this.summary.appLabels]);
    await this.context.alertPresenter
      .presentAlert({ id: SUMMARY_ALERT_ID, ...text, isSilent: true, scanId: null })
      .catch(() => this.store.recordIncident('failedCount'));
  }

  cancelSummary(): void {
    if (this.summaryTimer !== null) clearTimeout(this.summaryTimer);
    this.summaryTimer = null;
  }

  private addToSummary({ appLabel }: LinkWarning): void {
    this.summary.linkCount += 1;
    this.summary.appLabels.add(appLabel);
    this.summaryTimer ??= setTimeout(() => void this.flushSummary(), SUMMARY_INTERVAL_MS);
  }
}
