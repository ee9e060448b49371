import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { ProgressOptions } from '../core/backup/parseExportFile';

export interface CancellableTask<Input, Result> {
  /** Its data is null after a cancellation. */
  mutation: UseMutationResult<Result | null, Error, Input>;
  /** From 0 to 1. */
  fraction: number;
  cancel(): void;
}

/** A mutation with progress. Unmounting cancels it. */
export function useCancellableTask<Input, Result>(
  runTask: (input: Input, options: ProgressOptions) => Promise<Result>,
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
