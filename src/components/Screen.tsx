import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing } from '../theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Between the header and the content, such as `OfflineBanner`. */
  banner?: ReactNode;
  /** A bar of actions that stays above the home bar and the keyboard. Not for tab screens. */
  footer?: ReactNode;
}

/** A fixed header over content that scrolls by itself, such as a FlashList. Otherwise use `ScrollScreen`. */
export function Screen({ children, banner, footer, ...headerProps }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge and does not resize the window for the keyboard, so both systems need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader {...headerProps} />
      {banner}
      <View style={styles.content}>{children}</View>
      {footer && <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

/** The padding that keeps the end of scrolling content clear of the home bar and the raised Shield tab. */
export function useScrollEndPadding(): number {
  return useSafeAreaInsets().bottom + spacing.xxxl + spacing.sm;
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
