import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormSheet } from '../../components/FormSheet';
import { useCreateList } from '../../hooks/ioc/useIocLists';
import { ListNameField } from '../iocCommon/ListNameField';
import { useListNameForm } from '../iocCommon/useListNameForm';

export function NewListSheet({ onClose }: { onClose(): void }): ReactElement {
  const { control, handleSubmit, formState } = useListNameForm('');
  const creation = useCreateList();
  const submit = handleSubmit((values) =>
    creation.mutate(values, {
      onSuccess(list) {
        onClose();
        router.navigate(`/lists/${list.id}`);
      },
    }),
  );
  return (
    <FormSheet title="New list" isDirty={formState.isDirty} onClose={onClose}>
      <ListNameField
        control={control}
        placeholder="Parcel scams"
        hint="Scan results name the list that a link was found on."
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={creation.error} />
      <Button label="Create list" isLoading={creation.isPending} onPress={submit} />
    </FormSheet>
  );
}
