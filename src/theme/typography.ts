import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';
import { Rajdhani_700Bold } from '@expo-google-fonts/rajdhani/700Bold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_SOURCES = {
  Onest_400Regular,
  Onest_600SemiBold,
  Onest_700Bold,
  Rajdhani_700Bold,
  SpaceGrotesk_700Bold,
};

export const FONTS = {
  title: 'SpaceGrotesk_700Bold',
  value: 'Rajdhani_700Bold',
  regular: 'Onest_400Regular',
  semibold: 'Onest_600SemiBold',
  bold: 'Onest_700Bold',
} satisfies Record<string, keyof typeof FONT_SOURCES>;

/** Rajdhani needs a line height of at least 1.25, or phones clip its digits. */
export const TEXT_VARIANTS = {
  title: { fontFamily: FONTS.title, fontSize: 28, lineHeight: 35 },
  heading: { fontFamily: FONTS.title, fontSize: 20, lineHeight: 26 },
  valueHero: { fontFamily: FONTS.value, fontSize: 48, lineHeight: 60 },
  valueLarge: { fontFamily: FONTS.value, fontSize: 30, lineHeight: 38 },
  value: { fontFamily: FONTS.value, fontSize: 22, lineHeight: 28 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 15 },
  label: {
    fontFamily: FONTS.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
