import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import type { PageInspector } from '../PageInspector';
import { createPageInspector, type SandboxViewProps } from '../pageInspector/createPageInspector';

/** The library hands a URL outside this list to `Linking.openURL`, so the list has to match every URL. */
const ORIGIN_WHITELIST = ['*'];

/** iOS also asks about the wrapper document and its srcdoc frame. */
function isSandboxDocument({ url }: WebViewNavigation): boolean {
  return url === 'about:blank' || url === 'about:srcdoc';
}

function WebViewSandbox({ session }: SandboxViewProps): ReactNode {
  return (
    <View
      style={styles.hidden}
      collapsable={false}
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
    >
      <WebView
        // Without a baseUrl the wrapper has an opaque origin, so it shares no cookies or storage with any site.
        source={{ html: session.wrapperDocument }}
        originWhitelist={ORIGIN_WHITELIST}
        onShouldStartLoadWithRequest={isSandboxDocument}
        onMessage={(event) => session.onMessage(event.nativeEvent.data)}
        onError={session.onCrash}
        onRenderProcessGone={session.onCrash}
        onContentProcessDidTerminate={session.onCrash}
        incognito
        cacheEnabled={false}
        thirdPartyCookiesEnabled={false}
        sharedCookiesEnabled={false}
        domStorageEnabled={false}
        saveFormDataDisabled
        allowFileAccess={false}
        setSupportMultipleWindows={false}
        javaScriptCanOpenWindowsAutomatically={false}
        geolocationEnabled={false}
        mediaCapturePermissionGrantType="deny"
        mediaPlaybackRequiresUserAction
        // Safe Browsing on iOS would send hashes of URLs to its provider.
        fraudulentWebsiteWarningEnabled={false}
        useSharedProcessPool={false}
      />
    </View>
  );
}

export function createWebViewPageInspector(): PageInspector {
  return createPageInspector(WebViewSandbox);
}

const styles = StyleSheet.create({
  // A web view that is off screen or has no size has its timers throttled.
  hidden: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 1,
    height: 1,
    opacity: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
