import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing, typography, useColors } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** The placeholder, and the name for screen readers. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

/** The search box of a screen header. */
export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Icon name="search" color="onSolid" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSolid}
        cursorColor={colors.onSolid}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        style={[typography.body, styles.input]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="onSolid"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.solidOverlay,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    color: colors.onSolid,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
