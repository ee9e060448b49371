import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { normalizeUrl } from '../../src/core/url/normalizeUrl';
import type { AlertPermission } from '../../src/platform/AlertPresenter';
import type { Dependencies } from '../../src/platform/Dependencies';
import { deviceSystemActions } from '../../src/platform/device/deviceSystemActions';
import { openDeviceDatabase } from '../../src/platform/device/openDeviceDatabase';
import { createServices, type Services } from '../../src/services/createServices';
import { browserFileStore } from '../standIns/browserFileStore';
import { createFramePageInspector } from '../standIns/createFramePageInspector';
import { createProxyClient } from '../standIns/createProxyClient';
import { createStandIns } from '../standIns/createStandIns';
import { FakeClock } from '../standIns/FakeClock';
import { loadSampleData } from './loadSampleData';
import { persistPermissions } from './persistPermissions';

export interface PreviewOptions {
  proxyOrigin: string;
  /** Skips the first-run slides. */
  isOnboarded?: boolean;
  /** Makes opening the database fail with this message. */
  databaseFailure?: string;
}

declare global {
  interface Window {
    /** Set by browser tests before the page loads. */
    previewOptions?: PreviewOptions;
    previewDevice?: PreviewDevice;
  }
}

/** The phone that the browser preview simulates. The dev panel and the browser tests drive it. */
export class PreviewDevice {
  readonly standIns = { ...createStandIns(), clock: new FakeClock() };
  readonly services: Services;
  readonly router = router;
  readonly normalizeUrl = normalizeUrl;

  constructor() {
    const options = window.previewOptions ?? { proxyOrigin: process.env.EXPO_PUBLIC_PROXY_ORIGIN ?? '' };
    this.services = createServices(this.createDependencies(options));
    if (options.isOnboarded) void this.services.settings.updateSettings({ hasCompletedOnboarding: true });
    persistPermissions(this.standIns);
    this.standIns.notificationSource.accessSettingsRequests.subscribe(() =>
      this.setNotificationAccess(window.confirm('Android settings: allow Pretap to read notifications?')),
    );
  }

  postNotification(text: string, sourceApp: string = 'example.messages'): Promise<void> {
    const { notificationSource, clock } = this.standIns;
    return notificationSource.postNotification({
      sourceApp,
      title: 'New message',
      text,
      postedAt: clock.now(),
    });
  }

  /** Grants both permissions and enables the shield, as the guided setup does. */
  async turnShieldOn(): Promise<void> {
    this.standIns.notificationSource.hasAccess = true;
    this.standIns.alertPresenter.permission = 'granted';
    await this.services.shield.setEnabled(true);
  }

  loadSampleData(): Promise<void> {
    return loadSampleData(this);
  }

  /** Changes the system setting, then returns to the app. */
  setNotificationAccess(hasAccess: boolean): void {
    this.standIns.notificationSource.hasAccess = hasAccess;
    this.resumeApp();
  }

  setAlertPermission(permission: AlertPermission): void {
    this.standIns.alertPresenter.permission = permission;
    this.resumeApp();
  }

  setListenerConnected(isConnected: boolean): void {
    this.standIns.notificationSource.isConnected = isConnected;
    this.resumeApp();
  }

  /** react-native-web reports this event as the app becoming active. */
  resumeApp(): void {
    document.dispatchEvent(new Event('visibilitychange'));
  }

  private createDependencies({ proxyOrigin, databaseFailure }: PreviewOptions): Dependencies {
    return {
      ...this.standIns,
      ...createProxyClient(proxyOrigin, this.standIns.networkMonitor),
      openDatabase: databaseFailure ? () => Promise.reject(new Error(databaseFailure)) : openDeviceDatabase,
      createUuid: randomUUID,
      pageInspector: createFramePageInspector(),
      fileStore: browserFileStore,
      systemActions: {
        ...deviceSystemActions,
        openUrl: async (url) => window.alert(`The phone’s browser would open:\n${url}`),
        shareText: async (text) => window.alert(`The share sheet would get:\n\n${text}`),
        openAppSettings: async () => {
          const isAllowed = window.confirm('Android settings: allow Pretap to show notifications?');
          this.setAlertPermission(isAllowed ? 'granted' : 'blocked');
        },
        setAppearance: () => undefined,
        playHaptic: () => undefined,
      },
    };
  }
}
