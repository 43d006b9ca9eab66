import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useAppTheme } from './appTheme';
import { fontFamilies } from './typography';

const fonts: Theme['fonts'] = {
  regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
  medium: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
  bold: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
  heavy: { fontFamily: fontFamilies.extraBold, fontWeight: 'normal' },
};

/** Returns the `theme` prop for React Navigation's `NavigationContainer`. */
export function useNavigationTheme(): Theme {
  const { isDark, colors } = useAppTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts,
      colors: {
        primary: colors.tones.primary.foreground,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.border,
        notification: colors.tones.danger.fill,
      },
    }),
    [isDark, colors],
  );
}
