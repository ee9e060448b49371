import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { SHIELD_TASK_NAME } from './modules/notification-listener';
import { createDeviceDependencies } from './src/platform/device/createDeviceDependencies';
import { createServices } from './src/services/createServices';

const services = createServices(createDeviceDependencies());

async function runShieldTask(): Promise<void> {
  try {
    await services.startup.runBackgroundTask();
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
