import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkMonitor, NetworkState } from '../NetworkMonitor';

export function createDeviceNetworkMonitor(): NetworkMonitor {
  // NetInfo's reachability test requests a Google URL. This must run before any other NetInfo call.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `fetch` returns a cached state, which goes stale while iOS suspends the app.
    getState: async () => toNetworkState(await NetInfo.refresh()),

    subscribe(listener) {
      let lastState: NetworkState | null = null;
      // NetInfo also notifies on every `refresh` and on changes of signal strength.
      return NetInfo.addEventListener((netInfoState) => {
        const state = toNetworkState(netInfoState);
        if (state.isOnline === lastState?.isOnline && state.isWifi === lastState.isWifi) return;
        lastState = state;
        listener(state);
      });
    },
  };
}

/** An unknown state counts as online: a failed request explains itself, but a disabled button is a dead end. */
function toNetworkState({ isConnected, type }: NetInfoState): NetworkState {
  const isOnline = isConnected !== false;
  return { isOnline, isWifi: isOnline && type === NetInfoStateType.wifi };
}
