import { DeviceEventEmitter, NativeModules } from 'react-native';

interface NativeNetworkState {
  type: string;
  isConnected: boolean | null;
}

let currentState: NativeNetworkState = { type: 'wifi', isConnected: true };

Object.defineProperty(NativeModules, 'RNCNetInfo', {
  value: {
    getCurrentState: async () => currentState,
    addListener: () => undefined,
    removeListeners: () => undefined,
  },
});

/** Stands in for NetInfo's native side. Like iOS, it leaves the reachability test to the library's JavaScript. */
export const nativeNetInfo = {
  setState(state: NativeNetworkState) {
    currentState = state;
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  },
};
