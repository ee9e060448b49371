import { useQuery } from '@tanstack/react-query';
import { useServices } from './useServices';

const TICK_INTERVAL_MS = 30_000;

/** The current time, for labels such as "4 min ago". As a query, it also updates with the data that it labels. */
export function useNow(): number {
  const { clock } = useServices().context;
  const readClock = (): number => clock.now();
  return useQuery({
    queryKey: ['now'],
    queryFn: readClock,
    initialData: readClock,
    refetchInterval: TICK_INTERVAL_MS,
    gcTime: 0,
  }).data;
}
