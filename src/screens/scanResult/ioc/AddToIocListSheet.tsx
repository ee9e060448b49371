import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { FormSheet } from '../../../components/FormSheet';
import { Notice } from '../../../components/Notice';
import { QueryFallback } from '../../../components/QueryFallback';
import { RadioRow } from '../../../components/RadioRow';
import { Section } from '../../../components/Section';
import type { IocList } from '../../../core/model/iocList';
import type { ParsedUrl } from '../../../core/url/ParsedUrl';
import { useSaveEntry } from '../../../hooks/ioc/useIocEntries';
import { useCreateList, useIocLists } from '../../../hooks/ioc/useIocLists';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { showToast } from '../../../store/toastStore';
import { BroadEntryDialog } from '../../iocCommon/BroadEntryDialog';
import { TYPE_STYLES } from '../../iocCommon/iocStyles';
import { ListNameField } from '../../iocCommon/ListNameField';
import { useListNameForm } from '../../iocCommon/useListNameForm';
import { getDefaultChoice, listIndicatorChoices } from './listIndicatorChoices';
import { ListPicker } from './ListPicker';

interface AddToIocListSheetProps {
  url: ParsedUrl;
  isVisible: boolean;
  onClose(): void;
}

const NEW_LIST_ID = 'new';

export function AddToIocListSheet({ isVisible, ...formProps }: AddToIocListSheetProps): ReactElement | null {
  return isVisible ? <AddToIocListForm {...formProps} /> : null;
}

function AddToIocListForm({ url, onClose }: Omit<AddToIocListSheetProps, 'isVisible'>): ReactElement {
  const systemActions = useSystemActions();
  const listsQuery = useIocLists();
  const creation = useCreateList();
  const saving = useSaveEntry();
  const { control, handleSubmit, formState } = useListNameForm('My list');
  const [choices] = useState(() => listIndicatorChoices(url));
  const [choice, setChoice] = useState(() => getDefaultChoice(choices));
  const [chosenListId, setChosenListId] = useState<string | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  const lists = (listsQuery.data ?? []).filter(({ source }) => source !== 'feed');
  const selectedListId =
    chosenListId ?? lists.find(({ source, enabled }) => source === 'manual' && enabled)?.id;
  const selectedList = lists.find(({ id }) => id === selectedListId);

  const handleAdded = (list: IocList): void => {
    systemActions.playHaptic('success');
    showToast({
      message: list.enabled
        ? `Added to “${list.name}”. New scans will flag it.`
        : `Added to “${list.name}”, which is off.`,
      action: { label: 'View', onPress: () => router.navigate(`/lists/${list.id}`) },
    });
    onClose();
  };
  const add = (): void => {
    setIsConfirming(false);
    if (!choice) return;
    const input = { ...choice.indicator, note: '' };
    if (selectedList) {
      saving.mutate(
        { listId: selectedList.id, input, editedEntry: null },
        { onSuccess: () => handleAdded(selectedList) },
      );
    } else {
      void handleSubmit(({ name }) =>
        creation.mutate({ name, firstEntry: input }, { onSuccess: handleAdded }),
      )();
    }
  };

  return (
    <FormSheet
      title="Add to IOC list"
      subtitle="Links on your lists of known threats are marked Malicious."
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      <Section title="What to flag">
        <RowCard>
          {choices.map((option) => (
            <RadioRow
              key={option.label}
              icon={TYPE_STYLES[option.indicator.type].icon}
              title={option.label}
              subtitle={
                <AppText
                  variant="mono"
                  color="secondaryText"
                  numberOfLines={1}
                  ellipsizeMode={option.indicator.type === 'url' ? 'middle' : 'head'}
                >
                  {option.indicator.value}
                </AppText>
              }
              isSelected={option === choice}
              onSelect={() => setChoice(option)}
            />
          ))}
        </RowCard>
        {!choice && (
          <Notice tone="suspicious" icon="warning" message="This link can’t be used as an entry." />
        )}
      </Section>
      {!listsQuery.data && <QueryFallback query={listsQuery} />}
      {lists.length > 0 && (
        <ListPicker
          lists={lists}
          selectedList={selectedList}
          onSelect={(list) => setChosenListId(list?.id ?? NEW_LIST_ID)}
        />
      )}
      {listsQuery.data && !selectedList && (
        <ListNameField control={control} label="New list’s name" selectTextOnFocus />
      )}
      <ErrorNotice error={selectedList ? saving.error : creation.error} />
      <Button
        label="Add to list"
        isDisabled={!choice || !listsQuery.data}
        isLoading={saving.isPending || creation.isPending}
        onPress={choice?.warning ? () => setIsConfirming(true) : add}
      />
      {isConfirming && choice?.warning && (
        <BroadEntryDialog
          warning={choice.warning}
          confirmLabel="Add anyway"
          onConfirm={add}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </FormSheet>
  );
}
