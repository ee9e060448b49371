import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { CancelButton } from '../../components/CancelButton';
import { EmptyState } from '../../components/EmptyState';
import { LabelledProgress } from '../../components/LabelledProgress';
import { ScrollScreen } from '../../components/ScrollScreen';
import { usePickRestore } from '../../hooks/settings/useBackup';
import { describeError } from '../../services/UserFacingError';
import { RestorePreviewScreen } from './RestorePreviewScreen';

export function RestoreScreen(): ReactElement {
  const { mutation, fraction, cancel } = usePickRestore();
  if (mutation.data) return <RestorePreviewScreen {...mutation.data} onChooseFile={mutation.mutate} />;

  if (mutation.isPending) {
    return (
      <ScrollScreen title="Restore" hasBackButton footer={<CancelButton label="Cancel" onPress={cancel} />}>
        <EmptyState
          icon="document-text"
          title="Checking the export"
          message="Nothing changes until you confirm."
        >
          <LabelledProgress label="Reading the file" fraction={fraction} />
        </EmptyState>
      </ScrollScreen>
    );
  }

  const buttonLabel = mutation.isError ? 'Choose another file' : 'Choose export file';
  return (
    <ScrollScreen
      title="Restore"
      hasBackButton
      footer={<Button label={buttonLabel} icon="folder-open" onPress={mutation.mutate} />}
    >
      {mutation.isError ? (
        <EmptyState
          icon="alert-circle"
          tone="suspicious"
          title="This file can’t be restored"
          message={describeError(mutation.error)}
        />
      ) : (
        <EmptyState
          icon="download"
          title="Bring your data back"
          message="Choose a file saved with Export, on this phone or your old one. You’ll see what it holds first. Nothing here is replaced or added twice."
        />
      )}
    </ScrollScreen>
  );
}
