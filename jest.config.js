const androidPreset = require('jest-expo/android/jest-preset');

const ESM_ONLY_PACKAGES = '@noble|htmlparser2|domelementtype|domhandler|domutils|dom-serializer|entities';
const transformIgnorePatterns = androidPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES}|`),
);
const modulePathIgnorePatterns = ['<rootDir>/build/'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      // Everything that imports React Native or an Expo module.
      preset: 'jest-expo/android',
      displayName: 'android',
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
      resolver: 'react-native-worklets/jest/resolver.js',
      // Metro uses the source, whose gesture callbacks Babel can turn into worklets. Jest would pick the build.
      moduleNameMapper: {
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupAndroid.ts'],
      transformIgnorePatterns,
      modulePathIgnorePatterns,
    },
    {
      // Core, database, services and scripts, which need no device.
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/platform/'],
      transformIgnorePatterns,
      modulePathIgnorePatterns,
    },
  ],
};
