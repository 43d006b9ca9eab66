import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { ThemeTokens } from './appTheme';
import { darkColors, lightColors } from './colors';
import { fontFamilies } from './typography';

const fonts = configureFonts({
  config: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal', letterSpacing: 0 },
});

/** Maps an `ThemeTokens` to the Material 3 roles that react-native-paper reads. */
export function createPaperTheme({ isDark, colors }: ThemeTokens): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const inverseColors = isDark ? lightColors : darkColors;
  return {
    ...baseTheme,
    fonts,
    colors: {
      ...baseTheme.colors,
      primary: colors.tones.primary.foreground,
      primaryContainer: colors.tones.primary.tint,
      error: colors.tones.danger.foreground,
      errorContainer: colors.tones.danger.tint,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.control,
      outlineVariant: colors.border,
      inverseSurface: inverseColors.card,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.tones.primary.foreground,
      backdrop: colors.backdrop,
    },
  };
}
