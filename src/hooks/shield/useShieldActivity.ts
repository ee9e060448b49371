import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { NO_HISTORY_FILTER, type HistoryEntry } from '../../core/model/history';
import type { ShieldActivity, WatchedApp } from '../../services/shield/ShieldActivityService';
import { useServices } from '../useServices';

const RECENT_WARNING_COUNT = 3;

export function useShieldActivity(): UseQueryResult<ShieldActivity> {
  const { activity } = useServices().shield;
  return useQuery({ queryKey: ['shield', 'activity'], queryFn: () => activity.getActivity() });
}

export function useRecentWarnings(): UseQueryResult<HistoryEntry[]> {
  const { history } = useServices();
  return useQuery({
    queryKey: ['shield', 'recentWarnings'],
    queryFn: () =>
      history.listEntries({ ...NO_HISTORY_FILTER, kind: 'shield_alert' }, null, RECENT_WARNING_COUNT),
  });
}

export function useWatchedApps(): UseQueryResult<WatchedApp[]> {
  const { activity } = useServices().shield;
  return useQuery({ queryKey: ['shield', 'apps'], queryFn: () => activity.listWatchedApps() });
}
