import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useCreateList } from '../../hooks/ioc/useIocLists';
import { ErrorNotice } from '../iocCommon/ErrorNotice';
import { FormSheet } from '../iocCommon/FormSheet';
import { FormTextField } from '../iocCommon/FormTextField';
import { useListNameForm } from '../iocCommon/useListNameForm';

export function NewListSheet({ onClose }: { onClose(): void }): ReactElement {
  const { control, handleSubmit, formState } = useListNameForm('');
  const creation = useCreateList();
  const submit = handleSubmit((values) =>
    creation.mutate(values, {
      onSuccess(list) {
        onClose();
        router.push(`/lists/${list.id}`);
      },
    }),
  );
  return (
    <FormSheet title="New list" isDirty={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="List name"
        placeholder="Parcel scams"
        hint="Scan results name the list that a link was found on."
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={creation.error} />
      <Button label="Create list" isLoading={creation.isPending} onPress={submit} />
    </FormSheet>
  );
}
