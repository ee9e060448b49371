import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { Appearance, Share } from 'react-native';
import type { SystemActions } from '../SystemActions';

const WEB_URL_PATTERN = /^https?:\/\//;

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const deviceSystemActions: SystemActions = {
  readClipboard: () => getStringAsync(),

  async writeClipboard(text) {
    await setStringAsync(text);
  },

  async openUrl(url) {
    // Any other scheme (intent:, tel:, pretap:) would start an app of the link author's choice.
    if (!WEB_URL_PATTERN.test(url)) throw new Error('url must start with http:// or https://');
    await openURL(url);
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  openAppSettings: () => openSettings(),

  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),

  playHaptic(kind) {
    const feedback = kind === 'selection' ? selectionAsync() : notificationAsync(FEEDBACK_TYPES[kind]);
    // A device without a vibrator rejects, and the action that asked for feedback has still succeeded.
    feedback.catch(() => undefined);
  },
};
