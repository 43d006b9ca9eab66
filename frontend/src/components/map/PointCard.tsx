import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatPointDetail, POINT_CATEGORIES } from './pointCategories';
import { spacing, typography } from '../../theme';
import type { MapPoint } from '../../types/generated';
import type { LocationFix } from '../../types/geo';
import { formatRelativePosition } from '../../utils/mapPoints';
import { AppText, IconCircle, SurfaceCard } from '../common';

interface PointCardProps {
  point: MapPoint;
  /** Without it the card shows no distance or direction. */
  origin: LocationFix | null;
  /** A short heading above the name, such as "Nearest". */
  overline?: string;
  floating?: boolean;
  onPress?: () => void;
}

/** Below this window width, divided by the font scale, the distance moves under the name. */
const MIN_ROW_WIDTH = 340;

/** A point's name, floor, description, distance and direction. */
export function PointCard({
  point,
  origin,
  overline,
  floating,
  onPress,
}: PointCardProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_ROW_WIDTH;
  const { icon, tone, label } = POINT_CATEGORIES[point.category];
  const position = origin && formatRelativePosition(origin, point);
  const positionText = position && `${position.distance} ${position.direction}`;
  // The name comes first, although the category's icon precedes it on screen.
  const buttonLabel = [point.name, label, positionText, formatPointDetail(point)]
    .filter(Boolean)
    .join(', ');
  return (
    <SurfaceCard
      floating={floating}
      onPress={onPress}
      aria-label={onPress && buttonLabel}
      style={styles.card}
    >
      <View accessible role="img" aria-label={label}>
        <IconCircle icon={icon} tone={tone} size={44} />
      </View>
      <View style={styles.text}>
        {overline ? (
          <AppText variant="section" tone="primary">
            {overline}
          </AppText>
        ) : null}
        <AppText variant="rowTitle">{point.name}</AppText>
        {position && isStacked && <AppText variant="label">{positionText}</AppText>}
        <AppText variant="detail" tone="secondary">
          {formatPointDetail(point)}
        </AppText>
      </View>
      {position && !isStacked && (
        <View style={styles.position}>
          <AppText variant="button" style={floating && typography.header}>
            {position.distance}
          </AppText>
          <AppText variant="detail" tone="secondary">
            {position.direction}
          </AppText>
        </View>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  position: { alignItems: 'flex-end' },
});
