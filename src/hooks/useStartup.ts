import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from './useServices';

/** Opens the database and starts the services, once. After a failure, `refetch` tries again. */
export function useStartup(): UseQueryResult<true> {
  const { startup } = useServices();
  return useQuery({
    queryKey: ['startup'],
    queryFn: async () => {
      await startup.startApp();
      return true as const;
    },
    staleTime: 'static',
  });
}
