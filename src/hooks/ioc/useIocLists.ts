import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { IocList } from '../../core/model/iocList';
import type { IocEntryInput } from '../../services/ioc/iocInputs';
import { useServices } from '../useServices';

export function useIocLists(): UseQueryResult<IocList[]> {
  const { iocLists } = useServices();
  return useQuery({ queryKey: ['iocLists'], queryFn: () => iocLists.listLists() });
}

/** The data is null if the list was deleted. */
export function useIocList(listId: string): UseQueryResult<IocList | null> {
  const { iocLists } = useServices();
  return useQuery({ queryKey: ['iocList', listId], queryFn: () => iocLists.getList(listId) });
}

export function useCreateList(): UseMutationResult<
  IocList,
  Error,
  { name: string; firstEntry?: IocEntryInput }
> {
  const { iocLists } = useServices();
  return useMutation({
    mutationFn: ({ name, firstEntry }) => iocLists.createList(name, firstEntry),
    meta: { showsErrorInline: true },
  });
}

export function useRenameList(listId: string): UseMutationResult<void, Error, string> {
  const { iocLists } = useServices();
  return useMutation({
    mutationFn: (name) => iocLists.renameList(listId, name),
    meta: { showsErrorInline: true },
  });
}

export function useSetListEnabled(listId: string): UseMutationResult<void, Error, boolean> {
  const { iocLists } = useServices();
  return useMutation({ mutationFn: (enabled) => iocLists.setListEnabled(listId, enabled) });
}

/** `onDeleted` runs even if the refetch has already unmounted the caller. */
export function useDeleteList(listId: string, onDeleted: () => void): UseMutationResult<void, Error, void> {
  const { iocLists } = useServices();
  return useMutation({
    mutationFn: () => iocLists.deleteList(listId),
    onSuccess: onDeleted,
    meta: { showsErrorInline: true },
  });
}
