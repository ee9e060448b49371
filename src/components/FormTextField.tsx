import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextField } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends ComponentProps<typeof TextField> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Shows long text on several lines. The return key still submits. */
  isWrapping?: boolean;
}

/** A `TextField` bound to one field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  isWrapping,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      {...(isWrapping && {
        multiline: true,
        submitBehavior: 'blurAndSubmit',
      })}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}
