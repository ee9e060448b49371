export type ShieldState = 'off' | 'on';

export function useShieldState(): ShieldState {
  return 'off';
}
