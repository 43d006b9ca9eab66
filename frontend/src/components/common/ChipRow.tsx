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
  // The negative margin cancels the padding of the chips' touch targets.
  wrapping: { flexWrap: 'wrap', marginVertical: -spacing.xs },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.page },
  scrollContent: { paddingHorizontal: spacing.page },
});
