import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** The fixed column of buttons at the bottom of a layout; renders nothing without children. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement | null {
  if (!children) return null;
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.page, paddingVertical: spacing.md },
});
