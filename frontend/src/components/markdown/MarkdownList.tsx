import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, typography, useAppTheme } from '../../theme';
import { AppText } from '../common';

interface MarkdownListProps {
  items: ReactNode[];
  /** Undefined for a bulleted list. */
  firstNumber: number | undefined;
  isNested: boolean;
}

export function MarkdownList({ items, firstNumber, isNested }: MarkdownListProps): ReactElement {
  const { colors } = useAppTheme();

  function renderMarker(index: number): ReactElement {
    if (firstNumber === undefined) {
      return (
        <AppText aria-hidden variant="rowTitle" tone="primary" align="center" style={styles.marker}>
          {isNested ? '–' : '•'}
        </AppText>
      );
    }
    return (
      <View style={[styles.badge, !isNested && { backgroundColor: colors.tones.primary.tint }]}>
        <AppText variant="label" tone="primary" align="center" style={styles.marker}>
          {firstNumber + index}
          {isNested && '.'}
        </AppText>
      </View>
    );
  }

  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          {renderMarker(index)}
          <View style={styles.content}>{item}</View>
        </View>
      ))}
    </View>
  );
}

const MARKER_SIZE = typography.body.lineHeight;

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  badge: { borderRadius: radii.pill },
  marker: { minWidth: MARKER_SIZE, lineHeight: MARKER_SIZE, paddingHorizontal: spacing.xs },
  content: { flex: 1, gap: spacing.xs },
});
