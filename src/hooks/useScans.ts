import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { Scan, ScanKind } from '../core/model/scan';
import type { ParsedUrl } from '../core/url/ParsedUrl';
import type { ScanOrigin, UrlAssessment } from '../services/scan/scanRecords';
import type { ScanPhase, ScanWithChildren } from '../services/scan/ScanService';
import { useServices } from './useServices';

export interface ScanRequest extends ScanOrigin {
  url: ParsedUrl;
  kind: ScanKind;
}

/** Resolves as soon as the scan is stored. A full scan then continues in the background. */
export function useStartScan(): UseMutationResult<Scan, Error, ScanRequest> {
  const { scans } = useServices();
  return useMutation({
    mutationFn: ({ url, kind, ...origin }) =>
      kind === 'static' ? scans.runStaticScan(url, origin) : scans.startFullScan(url, origin),
  });
}

/** The data is null if the scan was deleted. */
export function useScanResult(scanId: string): UseQueryResult<ScanWithChildren | null> {
  const { scans } = useServices();
  return useQuery({
    queryKey: ['scan', scanId],
    queryFn: () => scans.getScanWithChildren(scanId),
    gcTime: 0,
  });
}

/** The static verdict for a link, without storing a scan. */
export function useUrlAssessment(url: ParsedUrl): UseQueryResult<UrlAssessment> {
  const { scans } = useServices();
  return useQuery({ queryKey: ['assessment', url.href], queryFn: () => scans.assessUrl(url), gcTime: 0 });
}

export function useScanPhase(scanId: string): ScanPhase | null {
  const { scans } = useServices();
  return useSyncExternalStore(scans.subscribeToPhases, () => scans.getPhase(scanId));
}

export function useCancelScan(): (scanId: string) => void {
  const { scans } = useServices();
  return (scanId) => scans.cancelScan(scanId);
}

export function useOpenLink(): UseMutationResult<void, Error, Scan> {
  const { scans } = useServices();
  return useMutation({ mutationFn: (scan) => scans.openLink(scan) });
}
