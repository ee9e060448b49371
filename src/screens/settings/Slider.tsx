import { useRef, useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { createStyles, MIN_TOUCH_SIZE, radius } from '../../theme';

const THUMB_SIZE = 28;

interface SliderProps {
  label: string;
  value: number;
  /** `value` with its unit, for screen readers. */
  valueText: string;
  min: number;
  max: number;
  /** Always a whole number from `min` to `max`. */
  onChange(value: number): void;
}

export function Slider({ label, value, valueText, min, max, onChange }: SliderProps): ReactElement {
  const styles = useStyles();
  const [travelWidth, setTravelWidth] = useState(0);
  // `locationX` is unreliable once the finger leaves the view, so a drag is measured from the view's page offset.
  const pageOffsetRef = useRef(0);
  const thumbOffset = ((value - min) / (max - min)) * travelWidth;

  function changeValue(newValue: number): void {
    onChange(Math.min(max, Math.max(min, Math.round(newValue))));
  }

  function followTouch({ nativeEvent }: GestureResponderEvent): void {
    const fraction = (nativeEvent.pageX - pageOffsetRef.current - THUMB_SIZE / 2) / travelWidth;
    changeValue(min + fraction * (max - min));
  }

  function startDrag(event: GestureResponderEvent): boolean {
    pageOffsetRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    followTouch(event);
    // On Android, true keeps a surrounding ScrollView from taking the gesture.
    return true;
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        changeValue(value + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => setTravelWidth(nativeEvent.layout.width - THUMB_SIZE)}
      onStartShouldSetResponder={() => travelWidth > 0}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={followTouch}
      style={styles.target}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: thumbOffset + THUMB_SIZE / 2 }]} />
      </View>
      <View style={[styles.thumb, { left: thumbOffset }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  target: { height: MIN_TOUCH_SIZE, justifyContent: 'center', pointerEvents: 'box-only' },
  track: { height: 8, borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.border },
  fill: { height: '100%', backgroundColor: colors.tones.primary.text },
  thumb: {
    position: 'absolute',
    top: (MIN_TOUCH_SIZE - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    borderWidth: 7,
    borderColor: colors.tones.primary.text,
    backgroundColor: colors.card,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
}));
