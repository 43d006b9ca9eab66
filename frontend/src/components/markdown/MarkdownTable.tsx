import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing, useAppTheme } from '../../theme';

interface MarkdownTableProps {
  headers: ReactNode[];
  rows: ReactNode[][];
}

/** Measured in unscaled text. A narrower column would break long words. */
const MIN_COLUMN_WIDTH = 150;

/** When its columns do not fit, each row becomes a stack of labelled cells, so none is off screen. */
export function MarkdownTable({ headers, rows }: MarkdownTableProps): ReactElement {
  const { colors } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = (width - 2 * spacing.page) / headers.length / fontScale;
  const isStacked = rows.length > 0 && columnWidth < MIN_COLUMN_WIDTH;

  function renderStackedRow(cells: ReactNode[]): ReactElement {
    return (
      <View style={styles.stackedRow}>
        {cells.map((cell, columnIndex) => (
          <View key={columnIndex}>
            {headers[columnIndex]}
            {cell}
          </View>
        ))}
      </View>
    );
  }

  function renderGridRow(cells: ReactNode[]): ReactElement {
    const headerStyle = cells === headers && { backgroundColor: colors.tones.neutral.tint };
    return (
      <View style={[styles.gridRow, headerStyle]}>
        {cells.map((cell, columnIndex) => (
          <View key={columnIndex} style={styles.gridCell}>
            {cell}
          </View>
        ))}
      </View>
    );
  }

  const renderedRows = isStacked
    ? rows.map(renderStackedRow)
    : [headers, ...rows].map(renderGridRow);
  return (
    <View style={[styles.table, { backgroundColor: colors.card, borderColor: colors.border }]}>
      {renderedRows.map((row, rowIndex) => (
        <View
          key={rowIndex}
          style={rowIndex > 0 && [styles.separator, { borderColor: colors.border }]}
        >
          {row}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderWidth: 1, borderRadius: radii.note, overflow: 'hidden' },
  separator: { borderTopWidth: 1 },
  stackedRow: { gap: spacing.sm, padding: spacing.md },
  gridRow: { flexDirection: 'row', gap: spacing.lg, padding: spacing.md },
  gridCell: { flex: 1 },
});
