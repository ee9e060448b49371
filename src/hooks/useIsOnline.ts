import { useQuery } from '@tanstack/react-query';
import { useServices } from './useServices';

export function useIsOnline(): boolean {
  const { networkMonitor } = useServices().context;
  const { data } = useQuery({ queryKey: ['network'], queryFn: () => networkMonitor.getState() });
  return data?.isOnline ?? true;
}
