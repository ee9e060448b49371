import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormSheet, SheetActions } from '../../components/FormSheet';
import type { IocList } from '../../core/model/iocList';
import { useRenameList } from '../../hooks/ioc/useIocLists';
import { DeleteListDialog } from './DeleteListDialog';
import { ListNameField } from './ListNameField';
import { useListNameForm } from './useListNameForm';

interface ListSettingsSheetProps {
  list: IocList;
  onClose(): void;
  onDeleted(): void;
}

export function ListSettingsSheet({ list, onClose, onDeleted }: ListSettingsSheetProps): ReactElement {
  const { control, handleSubmit, formState } = useListNameForm(list.name);
  const renaming = useRenameList(list.id);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const submit = handleSubmit(({ name }) => renaming.mutate(name, { onSuccess: onClose }));
  return (
    <FormSheet title="Edit list" isDirty={formState.isDirty} onClose={onClose}>
      <ListNameField control={control} onSubmitEditing={() => submit()} />
      <ErrorNotice error={renaming.error} />
      <SheetActions>
        <Button label="Save name" isLoading={renaming.isPending} onPress={submit} />
        <Button
          label={list.source === 'feed' ? 'Remove feed' : 'Delete list'}
          variant="dangerText"
          icon="trash-outline"
          onPress={() => setIsConfirmingDelete(true)}
        />
      </SheetActions>
      {isConfirmingDelete && (
        <DeleteListDialog list={list} onDeleted={onDeleted} onCancel={() => setIsConfirmingDelete(false)} />
      )}
    </FormSheet>
  );
}
