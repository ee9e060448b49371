import { keepPreviousData, useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import type { SETTING_RANGES } from '../../core/model/settings';
import { useDebouncedValue } from '../useDebouncedValue';
import { useServices } from '../useServices';

export type LimitName = keyof typeof SETTING_RANGES;

/** A new retention setting deletes what it expires at once. */
export function useSaveLimit(limitName: LimitName): UseMutationResult<void, Error, number> {
  const { settings, retention } = useServices();
  return useMutation({
    async mutationFn(value) {
      await settings.updateSettings({ [limitName]: value });
      if (limitName === 'retentionDays') await retention.purgeExpired();
    },
    meta: { showsErrorInline: true },
  });
}

/** How many history events `retentionDays` would delete. It trails a moving slider, so it is for display only. */
export function useExpiredEventCount(retentionDays: number): number | undefined {
  const { retention } = useServices();
  const settledDays = useDebouncedValue(retentionDays);
  return useQuery({
    queryKey: ['expiredEventCount', settledDays],
    queryFn: () => retention.countExpiredEvents(settledDays),
    placeholderData: keepPreviousData,
    gcTime: 0,
  }).data;
}

/** Counts on demand, for the confirmation. The input is the retention setting to count for. */
export function useCountExpiredEvents(): UseMutationResult<number, Error, number> {
  const { retention } = useServices();
  return useMutation({
    mutationFn: (retentionDays) => retention.countExpiredEvents(retentionDays),
    meta: { showsErrorInline: true },
  });
}
