import { type Bounds, computeBounds, projectCoordinates, type Vector } from './projection';
import type { SitePlan, SitePlanFeatureKind } from '../../../types/generated';

export interface ProjectedFeature {
  /** The index in the site plan, which is also the drawing order. */
  index: number;
  kind: SitePlanFeatureKind;
  name: string | null;
  labelPosition: Vector | null;
  isPolygon: boolean;
  /** The line, or the polygon's outer ring in clockwise order. */
  outline: Vector[];
  /** In anticlockwise order. */
  holes: Vector[][];
  bounds: Bounds;
}

function projectGeoJsonPosition([lng, lat]: [number, number]): Vector {
  return projectCoordinates({ lat, lng });
}

/** Imported rings have any winding, but the non-zero fill rule needs holes wound the other way. */
function orientRing(ring: Vector[], isClockwise: boolean): Vector[] {
  const signedArea = ring.reduce((sum, position, index) => {
    const next = ring[index + 1] ?? position;
    return sum + (position.x - next.x) * (position.y + next.y);
  }, 0);
  const isRingClockwise = signedArea > 0;
  return isRingClockwise === isClockwise ? ring : [...ring].reverse();
}

export function projectFeatures(sitePlan: SitePlan | undefined): ProjectedFeature[] {
  return (sitePlan?.features ?? []).map(({ geometry, properties }, index) => {
    const [outline = [], ...holes] =
      geometry.type === 'Polygon'
        ? geometry.coordinates.map((ring, ringIndex) =>
            orientRing(ring.map(projectGeoJsonPosition), ringIndex === 0),
          )
        : [geometry.coordinates.map(projectGeoJsonPosition)];
    return {
      index,
      kind: properties.kind,
      name: properties.name,
      labelPosition: properties.labelPosition && projectGeoJsonPosition(properties.labelPosition),
      isPolygon: geometry.type === 'Polygon',
      outline,
      holes,
      bounds: computeBounds(outline),
    };
  });
}
