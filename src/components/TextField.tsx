import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing, typography, useColors } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { LiveRegion } from './LiveRegion';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** The label is then read by screen readers only. */
  isLabelHidden?: boolean;
  /** For links and indicators: monospace, with no autocorrection or capitals. */
  isAddress?: boolean;
  errorMessage?: string;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

const ADDRESS_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
  spellCheck: false,
};

export function TextField({
  label,
  isLabelHidden,
  isAddress,
  errorMessage,
  hint,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="captionStrong">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.field,
          !trailing && styles.paddedField,
          isFocused && styles.focusedField,
          errorMessage ? styles.invalidField : null,
        ]}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.tones.primary.text}
          style={[isAddress && inputProps.value ? typography.mono : typography.body, styles.input]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...(isAddress && ADDRESS_INPUT_PROPS)}
          {...inputProps}
        />
        {trailing}
      </View>
      {errorMessage ? (
        <LiveRegion style={styles.error}>
          <Icon name="alert-circle" size={18} color="malicious" />
          <AppText role="alert" variant="caption" color="malicious" style={styles.errorText}>
            {errorMessage}
          </AppText>
        </LiveRegion>
      ) : null}
      {hint && !errorMessage ? (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { gap: spacing.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  paddedField: { paddingRight: spacing.sm },
  focusedField: { borderColor: colors.tones.primary.text },
  invalidField: { borderColor: colors.tones.malicious.text },
  // The field's border shows focus, in place of the input's own outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 144,
    marginVertical: 2,
    paddingVertical: 13,
    paddingLeft: 0,
    paddingRight: spacing.xs,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
}));
