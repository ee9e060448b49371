import { router, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { CancelButton } from '../../components/CancelButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { LabelledProgress } from '../../components/LabelledProgress';
import { navigateBack } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { formatCount, formatEntryCount } from '../../core/text/formatCount';
import { useRestore, type PickedRestore } from '../../hooks/settings/useBackup';
import type { RestorePreview } from '../../services/backup/createRestorePreview';
import { formatHistoryItemCount } from '../settings/limitDefinitions';
import { RestoreCounts } from './RestoreCounts';
import { RetentionOffer, RetentionWarning } from './retentionConflictViews';

interface RestorePreviewScreenProps extends PickedRestore {
  onChooseFile(): void;
}

export function RestorePreviewScreen({
  fileName,
  preview,
  onChooseFile,
}: RestorePreviewScreenProps): ReactElement {
  const navigation = useNavigation();
  const { mutation, fraction, cancel } = useRestore(preview);
  const [shouldRaiseRetention, setShouldRaiseRetention] = useState(true);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(mutation.isPending, ({ data }) => setBlockedAction(data.action));
  if (mutation.data) return <RestoredScreen counts={preview.counts} />;

  const { counts, retentionConflict } = preview;
  const hasNewItems = Object.values(counts).some(({ newCount }) => newCount > 0);
  const retentionDays = (shouldRaiseRetention && retentionConflict?.suggestedDays) || undefined;

  function renderFooter(): ReactElement {
    if (!hasNewItems) return <Button label="Choose another file" icon="folder-open" onPress={onChooseFile} />;
    if (mutation.isPending) {
      return (
        <>
          <LabelledProgress label="Restoring" fraction={fraction} />
          <CancelButton label="Cancel" onPress={cancel} />
        </>
      );
    }
    return (
      <>
        {retentionConflict && (
          <RetentionWarning conflict={retentionConflict} shouldRaise={shouldRaiseRetention} />
        )}
        <ErrorNotice error={mutation.error} />
        <Button label="Add to this phone" icon="download" onPress={() => mutation.mutate(retentionDays)} />
      </>
    );
  }

  return (
    <ScrollScreen title="Restore" subtitle={fileName} hasBackButton hasOverlap footer={renderFooter()}>
      <RestoreCounts preview={preview} hasNewItems={hasNewItems} />
      {retentionConflict && (
        <RetentionOffer
          conflict={retentionConflict}
          shouldRaise={shouldRaiseRetention}
          isDisabled={mutation.isPending}
          onChange={setShouldRaiseRetention}
        />
      )}
      {blockedAction && mutation.isPending && (
        <ConfirmDialog
          isVisible
          icon="download"
          title="Stop restoring?"
          message="Nothing from the file will be added."
          confirmLabel="Stop"
          cancelLabel="Continue"
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </ScrollScreen>
  );
}

function RestoredScreen({ counts }: Pick<RestorePreview, 'counts'>): ReactElement {
  const historyText = formatHistoryItemCount(counts.history.newCount);
  const listText = formatCount(counts.iocLists.newCount, 'IOC list');
  return (
    <ScrollScreen title="Restore" hasBackButton footer={<Button label="Done" onPress={navigateBack} />}>
      <EmptyState
        icon="checkmark-circle"
        tone="safe"
        title="Your data is back"
        message={`Added ${historyText}, ${listText} and ${formatEntryCount(counts.iocEntries.newCount)}.`}
      >
        <Button label="See history" variant="secondary" onPress={() => router.dismissTo('/history')} />
      </EmptyState>
    </ScrollScreen>
  );
}
