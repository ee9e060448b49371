import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing, useColors } from '../theme';
import { Screen, useScrollEndPadding, type ScreenProps } from './Screen';

const CARD_OVERLAP = 40;
const OVERSCROLL_HEIGHT = 1000;

interface ScrollScreenProps extends ScreenProps {
  /** Continues the header, and scrolls with the content. */
  hero?: ReactNode;
  /** Lets the first child, a raised `Card`, overlap the header. Implied by `hero`. */
  hasOverlap?: boolean;
}

/** A screen whose children scroll in one padded column. */
export function ScrollScreen({
  children,
  hero,
  hasOverlap = Boolean(hero),
  ...screenProps
}: ScrollScreenProps): ReactElement {
  const colors = useColors();
  const backgroundColor = screenProps.headerColor ?? colors.header;
  const paddingBottom = useScrollEndPadding();
  return (
    <Screen {...screenProps}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
        {hasOverlap && (
          <View style={[styles.hero, { backgroundColor }]}>
            <View style={[styles.overscrollFill, { backgroundColor }]} />
            {hero}
          </View>
        )}
        <View style={[styles.column, hasOverlap && styles.overlappingColumn, { paddingBottom }]}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  hero: { paddingHorizontal: spacing.xl, paddingBottom: CARD_OVERLAP + spacing.xs },
  // iOS lets the content be pulled down, which would open a gap between the header and the hero.
  overscrollFill: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -OVERSCROLL_HEIGHT,
    height: OVERSCROLL_HEIGHT,
  },
  column: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  overlappingColumn: { marginTop: -CARD_OVERLAP, paddingTop: 0 },
});
