import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPaddedSize, type Viewport } from './geometry/camera';
import { radii, shadows, spacing, useAppTheme } from '../../theme';
import { IconButton } from '../common';

interface MapControlsProps {
  viewport: Viewport;
  /** Extra space below the controls, for a map provider's logo. */
  bottomInset?: number;
  isFollowing: boolean;
  onZoom: (factor: number) => void;
  onRecenter: () => void;
}

const ZOOM_FACTOR = 2;
/** With less uncovered height than this, the controls form a row. */
const MIN_COLUMN_HEIGHT = 220;

const CONTROLS_THICKNESS = 60;

function isRowLayout(viewport: Viewport): boolean {
  return getPaddedSize(viewport).height < MIN_COLUMN_HEIGHT;
}

/** Returns the part of `viewport` that the controls leave clear, with the same centre line. */
export function excludeControls(viewport: Viewport): Viewport {
  const { width, padding } = viewport;
  return isRowLayout(viewport)
    ? { ...viewport, padding: { ...padding, bottom: padding.bottom + CONTROLS_THICKNESS } }
    : { ...viewport, width: width - 2 * CONTROLS_THICKNESS };
}

/** Zoom and recentre buttons. They sit on the left, away from the floating Panic button. */
export const MapControls = memo(function MapControls({
  viewport,
  bottomInset = 0,
  isFollowing,
  onZoom,
  onRecenter,
}: MapControlsProps): ReactElement {
  const { colors } = useAppTheme();
  const flexDirection = isRowLayout(viewport) ? 'row' : 'column';
  const bottom = viewport.padding.bottom + bottomInset + spacing.md;
  const groupColors = { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <View style={[styles.controls, { flexDirection, bottom }]}>
      <View style={[styles.group, groupColors, { flexDirection }]}>
        <IconButton icon="add" label="Zoom in" onPress={() => onZoom(ZOOM_FACTOR)} />
        <IconButton icon="remove" label="Zoom out" onPress={() => onZoom(1 / ZOOM_FACTOR)} />
      </View>
      <View style={[styles.group, groupColors]}>
        <IconButton
          icon={isFollowing ? 'my-location' : 'location-searching'}
          label="Recentre the map"
          tone={isFollowing ? 'primary' : undefined}
          onPress={onRecenter}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  controls: { position: 'absolute', left: spacing.lg, gap: spacing.sm, pointerEvents: 'box-none' },
  group: { borderWidth: 1, borderRadius: radii.pill, boxShadow: shadows.floating },
});
