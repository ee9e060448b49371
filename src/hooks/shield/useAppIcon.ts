import { useQuery } from '@tanstack/react-query';
import { useServices } from '../useServices';

/** An image URI. Null while loading, and for an app that has no icon or is gone. */
export function useAppIcon(packageName: string): string | null {
  const { appDirectory } = useServices().context;
  const { data } = useQuery({
    queryKey: ['appIcon', packageName],
    queryFn: () => appDirectory.getAppIcon(packageName),
    staleTime: 'static',
  });
  return data ?? null;
}
