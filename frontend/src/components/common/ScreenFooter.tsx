import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useAppTheme } from '../../theme';

interface ScreenFooterProps {
  /** Marks the edge under which the content scrolls. */
  hasDivider: boolean;
  children: ReactNode;
}

/** The fixed column of buttons at the bottom of a layout; renders nothing without children. */
export function ScreenFooter({ hasDivider, children }: ScreenFooterProps): ReactElement | null {
  const { colors } = useAppTheme();
  if (!children) return null;
  const borderColor = hasDivider ? colors.border : 'transparent';
  return <View style={[styles.footer, { borderColor }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});
