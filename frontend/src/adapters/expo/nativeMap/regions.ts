import type { LatLng, Region } from 'react-native-maps';

import {
  type Camera,
  centerCamera,
  getPaddedCenter,
  getPaddedSize,
  getVisibleBounds,
  panCamera,
  type Viewport,
} from '../../../components/map/geometry/camera';
import { projectCoordinates, unprojectPosition } from '../../../components/map/geometry/projection';
import type { Coordinates } from '../../../types/geo';

/** MapKit raises an exception for a region wider than the world. */
const MAX_LONGITUDE_DELTA = 180;

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** With `mapPadding` set, a region describes the padded area rather than the whole view. */
export function toRegion(camera: Camera, viewport: Viewport): Region {
  const center = panCamera(camera, getPaddedCenter(viewport));
  const { left, top, right, bottom } = getVisibleBounds(center, getPaddedSize(viewport), 0);
  const northWest = unprojectPosition({ x: left, y: top });
  const southEast = unprojectPosition({ x: right, y: bottom });
  return {
    ...toLatLng(unprojectPosition(center)),
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: Math.min(MAX_LONGITUDE_DELTA, southEast.lng - northWest.lng),
  };
}

export function toCamera(region: Region, viewport: Viewport): Camera {
  const center = projectCoordinates({ lat: region.latitude, lng: region.longitude });
  const regionWidth = projectCoordinates({ lat: 0, lng: region.longitudeDelta }).x;
  return centerCamera(center, viewport.width / regionWidth, viewport);
}
