import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { RestorePreview } from '../../services/backup/createRestorePreview';
import { hideToast, showToast } from '../../store/toastStore';
import { useCancellableTask, type CancellableTask } from '../useCancellableTask';
import { useServices } from '../useServices';

export interface PickedRestore {
  fileName: string;
  preview: RestorePreview;
}

/** The data is true once the share sheet has opened. */
export function useShareExport(): CancellableTask<void, true> {
  const { backup } = useServices();
  return useCancellableTask(async (_input: void, options) => {
    await backup.shareExport(options);
    return true as const;
  });
}

/** Opens the document picker and reads the file. The data is null if the user closes the picker. */
export function usePickRestore(): CancellableTask<void, PickedRestore | null> {
  const { backup } = useServices();
  return useCancellableTask(async (_input: void, options) => {
    const file = await backup.pickExport();
    return file && { fileName: file.name, preview: await backup.previewRestore(file.bytes, options) };
  });
}

/** The input is the retention setting to store with the data, if it changes. The data is true once stored. */
export function useRestore(preview: RestorePreview): CancellableTask<number | undefined, true> {
  const { backup } = useServices();
  return useCancellableTask(async (retentionDays: number | undefined, options) => {
    await backup.restore(preview, { ...options, retentionDays });
    return true as const;
  });
}

export function useDeleteAllData(): UseMutationResult<void, Error, void> {
  const { backup } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => backup.deleteAllData(),
    // A pending Undo would bring its rows back.
    onMutate: hideToast,
    // Not in the screen, which first run replaces as soon as the settings are gone.
    onSuccess() {
      queryClient.removeQueries({ type: 'inactive' });
      queryClient.getMutationCache().clear();
      showToast({ message: 'All your data was deleted' });
    },
    meta: { showsErrorInline: true },
  });
}
