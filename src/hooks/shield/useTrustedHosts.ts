import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Finding } from '../../core/model/finding';
import type { TrustedHost } from '../../core/model/shield';
import type { ParsedUrl } from '../../core/url/ParsedUrl';
import { showToast } from '../../store/toastStore';
import { useServices } from '../useServices';

export function useTrustedHosts(): UseQueryResult<TrustedHost[]> {
  const { trustedHosts } = useServices().shield;
  return useQuery({ queryKey: ['shield', 'trustedHosts'], queryFn: () => trustedHosts.listHosts() });
}

export function useTrustHost(): UseMutationResult<void, Error, { url: ParsedUrl; findings: Finding[] }> {
  const { trustedHosts } = useServices().shield;
  return useMutation({ mutationFn: ({ url, findings }) => trustedHosts.trustHost(url, findings) });
}

/** Offers undo in a toast. */
export function useRemoveTrustedHost(): UseMutationResult<void, Error, TrustedHost> {
  const { trustedHosts } = useServices().shield;
  const restore = useMutation({
    mutationFn: (trustedHost: TrustedHost) => trustedHosts.restoreHost(trustedHost),
  });
  return useMutation({
    mutationFn: ({ host }) => trustedHosts.removeHost(host),
    onSuccess: (_result, trustedHost) =>
      showToast({
        message: 'The shield will warn about this site again.',
        action: { label: 'Undo', onPress: () => restore.mutate(trustedHost) },
      }),
  });
}
