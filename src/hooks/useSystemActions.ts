import type { SystemActions } from '../platform/SystemActions';
import { useServices } from './useServices';

export function useSystemActions(): SystemActions {
  return useServices().context.systemActions;
}
