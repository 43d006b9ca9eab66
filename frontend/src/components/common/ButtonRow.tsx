import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** Two equal buttons side by side; they stack when a label needs more than half of the width. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (child ? <View style={styles.cell}>{child}</View> : null))}
    </View>
  );
}

// The cells are padded because a `gap` would add to their 50% widths and always force a wrap.
const CELL_PADDING = spacing.md / 2;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: CELL_PADDING },
});
