import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ZodEffects } from 'zod/v3';
import type { IocEntry } from '../../core/model/iocList';
import { DUPLICATE_ENTRY_MESSAGE } from '../../services/ioc/entryEdits';
import { convertToEntryInput, iocEntrySchema, type IocEntryInput } from '../../services/ioc/iocInputs';
import type { IocEntryFilter } from '../../services/ioc/IocListService';
import { describeError } from '../../services/UserFacingError';
import { showToast } from '../../store/toastStore';
import { useServices } from '../useServices';

export function useIocEntries(listId: string, filter: IocEntryFilter): UseInfiniteQueryResult<IocEntry[]> {
  const { iocLists } = useServices();
  return useInfiniteQuery({
    queryKey: ['iocEntries', listId, filter],
    queryFn: ({ pageParam }) => iocLists.searchEntries(listId, filter, pageParam),
    initialPageParam: null as number | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ entries }) => entries),
    placeholderData: keepPreviousData,
    // Returning to the list would otherwise refetch every page that was ever scrolled through.
    gcTime: 0,
  });
}

/** The entry rules, plus a check against the other entries of the list. `editedEntry` is no duplicate of itself. */
export function useEntrySchema(
  listId: string,
  editedEntry: IocEntry | null,
): ZodEffects<typeof iocEntrySchema> {
  const { iocLists } = useServices();
  return useMemo(
    () =>
      iocEntrySchema.refine(
        async (entry) => {
          const duplicate = await iocLists.findDuplicate(listId, entry);
          return duplicate === null || duplicate.sequence === editedEntry?.sequence;
        },
        { path: ['value'], message: DUPLICATE_ENTRY_MESSAGE },
      ),
    [iocLists, listId, editedEntry],
  );
}

interface EntrySave {
  listId: string;
  input: IocEntryInput;
  /** Null adds an entry. */
  editedEntry: IocEntry | null;
}

export function useSaveEntry(): UseMutationResult<void, Error, EntrySave> {
  const { iocLists } = useServices();
  return useMutation({
    mutationFn: ({ listId, input, editedEntry }) =>
      editedEntry ? iocLists.updateEntry(editedEntry, input) : iocLists.addEntry(listId, input),
    meta: { showsErrorInline: true },
  });
}

/** Deletes without asking, and offers to undo. */
export function useDeleteEntry(): UseMutationResult<void, Error, IocEntry> {
  const { iocLists } = useServices();
  const restoreEntry = (entry: IocEntry): Promise<void> =>
    iocLists
      .addEntry(entry.listId, convertToEntryInput(entry))
      .catch((error: unknown) => showToast({ message: describeError(error), isError: true }));
  return useMutation({
    mutationFn: (entry) => iocLists.deleteEntry(entry),
    onSuccess: (_result, entry) =>
      showToast({
        message: 'Entry deleted',
        action: { label: 'Undo', onPress: () => void restoreEntry(entry) },
      }),
    meta: { showsErrorInline: true },
  });
}
