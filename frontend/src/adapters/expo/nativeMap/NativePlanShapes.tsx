import { memo, type ReactElement, useMemo } from 'react';
import { type LatLng, Polygon, Polyline } from 'react-native-maps';

import { toLatLng } from './regions';
import type { Camera } from '../../../components/map/geometry/camera';
import type { ProjectedFeature } from '../../../components/map/geometry/features';
import { unprojectPosition, type Vector } from '../../../components/map/geometry/projection';
import { getFeatureStyle } from '../../../components/map/mapStyles';
import { useAppTheme } from '../../../theme';

interface NativePlanShapesProps {
  features: readonly ProjectedFeature[];
  camera: Camera;
}

function toLatLngs(positions: Vector[]): LatLng[] {
  return positions.map((position) => toLatLng(unprojectPosition(position)));
}

/** The site plan as map overlays. */
export const NativePlanShapes = memo(function NativePlanShapes({
  features,
  camera,
}: NativePlanShapesProps): ReactElement[] {
  const { colors } = useAppTheme();
  const shapes = useMemo(
    () =>
      features.map((feature) => ({
        feature,
        coordinates: toLatLngs(feature.outline),
        holes: feature.holes.map(toLatLngs),
      })),
    [features],
  );
  return shapes.map(({ feature, coordinates, holes }) => {
    const shapeProps = {
      coordinates,
      zIndex: feature.index,
      ...getFeatureStyle(feature, camera, colors),
    };
    return feature.isPolygon ? (
      <Polygon key={feature.index} holes={holes} {...shapeProps} />
    ) : (
      <Polyline key={feature.index} {...shapeProps} />
    );
  });
});
