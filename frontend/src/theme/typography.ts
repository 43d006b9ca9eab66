import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type { FontSource } from 'expo-font';
import type { TextStyle } from 'react-native';

/** Each weight is its own family: set `fontFamily`, never `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

/** The argument for expo-font's `useFonts`. */
export const fontAssets: Record<string, FontSource> = {
  ...MaterialIcons.font,
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.semiBold]: Inter_600SemiBold,
  [fontFamilies.bold]: Inter_700Bold,
  [fontFamilies.extraBold]: Inter_800ExtraBold,
};

const { regular, semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  display: { fontFamily: extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.7 },
  title: { fontFamily: extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  header: { fontFamily: bold, fontSize: 20, lineHeight: 26 },
  lead: { fontFamily: semiBold, fontSize: 18, lineHeight: 26 },
  rowTitle: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: bold, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  bodySmall: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  detailStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  section: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Limits on the system font scale. Headings start large, so they scale less, as native ones do. */
export const maxFontScales = { text: 2, heading: 1.5, screenTitle: 1.2 } as const;
