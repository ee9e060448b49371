import { addEventListener as addLinkingListener } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState } from 'react-native';
import type { SharedTextSource } from '../SharedTextSource';

export const deviceSharedTextSource: SharedTextSource = {
  subscribe(listener) {
    const reportSharedText = (): void => {
      const text = takeSharedText();
      if (text !== null) listener(text);
    };
    // A share raises a URL event. The URL itself is never read, because any app or web page can send one.
    const subscriptions = [
      addLinkingListener('url', reportSharedText),
      AppState.addEventListener('change', (state) => {
        if (state === 'active') reportSharedText();
      }),
    ];
    reportSharedText();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};

/** `useIncomingShare` and `getResolvedSharedPayloadsAsync` would request the shared URL. */
function takeSharedText(): string | null {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return null;
  clearSharedPayloads();
  const texts = payloads.filter(({ shareType }) => shareType === 'text' || shareType === 'url');
  return texts.length > 0 ? texts.map(({ value }) => value).join('\n') : null;
}
