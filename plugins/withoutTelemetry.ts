import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const OPT_OUT_METADATA = {
  // expo-notifications links Firebase Messaging, which Pretap never configures.
  firebase_messaging_auto_init_enabled: false,
  firebase_analytics_collection_enabled: false,
  firebase_data_collection_default_enabled: false,
  // The web view reports usage, and Safe Browsing would tell Google about the scanned pages.
  'android.webkit.WebView.MetricsOptOut': true,
  'android.webkit.WebView.EnableSafeBrowsing': false,
};

/** Switches off the Android libraries' own network traffic. */
const withoutTelemetry: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const [name, value] of Object.entries(OPT_OUT_METADATA)) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, String(value));
    }
    return modConfig;
  });

export default withoutTelemetry;
