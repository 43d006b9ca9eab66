import type { ThemeColors, Tone } from '../../theme';

/** `translucent` is for an emergency colour or a fill, and ignores the tone. */
export type SurfaceVariant = 'tinted' | 'filled' | 'translucent';

export interface SurfaceColors {
  background: string;
  foreground: string;
}

export function getSurfaceColors(
  colors: ThemeColors,
  variant: SurfaceVariant,
  tone: Tone,
): SurfaceColors {
  switch (variant) {
    case 'tinted':
      return { background: colors.tones[tone].tint, foreground: colors.tones[tone].foreground };
    case 'filled':
      return { background: colors.tones[tone].fill, foreground: colors.onFill };
    case 'translucent':
      return { background: colors.onFillTint, foreground: colors.onFill };
  }
}
