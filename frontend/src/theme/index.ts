export { type ThemeTokens, useAppTheme } from './appTheme';
export { darkColors, emergencyColors, lightColors } from './colors';
export type { EmergencyStage, MapColors, ThemeColors, Tone } from './colors';
export { useNavigationTheme } from './navigationTheme';
export { radii, shadows, sizes, spacing } from './spacing';
export { ThemeProvider } from './ThemeProvider';
export {
  fontAssets,
  fontFamilies,
  maxFontScales,
  type TextVariant,
  typography,
} from './typography';
