import { useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useQueryRefresh } from '../hooks/useQueryRefresh';
import { useSettings } from '../hooks/useSettings';
import { useStartup } from '../hooks/useStartup';
import { useSystemActions } from '../hooks/useSystemActions';
import { StartupFailureScreen } from '../screens/failure/StartupFailureScreen';
import { FONT_SOURCES } from '../theme/fonts';
import { AppearanceContext } from '../theme/ThemeContext';
import { RootNavigator } from './RootNavigator';

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const startup = useStartup();
  const settings = useSettings();
  useQueryRefresh();

  const systemActions = useSystemActions();
  const appearance = settings.data?.appearance ?? 'system';
  useEffect(() => systemActions.setAppearance(appearance), [systemActions, appearance]);

  const isReady = (areFontsLoaded || fontError !== null) && startup.isFetched && settings.isFetched;
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <AppearanceContext value={appearance}>
      <GestureHandlerRootView style={styles.root}>
        <StatusBar style="light" />
        {startup.isSuccess && settings.data ? (
          <RootNavigator hasCompletedOnboarding={settings.data.hasCompletedOnboarding} />
        ) : (
          <StartupFailureScreen
            error={startup.error ?? settings.error}
            isRetrying={startup.isFetching}
            onRetry={() => void Promise.all([startup.refetch(), settings.refetch()])}
          />
        )}
      </GestureHandlerRootView>
    </AppearanceContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
