import { router, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { navigateToTab } from '../components/navigateToTab';
import { useServices } from '../hooks/useServices';
import { useColors } from '../theme';
import { SharedTextHandler } from './SharedTextHandler';
import { ToastHost } from './ToastHost';

export function RootNavigator({ hasCompletedOnboarding }: { hasCompletedOnboarding: boolean }): ReactElement {
  const { alertPresenter, pageInspector } = useServices().context;
  const colors = useColors();
  const isMotionReduced = useReducedMotion();

  useEffect(
    () =>
      alertPresenter.subscribeToTaps((scanId) => {
        if (scanId) router.navigate(`/scan/${scanId}`);
        else navigateToTab('/shield');
      }),
    [alertPresenter],
  );

  return (
    <>
      <pageInspector.Host />
      <Stack
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
          contentStyle: { backgroundColor: colors.background },
        }}
      >
        <Stack.Protected guard={hasCompletedOnboarding}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={!hasCompletedOnboarding}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      <SharedTextHandler />
      <ToastHost />
    </>
  );
}
