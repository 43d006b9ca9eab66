import { fireEvent, screen } from '@testing-library/react-native';

import type { MapPoint, SitePlan, SitePlanFeature } from '../../src/types/generated';

const METRES_PER_DEGREE = 111_195;

export const SITE_CENTER = { lat: 52.2053, lng: 0.1218 };
export const MAP_SIZE = { width: 390, height: 700 };

/** Returns the coordinates at an offset in metres from `SITE_CENTER`. */
export function createCoordinates(eastM: number, northM: number) {
  return {
    lat: SITE_CENTER.lat + northM / METRES_PER_DEGREE,
    lng: SITE_CENTER.lng + eastM / METRES_PER_DEGREE / Math.cos((SITE_CENTER.lat * Math.PI) / 180),
  };
}

export function createFix(eastM: number, northM: number) {
  return { ...createCoordinates(eastM, northM), accuracyM: 8, at: '2027-01-09T22:41:00Z' };
}

export function createPoint(
  name: string,
  category: MapPoint['category'],
  eastM: number,
  northM: number,
): MapPoint {
  return {
    id: name,
    name,
    category,
    description: null,
    floor: null,
    ...createCoordinates(eastM, northM),
  };
}

function createPosition(eastM: number, northM: number): [number, number] {
  const { lat, lng } = createCoordinates(eastM, northM);
  return [lng, lat];
}

/** Returns a square building, 60 m wide, centred at the offset. */
export function createBuilding(name: string, eastM: number, northM: number): SitePlanFeature {
  const [west, east, south, north] = [eastM - 30, eastM + 30, northM - 30, northM + 30];
  const ring = [
    createPosition(west, south),
    createPosition(east, south),
    createPosition(east, north),
    createPosition(west, north),
    createPosition(west, south),
  ];
  return {
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: [ring] },
    properties: { kind: 'building', name, labelPosition: createPosition(eastM, northM) },
  };
}

export const ROAD: SitePlanFeature = {
  type: 'Feature',
  geometry: { type: 'LineString', coordinates: [createPosition(0, -100), createPosition(0, 100)] },
  properties: { kind: 'road', name: null, labelPosition: null },
};

export function createSitePlan(...features: SitePlanFeature[]): SitePlan {
  return { type: 'FeatureCollection', features };
}

/** Reports a size to the site map, which draws nothing before its first layout. */
export function layOutMap() {
  fireEvent(screen.getByTestId('site-map'), 'layout', { nativeEvent: { layout: MAP_SIZE } });
}
