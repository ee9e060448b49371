/* eslint-disable @typescript-eslint/no-require-imports -- Metro resolves a font to an asset id. */
import Ionicons from '@expo/vector-icons/Ionicons';

/**
 * Any text can hold an address, where a ligature would redraw `--`, `://` or `3x9` as other characters. React
 * Native's renderer discards the `fontVariant` values that disable them, so `scripts/fonts` removes them.
 */
export const FONT_SOURCES = {
  ...Ionicons.font,
  JetBrainsMono_400Regular: require('../../assets/fonts/JetBrainsMono_400Regular.ttf'),
  JetBrainsMono_700Bold: require('../../assets/fonts/JetBrainsMono_700Bold.ttf'),
  PlusJakartaSans_400Regular: require('../../assets/fonts/PlusJakartaSans_400Regular.ttf'),
  PlusJakartaSans_500Medium: require('../../assets/fonts/PlusJakartaSans_500Medium.ttf'),
  PlusJakartaSans_600SemiBold: require('../../assets/fonts/PlusJakartaSans_600SemiBold.ttf'),
  PlusJakartaSans_700Bold: require('../../assets/fonts/PlusJakartaSans_700Bold.ttf'),
};
