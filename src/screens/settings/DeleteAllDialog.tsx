import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useDeleteAllData } from '../../hooks/settings/useBackup';

export function DeleteAllDialog({ onClose }: { onClose(): void }): ReactElement {
  const deleteAllData = useDeleteAllData();
  return (
    <ConfirmDialog
      isVisible
      icon="trash"
      title="Delete all data?"
      message="Your history, IOC lists, feeds and settings are erased from this phone, and the shield turns off. This can’t be undone."
      confirmLabel="Delete all"
      isConfirming={deleteAllData.isPending}
      onConfirm={() => deleteAllData.mutate(undefined, { onSuccess: onClose })}
      // A deletion cannot be stopped, so the dialog stays until it ends.
      onCancel={() => !deleteAllData.isPending && onClose()}
    >
      <ErrorNotice error={deleteAllData.error} />
    </ConfirmDialog>
  );
}
