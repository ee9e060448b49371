import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ShieldActivity, WatchedApp } from '../../services/shield/ShieldActivityService';
import { useServices } from '../useServices';

export function useShieldActivity(): UseQueryResult<ShieldActivity> {
  const { activity } = useServices().shield;
  return useQuery({ queryKey: ['shield', 'activity'], queryFn: () => activity.getActivity() });
}

export function useWatchedApps(): UseQueryResult<WatchedApp[]> {
  const { activity } = useServices().shield;
  return useQuery({ queryKey: ['shield', 'apps'], queryFn: () => activity.listWatchedApps() });
}
