import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { Reveal } from './Reveal';

export interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  onClose(): void;
  /** A dialog opened from a sheet goes among its children: iOS presents no two sibling modals at once. */
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  subtitle,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer title={title} isVisible={isVisible} onClose={onClose} placement="flex-end">
      <Reveal offsetY={80} style={[styles.sheet, { marginTop: insets.top + spacing.xxl }]}>
        <View style={styles.header}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {subtitle && (
            <AppText color="secondaryText" style={styles.subtitle}>
              {subtitle}
            </AppText>
          )}
          {children}
        </ScrollView>
      </Reveal>
    </ModalLayer>
  );
}

const useStyles = createStyles((colors) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  subtitle: { paddingHorizontal: spacing.xs },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
}));
