import { randomUUID } from 'expo-crypto';
import { getNotificationListenerModule } from '../../../modules/notification-listener';
import { systemClock } from '../Clock';
import type { Dependencies } from '../Dependencies';
import { createDeviceNetworkMonitor } from './createDeviceNetworkMonitor';
import { createListenerDependencies } from './createListenerDependencies';
import { createWebViewPageInspector } from './createWebViewPageInspector';
import { DeviceAlertPresenter } from './DeviceAlertPresenter';
import { deviceFetch } from './deviceFetch';
import { deviceFileStore } from './deviceFileStore';
import { deviceSharedTextSource } from './deviceSharedTextSource';
import { deviceSystemActions } from './deviceSystemActions';
import { openDeviceDatabase } from './openDeviceDatabase';
import { unsupportedListenerDependencies } from './unsupportedListenerDependencies';

/** Call once per process. Needs no Activity, so the headless task can use the result too. */
export function createDeviceDependencies(): Dependencies {
  const listenerModule = getNotificationListenerModule();
  return {
    ...(listenerModule ? createListenerDependencies(listenerModule) : unsupportedListenerDependencies),
    openDatabase: openDeviceDatabase,
    createUuid: randomUUID,
    fetch: deviceFetch,
    clock: systemClock,
    networkMonitor: createDeviceNetworkMonitor(),
    alertPresenter: new DeviceAlertPresenter(),
    pageInspector: createWebViewPageInspector(),
    sharedTextSource: deviceSharedTextSource,
    fileStore: deviceFileStore,
    systemActions: deviceSystemActions,
  };
}
