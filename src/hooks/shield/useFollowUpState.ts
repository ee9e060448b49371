import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ScanDetails } from '../../core/model/scan';
import type { FollowUpState } from '../../core/shield/followUpState';
import { useServices } from '../useServices';

/** Null while loading. */
export function useFollowUpState(followUp: ScanDetails): FollowUpState | null {
  const { shield } = useServices();
  const { id, status, finishedAt } = followUp.scan;
  const { data } = useQuery({
    queryKey: ['shield', 'followUp', id, status, finishedAt],
    queryFn: () => shield.getFollowUpState(followUp),
    placeholderData: keepPreviousData,
  });
  return data ?? null;
}
