import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import type { IocList } from '../../core/model/iocList';
import type { ImportPreview, PickedFile } from '../../services/ioc/IocImportService';
import { useCancellableTask, type CancellableTask } from '../useCancellableTask';
import { useServices } from '../useServices';

/** Carries the file from the picker to the import screen, because a route parameter cannot. */
const usePickedFileStore = create<{ file: PickedFile | null; pickCount: number }>(() => ({
  file: null,
  pickCount: 0,
}));

/** Opens the document picker. The data is false if the user closes it. */
export function usePickFile(): UseMutationResult<boolean, Error, void> {
  const { iocImports } = useServices();
  return useMutation({
    async mutationFn() {
      const file = await iocImports.pickFile();
      if (file) usePickedFileStore.setState(({ pickCount }) => ({ file, pickCount: pickCount + 1 }));
      return file !== null;
    },
  });
}

/** The file is released when the caller unmounts. `pickCount` tells two picks apart. */
export function usePickedFile(): { file: PickedFile | null; pickCount: number } {
  useEffect(() => () => usePickedFileStore.setState({ file: null }), []);
  return usePickedFileStore();
}

/** Starts reading `file` on mount. */
export function useImportPreview(file: PickedFile): CancellableTask<PickedFile, ImportPreview> {
  const { iocImports } = useServices();
  const task = useCancellableTask((pickedFile: PickedFile, options) =>
    iocImports.previewFile(pickedFile, options),
  );
  const { mutate } = task.mutation;
  useEffect(() => mutate(file), [mutate, file]);
  return task;
}

/** The input is the name of the new list. */
export function useImportFile(preview: ImportPreview): CancellableTask<string, IocList> {
  const { iocImports } = useServices();
  return useCancellableTask((name: string, options) => iocImports.importFile(preview, name, options));
}
