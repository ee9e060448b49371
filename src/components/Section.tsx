import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress(): void };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="bodyBold">
        {title}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="bodyStrong" color="primary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

interface SectionProps extends SectionHeaderProps {
  children: ReactNode;
  footnote?: string;
}

export function Section({ children, footnote, ...headerProps }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
      {footnote && (
        <AppText variant="caption" color="secondaryText" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  // The negative margin keeps the full touch target without making the header taller than its text.
  action: { alignItems: 'flex-end', marginVertical: -spacing.md },
  footnote: { paddingHorizontal: spacing.xs },
});
