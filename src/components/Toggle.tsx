import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSystemActions } from '../hooks/useSystemActions';
import { ANIMATION_DURATION_MS, createStyles, radius } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 22;
const THUMB_INSET = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

interface SwitchProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

/** A switch on its own. `label` is read by screen readers. */
export function Toggle({ label, ...switchProps }: SwitchProps & { label: string }): ReactElement {
  return (
    <Touchable aria-label={label} {...useSwitchBehavior(switchProps)}>
      <Track {...switchProps} />
    </Touchable>
  );
}

type ToggleRowProps = SwitchProps &
  Pick<ListRowProps, 'subtitle' | 'icon' | 'tone' | 'leading'> & { title: string };

/** A row that is a switch as a whole. */
export function ToggleRow({ isOn, onChange, isDisabled, ...rowProps }: ToggleRowProps): ReactElement {
  const switchProps = { isOn, onChange, isDisabled };
  return (
    <ListRow
      {...rowProps}
      {...useSwitchBehavior(switchProps)}
      aria-label={rowProps.title}
      accessibilityHint={typeof rowProps.subtitle === 'string' ? rowProps.subtitle : undefined}
      trailing={<Track {...switchProps} />}
    />
  );
}

function useSwitchBehavior({
  isOn,
  onChange,
  isDisabled,
}: SwitchProps): Pick<ListRowProps, 'role' | 'aria-checked' | 'disabled' | 'onPress'> {
  const systemActions = useSystemActions();
  return {
    role: 'switch',
    'aria-checked': isOn,
    disabled: isDisabled,
    onPress() {
      systemActions.playHaptic('selection');
      onChange(!isOn);
    },
  };
}

function Track({ isOn, isDisabled }: SwitchProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack, isDisabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_INSET,
    borderRadius: radius.pill,
    backgroundColor: colors.inactiveControl,
  },
  activeTrack: { backgroundColor: colors.tones.primary.solid },
  disabled: { opacity: 0.4 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.onSolid,
  },
}));
