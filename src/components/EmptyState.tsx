import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
  /** For use inside a card or a tab. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
  isCompact,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, !isCompact && styles.fullContainer]}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 52 : 80} />
      <View style={styles.texts}>
        <AppText role="heading" variant={isCompact ? 'heading' : 'title'} isCentered>
          {title}
        </AppText>
        <AppText variant={isCompact ? 'caption' : 'body'} color="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  fullContainer: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.xxl },
  texts: { gap: spacing.xs, maxWidth: 320, width: '100%' },
  actions: { gap: spacing.sm, width: '100%', maxWidth: 280 },
});
