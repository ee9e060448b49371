import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Settings } from '../core/model/settings';
import { useServices } from './useServices';

export function useSettings(): UseQueryResult<Settings> {
  const { settings } = useServices();
  return useQuery({ queryKey: ['settings'], queryFn: () => settings.getSettings() });
}

export function useUpdateSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  const { settings } = useServices();
  return useMutation({ mutationFn: (changes) => settings.updateSettings(changes) });
}
