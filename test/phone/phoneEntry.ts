// Import this before any other module of the app: it installs the stand-ins for the native modules.
import './nativeModules/nativeListener';
import './nativeModules/nativeNetInfo';
import './nativeModules/nativeNotifications';
import './nativeModules/nativeSharing';
import './nativeModules/nativeSqlite';
import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';
import { SHIELD_TASK_NAME } from '../../modules/notification-listener';

// These libraries' JavaScript only forwards to native code, for which jest-expo has no working mock.
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

/** Leaves the database as an earlier process would: onboarded, with the shield as given. */
export async function seedDatabase({ isShieldEnabled }: { isShieldEnabled: boolean }) {
  const { createDeviceDependencies } = require('../../src/platform/device/createDeviceDependencies');
  const { createServices } = require('../../src/services/createServices');
  const services = createServices(createDeviceDependencies());
  await services.startup.startApp();
  await services.settings.updateSettings({ hasCompletedOnboarding: true });
  await services.shield.setEnabled(isShieldEnabled);
  services.shield.stop();
}

/** Evaluates the real index.ts, once per test file, and returns what it built and registered. */
export function bootPhoneEntry() {
  const createServices = jest.spyOn(require('../../src/services/createServices'), 'createServices');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation(() => 'main');
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

  require('../../index');

  const findProvider = (register, key: string) => register.mock.calls.find(([name]) => name === key)[1];
  return {
    services: createServices.mock.results[0].value,
    Root: findProvider(registerComponent, 'main')() as ComponentType,
    runShieldTask: findProvider(registerHeadlessTask, SHIELD_TASK_NAME)() as () => Promise<void>,
  };
}
