import { StyleSheet, type TextStyle } from 'react-native';

/** Android picks no weight within a loaded family, so each weight is its own family and `fontWeight` is unused. */
export const fontFamilies = {
  regular: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  mono: 'JetBrainsMono_400Regular',
  monoBold: 'JetBrainsMono_700Bold',
} as const;

/** Any text can hold an address, where a ligature would redraw `--`, `://` or `3x9` as other characters. */
const fontVariant: TextStyle['fontVariant'] = ['no-common-ligatures', 'no-contextual'];

export const typography = StyleSheet.create({
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.4, fontVariant },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2, fontVariant },
  heading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 24, fontVariant },
  bodyBold: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 22, fontVariant },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 22, fontVariant },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22, fontVariant },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 19, fontVariant },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 19, fontVariant },
  label: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16, fontVariant },
  mono: { fontFamily: fontFamilies.mono, fontSize: 14, lineHeight: 22, fontVariant },
  monoBold: { fontFamily: fontFamilies.monoBold, fontSize: 14, lineHeight: 22, fontVariant },
});

export type TextVariant = keyof typeof typography;
