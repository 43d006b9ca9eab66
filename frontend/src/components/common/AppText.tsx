import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import {
  maxFontScales,
  type TextVariant,
  type ThemeColors,
  type Tone,
  typography,
  useAppTheme,
} from '../../theme';

export type TextTone = Tone | 'default' | 'secondary' | 'onFill' | 'onFillSecondary';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: TextStyle['textAlign'];
}

const HEADING_VARIANTS: readonly TextVariant[] = ['display', 'title', 'header'];

export function getTextColor(colors: ThemeColors, tone: TextTone): string {
  switch (tone) {
    case 'default':
      return colors.text;
    case 'secondary':
      return colors.textSecondary;
    case 'onFill':
    case 'onFillSecondary':
      return colors[tone];
    default:
      return colors.tones[tone].foreground;
  }
}

/** Themed text; `display`, `title` and `header` have the heading role unless `role` is given. */
export function AppText({
  variant = 'body',
  tone = 'default',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  const isHeading = HEADING_VARIANTS.includes(variant);
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeading ? maxFontScales.heading : maxFontScales.text}
      style={[typography[variant], { color: getTextColor(colors, tone), textAlign: align }, style]}
      {...textProps}
    />
  );
}
