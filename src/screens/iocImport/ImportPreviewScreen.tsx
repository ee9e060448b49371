import { router, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { CancelButton } from '../../components/CancelButton';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorNotice } from '../../components/ErrorNotice';
import { LabelledProgress } from '../../components/LabelledProgress';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { formatEntryCount } from '../../core/text/formatCount';
import { useImportFile } from '../../hooks/ioc/useIocImport';
import { useSystemActions } from '../../hooks/useSystemActions';
import type { ImportPreview } from '../../services/ioc/IocImportService';
import { MAX_LIST_NAME_LENGTH } from '../../services/ioc/iocInputs';
import { showToast } from '../../store/toastStore';
import { ListNameField } from '../iocCommon/ListNameField';
import { useListNameForm } from '../iocCommon/useListNameForm';
import { ChooseFileButton } from './ChooseFileButton';
import { ImportCounts } from './ImportCounts';
import { SampleSection, SkipSection } from './previewSections';
import { WarningNotice } from './WarningNotice';

export function ImportPreviewScreen({ preview }: { preview: ImportPreview }): ReactElement {
  const navigation = useNavigation();
  const systemActions = useSystemActions();
  const { control, handleSubmit, formState } = useListNameForm(
    preview.fileName.slice(0, MAX_LIST_NAME_LENGTH),
  );
  const [excludesWarned, setExcludesWarned] = useState(false);
  const selection = useMemo(
    () => (excludesWarned ? removeWarnedEntries(preview) : preview),
    [excludesWarned, preview],
  );
  const { mutation, fraction, cancel } = useImportFile(selection);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const importedList = mutation.data;
  const hasEntries = preview.entries.length > 0;

  usePreventRemove(!importedList && (formState.isDirty || mutation.isPending), ({ data }) =>
    setBlockedAction(data.action),
  );
  // In an effect, so that the guard above is already off.
  useEffect(() => {
    if (!importedList) return;
    systemActions.playHaptic('success');
    showToast({ message: `Imported ${formatEntryCount(importedList.entryCount)}` });
    router.replace(`/lists/${importedList.id}`);
  }, [importedList, systemActions]);

  const renderFooter = (): ReactElement => {
    if (selection.entries.length === 0) return <ChooseFileButton label="Choose another file" />;
    if (mutation.isPending || importedList) {
      return (
        <>
          <LabelledProgress label="Saving entries" fraction={fraction} />
          <CancelButton label="Cancel" onPress={cancel} />
        </>
      );
    }
    return (
      <>
        <ErrorNotice error={mutation.error} />
        <Button
          label={`Import ${formatEntryCount(selection.entries.length)}`}
          onPress={handleSubmit(({ name }) => mutation.mutate(name))}
        />
      </>
    );
  };

  return (
    <ScrollScreen
      title="Import file"
      subtitle={preview.fileName}
      hasBackButton
      hasOverlap
      footer={renderFooter()}
    >
      <Card isRaised>
        <ImportCounts preview={preview} />
        {hasEntries ? (
          <ListNameField control={control} readOnly={mutation.isPending} />
        ) : (
          <Notice
            tone="suspicious"
            icon="alert-circle"
            title="Nothing to import"
            message="This file has no domain, URL, IP address or regex that Pretap can use."
          />
        )}
      </Card>
      {preview.warnedValues.length > 0 && !mutation.isPending && (
        <WarningNotice
          warnedValues={preview.warnedValues}
          isExcluded={excludesWarned}
          onToggle={() => setExcludesWarned(!excludesWarned)}
        />
      )}
      {selection.entries.length > 0 && <SampleSection preview={selection} />}
      {preview.skippedCount > 0 && <SkipSection preview={preview} />}
      {blockedAction && (
        <ConfirmDialog
          isVisible
          icon="document-text"
          title="Leave without importing?"
          message="The new list and its name won’t be saved."
          confirmLabel="Leave"
          cancelLabel="Stay"
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </ScrollScreen>
  );
}

function removeWarnedEntries(preview: ImportPreview): ImportPreview {
  const warnedValues = new Set(preview.warnedValues);
  return { ...preview, entries: preview.entries.filter(({ value }) => !warnedValues.has(value)) };
}
