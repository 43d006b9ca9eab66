import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useAppTheme } from '../../theme';
import { Icon } from '../common';

export function MarkdownCallout({ children }: PropsWithChildren): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View role="note" style={[styles.callout, { backgroundColor: colors.tones.primary.tint }]}>
      <Icon name="info-outline" tone="primary" />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginVertical: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.note,
  },
  content: { flex: 1, gap: spacing.sm },
});
