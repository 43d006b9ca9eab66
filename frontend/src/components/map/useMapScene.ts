import { useCallback, useMemo } from 'react';

import { getVisibleBounds, MAX_SCALE, type Viewport } from './geometry/camera';
import { clusterPoints, type PointCluster } from './geometry/clusters';
import { type ProjectedFeature, projectFeatures } from './geometry/features';
import { type FeatureLabel, layOutLabels } from './geometry/labels';
import {
  computeBounds,
  containsPosition,
  projectCoordinates,
  type Vector,
} from './geometry/projection';
import { excludeControls } from './MapControls';
import { type MapCamera, useMapCamera } from './useMapCamera';
import type { SiteMapProps } from '../../adapters/siteMap';
import type { MapPoint } from '../../types/generated';
import type { Coordinates } from '../../types/geo';

export interface MeasuredMapProps extends SiteMapProps {
  viewport: Viewport;
}

interface MapScene extends MapCamera {
  features: ProjectedFeature[];
  /** Only the clusters and labels in or near the viewport. */
  clusters: PointCluster[];
  labels: FeatureLabel[];
  pressCluster: (cluster: PointCluster) => void;
}

const NO_POINTS: readonly MapPoint[] = [];
const CULLING_MARGIN_PX = 100;

/** Returns two opposite corners of the site, or nothing for a site without content. */
function findSiteCorners(features: ProjectedFeature[], points: readonly MapPoint[]): Vector[] {
  const positions = features
    .flatMap(({ outline }) => outline)
    .concat(points.map(projectCoordinates));
  if (positions.length === 0) return [];
  const { left, top, right, bottom } = computeBounds(positions);
  return [
    { x: left, y: top },
    { x: right, y: bottom },
  ];
}

function getTargetPositions(props: SiteMapProps, siteCorners: Vector[]): Vector[] {
  if (props.cameraTarget?.positions.length) {
    return props.cameraTarget.positions.map(projectCoordinates);
  }
  const fallback = props.destination ?? props.userFix ?? props.siteCenter;
  return siteCorners.length === 0 && fallback ? [projectCoordinates(fallback)] : siteCorners;
}

/** Returns the point that a press selects; repeated presses cycle through the cluster. */
function getNextPoint({ point, hiddenPoints, isSelected }: PointCluster): MapPoint {
  if (!isSelected) return point;
  const members = [point, ...hiddenPoints].sort((first, second) =>
    first.id.localeCompare(second.id),
  );
  return members[(members.indexOf(point) + 1) % members.length] ?? point;
}

/** The result keeps its identity while the latitude and longitude are unchanged. */
function useProjectedPosition(coordinates: Coordinates | null | undefined): Vector | null {
  const { lat, lng } = coordinates ?? {};
  return useMemo(
    () => (lat === undefined || lng === undefined ? null : projectCoordinates({ lat, lng })),
    [lat, lng],
  );
}

/** Computes what both map implementations draw. Of its results, a new fix changes only `labels`. */
export function useMapScene(props: MeasuredMapProps): MapScene {
  const { sitePlan, points = NO_POINTS, selectedPointId, viewport, onPointPress } = props;
  const features = useMemo(() => projectFeatures(sitePlan), [sitePlan]);
  const siteCorners = useMemo(() => findSiteCorners(features, points), [features, points]);
  // The whole site may extend under the controls, but a followed position may not.
  const avoidsControls =
    props.interactive !== false && Boolean(props.cameraTarget?.positions.length);
  const mapCamera = useMapCamera(
    props.cameraTarget?.id ?? 'site',
    getTargetPositions(props, siteCorners),
    avoidsControls ? excludeControls(viewport) : viewport,
    viewport,
  );
  const { camera, zoomToPosition } = mapCamera;

  // Clustering precedes culling so that a pan never regroups the markers.
  const allClusters = useMemo(
    () => clusterPoints(points, camera.scale, selectedPointId),
    [points, camera.scale, selectedPointId],
  );

  const bounds = useMemo(
    () => getVisibleBounds(camera, viewport, CULLING_MARGIN_PX),
    [camera, viewport],
  );
  const clusters = useMemo(
    () => allClusters.filter(({ position }) => containsPosition(bounds, position)),
    [allClusters, bounds],
  );

  const destinationPosition = useProjectedPosition(props.destination);
  const userPosition = useProjectedPosition(props.userFix);
  const hasTrail = (props.trail?.length ?? 0) > 1;
  const labels = useMemo(() => {
    const markerPositions = [
      ...clusters.map(({ position }) => position),
      destinationPosition,
      userPosition,
    ].filter((position) => position !== null);
    // A trail follows the roads, so it would strike through their names.
    const namedFeatures = features.filter(
      ({ labelPosition, isPolygon }) =>
        (isPolygon || !hasTrail) && labelPosition && containsPosition(bounds, labelPosition),
    );
    return layOutLabels(namedFeatures, markerPositions, camera);
  }, [clusters, features, bounds, camera, destinationPosition, userPosition, hasTrail]);

  const pressCluster = useCallback(
    (cluster: PointCluster) => {
      const isSeparable =
        clusterPoints([cluster.point, ...cluster.hiddenPoints], MAX_SCALE, cluster.point.id)
          .length > 1;
      if (isSeparable) zoomToPosition(cluster.position);
      onPointPress?.(isSeparable ? cluster.point : getNextPoint(cluster));
    },
    [onPointPress, zoomToPosition],
  );

  return { ...mapCamera, features, clusters, labels, pressCluster };
}
