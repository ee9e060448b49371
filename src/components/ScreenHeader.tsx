import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, spacing, useColors } from '../theme';
import { AppText } from './AppText';
import { HeaderButton } from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  hasBackButton?: boolean;
  /** `HeaderButton`s at the end of the title row. */
  actions?: ReactNode;
  /** Below the title row, such as a `SearchField`. */
  headerContent?: ReactNode;
  headerColor?: string;
}

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function ScreenHeader({
  title,
  subtitle,
  hasBackButton,
  actions,
  headerContent,
  headerColor,
}: ScreenHeaderProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        { backgroundColor: headerColor ?? colors.header, paddingTop: insets.top + spacing.md },
      ]}
    >
      <View style={styles.titleRow}>
        {hasBackButton && <HeaderButton icon="arrow-back" label="Back" onPress={navigateBack} />}
        <View style={[styles.titles, !hasBackButton && styles.indentedTitles]}>
          <AppText
            role="heading"
            variant={hasBackButton ? 'heading' : 'title'}
            color="onSolid"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </AppText>
          {subtitle && (
            <AppText variant="caption" color="onSolid" numberOfLines={2} maxFontSizeMultiplier={1.5}>
              {subtitle}
            </AppText>
          )}
        </View>
        {actions}
      </View>
      {headerContent}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TOUCH_SIZE },
  titles: { flex: 1 },
  indentedTitles: { paddingLeft: spacing.xs },
});
