import type { ShieldState } from '../../core/model/shield';
import { useShieldOverview } from './useShieldOverview';

/** Null until the first check has finished. */
export function useShieldState(): ShieldState | null {
  return useShieldOverview().data?.state ?? null;
}
