import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, useAppTheme } from '../../theme';

interface MapCardProps {
  children: ReactNode;
  /** Must give the card a height. */
  style: StyleProp<ViewStyle>;
}

/** Clips a map to the shape of a card. */
export function MapCard({ children, style }: MapCardProps): ReactElement {
  const { colors } = useAppTheme();
  return <View style={[styles.card, { borderColor: colors.border }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.card, borderWidth: 1 },
});
