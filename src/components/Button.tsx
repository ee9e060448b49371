import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, radius, spacing, useColors } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { resolveColor, type ColorName } from './resolveColor';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onSolid',
  secondary: 'primary',
  neutral: 'text',
  danger: 'onSolid',
  text: 'primary',
  dangerText: 'malicious',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const contentColor = isDisabled ? 'neutral' : CONTENT_COLORS[variant];
  const isFilled = variant !== 'text' && variant !== 'dangerText';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isFilled && styles[isDisabled ? 'neutral' : variant],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={resolveColor(colors, contentColor)} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={contentColor} />}
      <AppText variant="bodyBold" color={contentColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.tones.primary.solid },
  secondary: { backgroundColor: colors.tones.primary.tint },
  neutral: { backgroundColor: colors.tones.neutral.tint },
  danger: { backgroundColor: colors.tones.malicious.solid },
  disabled: { opacity: 0.7 },
  label: { flexShrink: 1 },
}));
