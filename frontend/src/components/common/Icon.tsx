import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';

import { getTextColor, type TextTone } from './AppText';
import { useAppTheme } from '../../theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** Overrides `tone`. */
  color?: string;
}

/** A decorative MaterialIcons glyph, hidden from screen readers. */
export function Icon({ name, size = 24, tone = 'default', color }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? getTextColor(colors, tone)}
    />
  );
}
