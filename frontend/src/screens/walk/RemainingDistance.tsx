import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common';
import { useTrackedFix } from '../../hooks/useTracking';
import type { Coordinates } from '../../types/geo';
import { computeDistanceM, formatDistance } from '../../utils/geo';

export function RemainingDistance({
  destination,
}: {
  destination: Coordinates;
}): ReactElement | null {
  const fix = useTrackedFix();
  if (!fix) return null;
  return (
    <View accessible style={styles.distance}>
      <AppText variant="title">{formatDistance(computeDistanceM(fix, destination))}</AppText>
      <AppText variant="detail" tone="secondary">
        left
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  distance: { alignItems: 'flex-end' },
});
