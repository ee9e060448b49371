import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../theme';

type ChoiceFieldProps<Value extends string> = ComponentProps<typeof SegmentedControl<Value>> & {
  hint: string;
};

/** A `SegmentedControl` with a visible label and a hint, laid out as a `TextField` is. */
export function ChoiceField<Value extends string>({
  hint,
  ...controlProps
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="captionStrong">
        {controlProps.label}
      </AppText>
      <SegmentedControl {...controlProps} />
      <AppText variant="caption" color="secondaryText">
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
