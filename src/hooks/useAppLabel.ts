import { useQuery } from '@tanstack/react-query';
import { useServices } from './useServices';

/** The name of an installed app, or its package name if it is gone. Null while loading or without a package. */
export function useAppLabel(packageName: string | null): string | null {
  const { appDirectory } = useServices().context;
  const { data } = useQuery({
    queryKey: ['appLabel', packageName],
    queryFn: async () => packageName && ((await appDirectory.getAppLabel(packageName)) ?? packageName),
    staleTime: 'static',
  });
  return data ?? null;
}
