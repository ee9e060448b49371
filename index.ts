import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { getNotificationListenerModule, SHIELD_TASK_NAME } from './modules/notification-listener';
import { createDeviceDependencies } from './src/platform/device/createDeviceDependencies';
import { polyfillTypedArrayFrom } from './src/platform/device/polyfillTypedArrayFrom';
import { requestTasksInBackground } from './src/platform/device/requestTasksInBackground';
import { createServices } from './src/services/createServices';
import { waitForNetworkOperations } from './src/services/startup/waitForNetworkOperations';

polyfillTypedArrayFrom();

const services = createServices(createDeviceDependencies());

async function runShieldTask(): Promise<void> {
  try {
    await services.startup.runBackgroundTask();
    await waitForNetworkOperations(services.context.database);
  } catch {
    // React Native never finishes a rejected task. Untaken notifications stay queued for the next one.
  }
}

function Root(): ReactElement {
  // Loaded on first render, so that a cold alert does not wait for the router and the UI libraries.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { PretapApp } = require('./src/shell/PretapApp') as typeof import('./src/shell/PretapApp');
  return createElement(PretapApp, { services });
}

AppRegistry.registerHeadlessTask(SHIELD_TASK_NAME, () => runShieldTask);
registerRootComponent(Root);

const listenerModule = getNotificationListenerModule();
if (listenerModule) requestTasksInBackground(listenerModule, services.context.networkMonitor);
