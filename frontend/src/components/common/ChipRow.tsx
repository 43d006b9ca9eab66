import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../theme';

interface ChipRowProps extends Pick<ViewProps, 'children' | 'role' | 'aria-label'> {
  /** Scrolls horizontally, extending over the parent's page margin, instead of wrapping. */
  scrollable?: boolean;
}

/** Lays out `ChipButton` children in wrapping lines or in one scrolling line. */
export function ChipRow({ scrollable = false, ...viewProps }: ChipRowProps): ReactElement {
  if (!scrollable) return <View style={[styles.row, styles.wrapping]} {...viewProps} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View style={[styles.row, styles.scrollContent]} {...viewProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.page },
  scrollContent: { paddingHorizontal: spacing.page },
});
