import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type Feature, FeatureTile } from './FeatureTile';
import { radii, shadows, spacing, useAppTheme } from '../../theme';
import { SurfaceCard } from '../common';

/** Below this width, measured in unscaled text, four labels no longer fit side by side. */
const MIN_FOUR_COLUMN_WIDTH = 310;

interface FeatureGridProps {
  prominentFeatures: Feature[];
  otherFeatures: Feature[];
}

export function FeatureGrid({ prominentFeatures, otherFeatures }: FeatureGridProps): ReactElement {
  const { colors } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_FOUR_COLUMN_WIDTH;
  const cardStyle = { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <>
      <View style={styles.prominentRow}>
        {prominentFeatures.map((feature) => (
          <FeatureTile
            key={feature.label}
            {...feature}
            isProminent
            style={[styles.prominentTile, cardStyle, isNarrow && styles.halfWidthCard]}
          />
        ))}
      </View>
      <SurfaceCard style={styles.grid}>
        {otherFeatures.map((feature) => (
          <FeatureTile
            key={feature.label}
            {...feature}
            style={{ width: isNarrow ? '50%' : '25%' }}
          />
        ))}
      </SurfaceCard>
    </>
  );
}

const styles = StyleSheet.create({
  prominentRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  prominentTile: {
    flexGrow: 1,
    flexBasis: 0,
    paddingVertical: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  halfWidthCard: { flexBasis: '40%' },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    rowGap: spacing.lg,
    paddingHorizontal: 0,
  },
});
