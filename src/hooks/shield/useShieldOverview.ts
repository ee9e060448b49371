import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ShieldOverview } from '../../services/shield/ShieldService';
import { useServices } from '../useServices';

export const SHIELD_OVERVIEW_KEY = ['shield', 'overview'];

/** Android reports no event when the listener reconnects. */
const RECONNECT_POLL_INTERVAL_MS = 2_000;

/** Like every query, it is fetched at launch and again on resume, which is when access can have changed. */
export function useShieldOverview(): UseQueryResult<ShieldOverview> {
  const { shield } = useServices();
  const query = useQuery({
    queryKey: SHIELD_OVERVIEW_KEY,
    queryFn: () => shield.getOverview(),
    refetchInterval: ({ state }) => state.data?.state === 'disconnected' && RECONNECT_POLL_INTERVAL_MS,
  });
  const { refetch } = query;
  useEffect(() => shield.subscribe(() => void refetch()), [shield, refetch]);
  return query;
}
