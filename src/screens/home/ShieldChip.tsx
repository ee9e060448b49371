import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useShieldState } from '../../hooks/shield/useShieldState';
import { createStyles, radius, spacing, useColors } from '../../theme';
import { SHIELD_STATE_STYLES } from '../shield/shieldStateStyles';

/** For a solid header. A state that needs the user takes its own color. */
export function ShieldChip(): ReactElement | null {
  const styles = useStyles();
  const colors = useColors();
  const state = useShieldState();
  if (!state) return null;
  const { icon, tone, chipLabel } = SHIELD_STATE_STYLES[state];
  const needsAttention = tone === 'suspicious' || tone === 'malicious';
  const color = needsAttention ? tone : 'onSolid';
  return (
    <Touchable accessibilityHint="Opens the Shield tab" onPress={() => router.navigate('/shield')}>
      <View style={[styles.chip, needsAttention && { backgroundColor: colors.tones[tone].tint }]}>
        <Icon name={needsAttention ? 'alert-circle' : icon} size={16} color={color} />
        <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.3}>
          {chipLabel}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.solidOverlay,
  },
}));
