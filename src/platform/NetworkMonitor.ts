import type { Unsubscribe } from '../core/async/Emitter';

export interface NetworkState {
  isOnline: boolean;
  isWifi: boolean;
}

export interface NetworkMonitor {
  getState(): Promise<NetworkState>;
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}
