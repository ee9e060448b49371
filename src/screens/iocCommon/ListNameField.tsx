import type { ComponentProps, ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { FormTextField } from '../../components/FormTextField';
import type { TextField } from '../../components/TextField';

interface ListNameFieldProps extends Partial<ComponentProps<typeof TextField>> {
  /** From `useListNameForm`. */
  control: Control<{ name: string }>;
}

export function ListNameField(fieldProps: ListNameFieldProps): ReactElement {
  return <FormTextField name="name" label="List name" isWrapping enterKeyHint="done" {...fieldProps} />;
}
