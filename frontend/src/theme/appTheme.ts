import { createContext, useContext } from 'react';

import { darkColors, lightColors, type ThemeColors } from './colors';

export interface AppTheme {
  isDark: boolean;
  colors: ThemeColors;
}

export const lightTheme: AppTheme = { isDark: false, colors: lightColors };
export const darkTheme: AppTheme = { isDark: true, colors: darkColors };

export const AppThemeContext = createContext(lightTheme);

/** Returns the theme of the current system colour scheme. */
export function useAppTheme(): AppTheme {
  return useContext(AppThemeContext);
}
