import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyles, spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';

/** Where the texts would get less than this, the badge moves under them. */
const MIN_TEXT_WIDTH = 160;

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style' | 'onPress'> {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. It is part of the row's target, so it holds no control. */
  trailing?: ReactNode;
  /** Beside the texts, or under them where they would get too narrow. Replaces the chevron. */
  badge?: ReactNode;
  /** A control with its own target, after the row. */
  control?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  badge,
  control,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const rowStyle = [styles.row, control ? styles.rowBeforeControl : null];
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          {typeof title === 'string' ? <AppText variant="bodyStrong">{title}</AppText> : title}
          {typeof subtitle === 'string' ? (
            <AppText variant="caption" color="secondaryText">
              {subtitle}
            </AppText>
          ) : (
            subtitle
          )}
        </View>
        {badge}
      </View>
      {trailing ?? (onPress && !control && !badge && <Icon name="chevron-forward" size={18} />)}
    </>
  );
  return (
    <View style={[styles.container, control ? styles.containerWithControl : null]}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={rowStyle} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      {control}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.card },
  containerWithControl: { paddingRight: spacing.md },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    minHeight: 56,
  },
  rowBeforeControl: { paddingRight: spacing.sm },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  // With `flexShrink`, Yoga would ignore the basis of this only flexible child, and the badge would never wrap.
  texts: { flexGrow: 1, maxWidth: '100%' },
}));
