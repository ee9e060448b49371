import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { PROJECT_ROOT, runExpoCommand } from '../../scripts/runExpoCommand';

const { readAndroidManifestAsync } = AndroidConfig.Manifest;

const LISTENER_CLASS = 'app.pretap.notificationlistener.NotificationListenerModule';
const LISTENER_MANIFEST = join(
  PROJECT_ROOT,
  'modules/notification-listener/android/src/main/AndroidManifest.xml',
);

const runJsonCommand = (command, args) => JSON.parse(runExpoCommand(command, [...args, '--json']));
const resolveExpoModules = (platform) =>
  runJsonCommand('expo-modules-autolinking', ['resolve', '--platform', platform]).modules;
const getName = (element) => element.$['android:name'];

const { android, ios } = runJsonCommand('expo', ['config', '--type', 'introspect'])._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;
const androidProjects = resolveExpoModules('android').flatMap(({ projects }) => projects);

/** The release manifests of the linked npm packages. Those of their Maven dependencies exist only in a build. */
function readLibraryManifests() {
  const { dependencies, reactNativePath } = runJsonCommand('expo-modules-autolinking', [
    'react-native-config',
    '--platform',
    'android',
  ]);
  const sourceDirectories = [
    join(reactNativePath, 'ReactAndroid'),
    ...androidProjects.map(({ sourceDir }) => sourceDir),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
  const paths = sourceDirectories
    .flatMap((directory) =>
      ['main', 'release'].map((set) => join(directory, 'src', set, 'AndroidManifest.xml')),
    )
    .filter((path) => existsSync(path));
  return Promise.all(paths.map(async (path) => (await readAndroidManifestAsync(path)).manifest));
}

describe('Android', () => {
  const blockedPermissions = manifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] === 'remove')
    .map(getName);

  test('the merged manifest requests exactly the permissions that the app uses', async () => {
    const manifests = [manifest, ...(await readLibraryManifests())];
    const permissions = new Set(manifests.flatMap((source) => source['uses-permission'] ?? []).map(getName));
    expect([...permissions].filter((name) => !blockedPermissions.includes(name)).sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ]);
  });

  test.each([
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    'android.permission.READ_APP_BADGE',
  ])('%s, from a Maven dependency, is blocked', (name) => {
    expect(blockedPermissions).toContain(name);
  });

  test.each([
    ['firebase_messaging_auto_init_enabled', 'false'],
    ['firebase_analytics_collection_enabled', 'false'],
    ['firebase_data_collection_default_enabled', 'false'],
    ['android.webkit.WebView.MetricsOptOut', 'true'],
    ['android.webkit.WebView.EnableSafeBrowsing', 'false'],
    ['expo.modules.updates.ENABLED', 'false'],
  ])('%s is %s', (name, expectedValue) => {
    const metadata = application['meta-data'].find((element) => getName(element) === name);
    expect(metadata.$['android:value']).toBe(expectedValue);
  });

  test('backups and device transfers are off', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('a release build can scan http links', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('true');
  });

  test('the app receives shared plain text and its own scheme, and no web links', () => {
    const filterData = application.activity[0]['intent-filter'].flatMap((filter) =>
      (filter.data ?? []).map(({ $ }) => [getName(filter.action[0]), $]),
    );
    expect(filterData).toEqual([
      ['android.intent.action.VIEW', { 'android:scheme': 'pretap' }],
      ['android.intent.action.SEND', { 'android:mimeType': 'text/plain' }],
    ]);
  });

  test('only the system can bind the services of the listener module', async () => {
    const { manifest: listenerManifest } = await readAndroidManifestAsync(LISTENER_MANIFEST);
    expect(listenerManifest.application[0].service.map(({ $ }) => $)).toEqual([
      {
        'android:name': '.ShieldListenerService',
        'android:exported': 'false',
        'android:permission': 'android.permission.BIND_NOTIFICATION_LISTENER_SERVICE',
      },
      {
        'android:name': '.WakeJobService',
        'android:exported': 'false',
        'android:permission': 'android.permission.BIND_JOB_SERVICE',
      },
    ]);
  });

  test('autolinking resolves the listener module', () => {
    const classNames = androidProjects.flatMap(({ modules }) => modules).map(({ classifier }) => classifier);
    expect(classNames).toContain(LISTENER_CLASS);
  });

  test('expo-updates is not linked', () => {
    expect(androidProjects.map(({ name }) => name)).not.toContain('expo-updates');
  });
});

describe('iOS', () => {
  test('the transport security exception has no other key that would cancel it', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  test('the only entitlement is the app group of the share extension', () => {
    expect(ios.entitlements).toEqual({ 'com.apple.security.application-groups': ['group.app.pretap'] });
  });

  test('autolinking leaves the listener module out', () => {
    const packageNames = resolveExpoModules('apple').map(({ packageName }) => packageName);
    expect(packageNames).toContain('expo-sqlite');
    expect(packageNames).not.toContain('notification-listener');
  });
});
