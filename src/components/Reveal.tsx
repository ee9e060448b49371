import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../theme';

interface RevealProps {
  children: ReactNode;
  /** Where the content starts, below (positive) or above (negative) its position. */
  offsetY?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fades and slides its children in when it mounts. Reanimated skips the motion if the user reduces it. */
export function Reveal({ children, offsetY = 8, style }: RevealProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: ANIMATION_DURATION_MS })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
