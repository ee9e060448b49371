import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormSheet, SheetActions } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { getIndicatorWarning } from '../../core/ioc/getIndicatorWarning';
import { parseIndicator } from '../../core/ioc/parseIndicator';
import type { Indicator, IocType } from '../../core/model/ioc';
import type { IocEntry } from '../../core/model/iocList';
import { useDeleteEntry, useEntrySchema, useSaveEntry } from '../../hooks/ioc/useIocEntries';
import { useSystemActions } from '../../hooks/useSystemActions';
import { convertToEntryInput, type IocEntryInput } from '../../services/ioc/iocInputs';
import { BroadEntryDialog } from '../iocCommon/BroadEntryDialog';
import { ChoiceField } from '../iocCommon/ChoiceField';
import { TYPE_OPTIONS } from '../iocCommon/iocStyles';
import { TYPE_HINTS } from './typeHints';

interface EntrySheetProps {
  listId: string;
  /** Null adds an entry. */
  editedEntry: IocEntry | null;
  onSaved?(): void;
  onClose(): void;
}

const EMPTY_INPUT: IocEntryInput = { type: null, value: '', note: '' };

export function EntrySheet({ listId, editedEntry, onSaved, onClose }: EntrySheetProps): ReactElement {
  const systemActions = useSystemActions();
  const saving = useSaveEntry();
  const deletion = useDeleteEntry();
  const [pendingWarning, setPendingWarning] = useState<string | null>(null);
  const { control, handleSubmit, formState, getValues, setValue, trigger } = useForm({
    resolver: standardSchemaResolver(useEntrySchema(listId, editedEntry), undefined, { raw: true }),
    mode: 'onChange',
    defaultValues: editedEntry ? convertToEntryInput(editedEntry) : EMPTY_INPUT,
  });
  const [value, chosenType] = useWatch({ control, name: ['value', 'type'] });
  const indicator = useMemo(() => findIndicator(value, chosenType), [value, chosenType]);
  const shownType = chosenType ?? indicator?.type;

  const chooseType = (type: IocType): void => {
    setValue('type', type, { shouldDirty: true });
    if (value !== '') void trigger('value');
  };
  const save = (): void => {
    setPendingWarning(null);
    saving.mutate(
      { listId, editedEntry, input: getValues() },
      {
        onSuccess() {
          systemActions.playHaptic('success');
          onSaved?.();
          onClose();
        },
      },
    );
  };
  const submit = handleSubmit(() => {
    const isUnchanged = indicator?.type === editedEntry?.type && indicator?.value === editedEntry?.value;
    const warning = indicator && !isUnchanged && getIndicatorWarning(indicator);
    if (warning) setPendingWarning(warning);
    else save();
  });

  return (
    <FormSheet title={editedEntry ? 'Edit entry' : 'Add entry'} isDirty={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="value"
        label="Value"
        placeholder="bad.example"
        hint={indicator && indicator.value !== value.trim() ? `Saved as ${indicator.value}` : undefined}
        isAddress
        isWrapping
        autoFocus={!editedEntry}
        inputMode={shownType === 'regex' ? 'text' : 'url'}
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <ChoiceField<IocType | 'unknown'>
        label="Type"
        options={TYPE_OPTIONS}
        value={shownType ?? 'unknown'}
        hint={shownType ? TYPE_HINTS[shownType] : 'Detected as you type. You can change it.'}
        onChange={(type) => type !== 'unknown' && chooseType(type)}
      />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Where you saw it"
        isWrapping
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={saving.error ?? deletion.error} />
      <SheetActions>
        <Button label="Save entry" isLoading={saving.isPending} onPress={submit} />
        {editedEntry && (
          <Button
            label="Delete entry"
            variant="dangerText"
            icon="trash-outline"
            isLoading={deletion.isPending}
            onPress={() => deletion.mutate(editedEntry, { onSuccess: onClose })}
          />
        )}
      </SheetActions>
      {pendingWarning && (
        <BroadEntryDialog
          warning={pendingWarning}
          confirmLabel="Save anyway"
          onConfirm={save}
          onCancel={() => setPendingWarning(null)}
        />
      )}
    </FormSheet>
  );
}

function findIndicator(value: string, type: IocType | null): Indicator | null {
  const result = parseIndicator(value, type ?? undefined);
  return 'indicator' in result ? result.indicator : null;
}
