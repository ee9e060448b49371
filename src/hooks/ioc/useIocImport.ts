import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { create } from 'zustand';
import type { IocList } from '../../core/model/iocList';
import type { StagingOptions } from '../../services/ioc/generations';
import type { ImportPreview, PickedFile } from '../../services/ioc/IocImportService';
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

export interface CancellableTask<Input, Result> {
  /** Its data is null after a cancellation. */
  mutation: UseMutationResult<Result | null, Error, Input>;
  /** From 0 to 1. */
  fraction: number;
  cancel(): void;
}

/** A mutation with progress. Unmounting cancels it. */
function useCancellableTask<Input, Result>(
  runTask: (input: Input, options: StagingOptions) => Promise<Result>,
): CancellableTask<Input, Result> {
  const controllerRef = useRef<AbortController>(null);
  const [percent, setPercent] = useState(0);
  const cancel = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const mutation = useMutation({
    async mutationFn(input: Input) {
      const { signal } = (controllerRef.current = new AbortController());
      setPercent(0);
      try {
        return await runTask(input, {
          signal,
          onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
        });
      } catch (error) {
        if (signal.aborted) return null;
        throw error;
      }
    },
    // The input and result can be tens of megabytes.
    gcTime: 0,
    meta: { showsErrorInline: true },
  });
  return { mutation, fraction: percent / 100, cancel };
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
