import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PointCluster } from './geometry/clusters';
import { POINT_CATEGORIES } from './pointCategories';
import { radii, sizes, type Tone, useAppTheme } from '../../theme';
import { AppText, IconCircle, type IconName } from '../common';

interface MarkerIconProps {
  icon: IconName;
  tone: Tone;
  isSelected?: boolean;
  /** The number of markers that this one covers. */
  hiddenCount?: number;
}

export const MARKER_SIZE = sizes.touchTarget;
export const DESTINATION_ICON: MarkerIconProps = { icon: 'flag', tone: 'primary' };

export function getClusterIcon({ point, hiddenPoints, isSelected }: PointCluster): MarkerIconProps {
  const { icon, tone } = POINT_CATEGORIES[point.category];
  return { icon, tone, isSelected, hiddenCount: hiddenPoints.length };
}

/** Returns the accessible name of the marker of a cluster. */
export function formatClusterLabel({ point, hiddenPoints }: PointCluster): string {
  const label = `${point.name}, ${POINT_CATEGORIES[point.category].label}`;
  return hiddenPoints.length > 0 ? `${label}, and ${hiddenPoints.length} more nearby` : label;
}

/** Draws within `MARKER_SIZE`, because Google Maps clips a marker to its bounds. */
export function MarkerIcon({
  icon,
  tone,
  isSelected = false,
  hiddenCount = 0,
}: MarkerIconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.marker}>
      <View style={[styles.ring, { backgroundColor: colors.onFill }]}>
        <IconCircle icon={icon} tone={tone} variant="filled" size={isSelected ? 40 : 28} />
      </View>
      {hiddenCount > 0 && (
        <View
          style={[styles.badge, { backgroundColor: colors.card, borderColor: colors.borderStrong }]}
        >
          <AppText variant="caption" allowFontScaling={false} style={styles.badgeText}>
            {`+${hiddenCount}`}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 2.5, borderRadius: radii.pill, boxShadow: '0 1px 4px rgba(17, 24, 39, 0.3)' },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: 3,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  badgeText: { fontSize: 10, lineHeight: 14 },
});
