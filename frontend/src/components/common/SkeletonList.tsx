import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { SurfaceCard } from './SurfaceCard';
import { usePulse } from './usePulse';
import { radii, spacing, useAppTheme } from '../../theme';

interface SkeletonListProps {
  rowCount?: number;
  /** The accessible name, such as "Loading alerts". */
  label?: string;
}

const MIN_OPACITY = 0.55;

/** Placeholder cards that fade in and out while a list loads. */
export function SkeletonList({ rowCount = 4, label = 'Loading' }: SkeletonListProps): ReactElement {
  const { colors } = useAppTheme();
  const opacity = usePulse(MIN_OPACITY);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const fill = { backgroundColor: colors.border };

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.list, animatedStyle]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <SurfaceCard key={index} style={styles.card}>
          <View style={[styles.circle, fill]} />
          <View style={styles.lines}>
            <View style={[styles.titleLine, fill]} />
            <View style={[styles.detailLine, fill]} />
          </View>
        </SurfaceCard>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  circle: { width: 40, height: 40, borderRadius: radii.pill },
  lines: { flex: 1, gap: spacing.sm },
  titleLine: { width: '55%', height: 14, borderRadius: radii.pill },
  detailLine: { width: '85%', height: 10, borderRadius: radii.pill },
});
