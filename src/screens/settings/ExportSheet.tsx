import type { ReactElement } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { CancelButton } from '../../components/CancelButton';
import { RowCard } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { LabelledProgress } from '../../components/LabelledProgress';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useShareExport } from '../../hooks/settings/useBackup';

/** Closing the sheet cancels an export in progress. */
export function ExportSheet({ onClose }: { onClose(): void }): ReactElement {
  const { mutation, fraction } = useShareExport();
  return (
    <BottomSheet
      isVisible
      title="Export"
      subtitle="One JSON file, to keep or to restore on a new phone. Settings aren’t included."
      onClose={onClose}
    >
      <RowCard>
        <ListRow icon="time" title="History" subtitle="Every scan and action, with its result" />
        <ListRow icon="list" title="IOC lists" subtitle="Your known-bad links and your feeds" />
      </RowCard>
      <Notice
        tone="suspicious"
        icon="eye"
        title="Keep this file private"
        message="It isn’t encrypted. It holds the links you checked and your feed addresses, which can include sign-in codes or access keys."
      />
      <ErrorNotice error={mutation.error} />
      {mutation.isPending ? (
        <>
          <LabelledProgress label="Preparing your file" fraction={fraction} />
          <CancelButton label="Cancel" onPress={onClose} />
        </>
      ) : (
        <Button
          label="Save or share file"
          icon="share-outline"
          onPress={() => mutation.mutate(undefined, { onSuccess: onClose })}
        />
      )}
    </BottomSheet>
  );
}
