import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { MAX_SCORE } from '../../core/scoring/assessFindings';
import { useColors } from '../../theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SIZE = 84;
const STROKE_WIDTH = 8;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const FILL_DURATION_MS = 700;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** `score` is null while there is no verdict. */
export function ScoreGauge({ score }: { score: number | null }): ReactElement {
  const colors = useColors();
  const fraction = useSharedValue(0);
  useEffect(
    () => fraction.set(withTiming((score ?? 0) / MAX_SCORE, { duration: FILL_DURATION_MS })),
    [fraction, score],
  );
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()) }));

  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? 'No risk score' : `Risk score ${score} of ${MAX_SCORE}`}
      style={styles.gauge}
    >
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.solidTrack} />
          {score ? (
            <AnimatedCircle
              {...RING}
              stroke={colors.onSolid}
              strokeLinecap="round"
              strokeDasharray={CIRCUMFERENCE}
              animatedProps={arcProps}
            />
          ) : null}
        </Svg>
      </View>
      <AppText variant="title" color="onSolid" maxFontSizeMultiplier={1.1}>
        {score ?? '?'}
      </AppText>
      <AppText variant="label" color="onSolid" maxFontSizeMultiplier={1.1} style={styles.unit}>
        risk
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  unit: { marginTop: -4 },
});
