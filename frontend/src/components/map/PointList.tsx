import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PointCard } from './PointCard';
import { spacing } from '../../theme';
import type { MapPoint } from '../../types/generated';
import type { LocationFix } from '../../types/geo';
import { sortPoints } from '../../utils/mapPoints';
import { AppText } from '../common';

interface PointListProps {
  points: readonly MapPoint[];
  origin: LocationFix | null;
  /** Shown when `points` is empty. */
  emptyState: ReactElement;
  refreshing: boolean;
  onRefresh: () => void;
  onPointPress: (point: MapPoint) => void;
}

/** Lists `points` nearest first, or by name without an `origin`. */
export function PointList({
  points,
  origin,
  emptyState,
  onPointPress,
  ...refreshProps
}: PointListProps): ReactElement {
  const sortedPoints = useMemo(() => sortPoints(points, origin), [points, origin]);
  const countText = points.length === 1 ? '1 place' : `${points.length} places`;
  return (
    <FlashList
      {...refreshProps}
      data={sortedPoints}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Anchoring to a row would scroll a newly nearest point out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        points.length > 0 ? (
          <AppText variant="section" tone="secondary" style={styles.row}>
            {`${countText} · ${origin ? 'Nearest first' : 'A to Z'}`}
          </AppText>
        ) : null
      }
      ListEmptyComponent={emptyState}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <PointCard point={item} origin={origin} onPress={() => onPointPress(item)} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
  row: { paddingBottom: spacing.sm },
});
