export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps the Expo CLI off the network, and stops it from opening windows or asking questions. */
export const EXPO_CLI_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  BROWSER: 'none',
};
