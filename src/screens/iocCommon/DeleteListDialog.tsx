import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorNotice } from '../../components/ErrorNotice';
import type { IocList } from '../../core/model/iocList';
import { formatEntryCount } from '../../core/text/formatCount';
import { useDeleteList } from '../../hooks/ioc/useIocLists';
import { showToast } from '../../store/toastStore';

interface DeleteListDialogProps {
  list: IocList;
  onDeleted(): void;
  onCancel(): void;
}

export function DeleteListDialog({ list, onDeleted, onCancel }: DeleteListDialogProps): ReactElement {
  const isFeed = list.source === 'feed';
  const deletion = useDeleteList(list.id, () => {
    showToast({ message: `${isFeed ? 'Removed' : 'Deleted'} “${list.name}”` });
    onDeleted();
  });
  const entries = list.entryCount > 0 ? ` and its ${formatEntryCount(list.entryCount)}` : '';
  return (
    <ConfirmDialog
      isVisible
      icon="trash"
      title={isFeed ? 'Remove this feed?' : 'Delete this list?'}
      message={`“${list.name}”${entries} will be deleted from this phone. Past scan results stay as they are.`}
      confirmLabel={isFeed ? 'Remove' : 'Delete'}
      isConfirming={deletion.isPending}
      onConfirm={deletion.mutate}
      onCancel={onCancel}
    >
      <ErrorNotice error={deletion.error} />
    </ConfirmDialog>
  );
}
