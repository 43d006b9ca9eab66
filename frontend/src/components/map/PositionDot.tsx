import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useAppTheme } from '../../theme';

export const POSITION_DOT_SIZE = 22;

export function PositionDot(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.dot,
        { backgroundColor: colors.tones.primary.fill, borderColor: colors.onFill },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dot: {
    width: POSITION_DOT_SIZE,
    height: POSITION_DOT_SIZE,
    borderWidth: 3,
    borderRadius: radii.pill,
  },
});
