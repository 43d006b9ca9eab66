export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  /** Horizontal margin of a screen. */
  page: 20,
} as const;

export const radii = { note: 12, card: 24, control: 24, sheet: 32, pill: 999 } as const;

export const sizes = { touchTarget: 48, button: 56 } as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 1px 2px rgba(17, 24, 39, 0.05)',
  floating: '0 6px 20px rgba(17, 24, 39, 0.16)',
  panic: '0 8px 24px rgba(196, 30, 58, 0.35)',
} as const;
