import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '../theme';
import { TabBar, TABS } from './TabBar';

export function TabsLayout(): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'fade',
        sceneStyle: { backgroundColor: colors.background },
      }}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
