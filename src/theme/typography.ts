import { StyleSheet } from 'react-native';

/** Android picks no weight within a loaded family, so each weight is its own family and `fontWeight` is unused. */
export const fontFamilies = {
  regular: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  mono: 'JetBrainsMono_400Regular',
  monoBold: 'JetBrainsMono_700Bold',
} as const;

export const typography = StyleSheet.create({
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.4 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 24 },
  bodyBold: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 19 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: fontFamilies.mono, fontSize: 14, lineHeight: 22 },
  monoBold: { fontFamily: fontFamilies.monoBold, fontSize: 14, lineHeight: 22 },
});

export type TextVariant = keyof typeof typography;
