import { Emitter } from '../../src/core/async/Emitter';
import type { NetworkMonitor, NetworkState } from '../../src/platform/NetworkMonitor';

export const NETWORK_STATES = {
  wifi: { isOnline: true, isWifi: true },
  cellular: { isOnline: true, isWifi: false },
  offline: { isOnline: false, isWifi: false },
} satisfies Record<string, NetworkState>;

export type NetworkName = keyof typeof NETWORK_STATES;

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly changes = new Emitter<NetworkState>();
  network: NetworkName = 'wifi';

  readonly subscribe = this.changes.subscribe;

  async getState(): Promise<NetworkState> {
    return NETWORK_STATES[this.network];
  }

  setNetwork(network: NetworkName): void {
    this.network = network;
    this.changes.emit(NETWORK_STATES[network]);
  }
}
