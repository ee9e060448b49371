import { installNativeModule } from './installNativeModule';

const createInitialState = () => ({
  incomingPayloads: [] as { shareType: string; value: string }[],
  sharedUris: [] as string[],
});

const state = createInitialState();

installNativeModule('ExpoSharing', {
  getSharedPayloads: () => state.incomingPayloads,
  clearSharedPayloads() {
    state.incomingPayloads = [];
  },
  shareAsync: async (uri: string) => void state.sharedUris.push(uri),
});

/** Stands in for the Android side of expo-sharing. It lacks the call that would request a shared URL. */
export const nativeSharing = {
  state,
  reset: () => void Object.assign(state, createInitialState()),
};
