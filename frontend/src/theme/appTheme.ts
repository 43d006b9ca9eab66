import { createContext, useContext } from 'react';

import { darkColors, lightColors, type ThemeColors } from './colors';

export interface ThemeTokens {
  isDark: boolean;
  colors: ThemeColors;
}

export const lightTheme: ThemeTokens = { isDark: false, colors: lightColors };
export const darkTheme: ThemeTokens = { isDark: true, colors: darkColors };

export const AppThemeContext = createContext(lightTheme);

/** Returns the theme of the current system colour scheme. */
export function useAppTheme(): ThemeTokens {
  return useContext(AppThemeContext);
}
