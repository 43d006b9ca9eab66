import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { OVERSCAN_PX } from './PlanCanvas';
import { formatPathData, toSvgProps } from './svgShapes';
import { useAppTheme } from '../../../theme';
import { type Camera, getVisibleBounds } from '../geometry/camera';
import type { ProjectedFeature } from '../geometry/features';
import { intersectsBounds, type Size } from '../geometry/projection';
import { getFeatureStyle, type ShapeStyle } from '../mapStyles';

interface PlanShapesProps {
  features: readonly ProjectedFeature[];
  camera: Camera;
  viewport: Size;
}

/** Draws the features of one style as one path, so the view count is independent of the plan. */
export const PlanShapes = memo(function PlanShapes({
  features,
  camera,
  viewport,
}: PlanShapesProps): ReactElement {
  const { colors } = useAppTheme();
  const canvasBounds = getVisibleBounds(camera, viewport, OVERSCAN_PX);
  const layers = new Map<string, { style: ShapeStyle; subpaths: string[] }>();

  for (const feature of features.filter(({ bounds }) => intersectsBounds(bounds, canvasBounds))) {
    const key = `${feature.kind}-${feature.isPolygon ? 'polygon' : 'line'}`;
    const layer = layers.get(key) ?? {
      style: getFeatureStyle(feature, camera, colors),
      subpaths: [],
    };
    for (const ring of [feature.outline, ...feature.holes]) {
      layer.subpaths.push(formatPathData(ring, camera));
    }
    layers.set(key, layer);
  }

  return (
    <G>
      {[...layers].map(([key, { style, subpaths }]) => (
        <Path key={key} d={subpaths.join('')} {...toSvgProps(style)} />
      ))}
    </G>
  );
});
