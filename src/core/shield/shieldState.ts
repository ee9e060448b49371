import type { AccessState, ShieldState } from '../model/shield';

export interface ShieldConditions {
  isSupported: boolean;
  enabled: boolean;
  accessState: AccessState;
  isListenerConnected: boolean;
  canPresentAlerts: boolean;
}

/** With several problems, the state names the one that has to be fixed first. */
export function deriveShieldState(conditions: ShieldConditions): ShieldState {
  if (!conditions.isSupported) return 'unavailable';
  if (conditions.accessState === 'revoked') return 'accessRevoked';
  if (!conditions.enabled) return 'off';
  if (conditions.accessState === 'pending') return 'needsAccess';
  if (!conditions.isListenerConnected) return 'disconnected';
  return conditions.canPresentAlerts ? 'on' : 'alertsBlocked';
}
