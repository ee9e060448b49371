import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing, useColors } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface QueryFallbackProps {
  query: { isError: boolean; refetch(): unknown };
}

/** What a screen shows while a query has no data: a spinner, or the error with a retry. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  const colors = useColors();
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle"
        tone="suspicious"
        title="This didn’t load"
        message="Your data is still on this phone. Please try again."
      >
        <Button label="Try again" variant="secondary" onPress={query.refetch} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.loading}>
      {/* On a phone, ActivityIndicator ignores `aria-*` props. */}
      <ActivityIndicator
        accessible
        accessibilityLabel="Loading"
        size="large"
        color={colors.tones.primary.text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxxl },
});
