import type { Coordinates } from '../types/geo';

export interface NearestPoint<Point> {
  point: Point;
  distanceM: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;

/** A Friend Walk arrives within this distance of its destination. */
export const ARRIVAL_RADIUS_M = 50;

const DIRECTIONS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
] as const;

const kilometreFormat = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 1 });

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the great-circle distance by the haversine formula, as the server computes it. */
export function computeDistanceM(origin: Coordinates, target: Coordinates): number {
  const haversine =
    Math.sin(toRadians(target.lat - origin.lat) / 2) ** 2 +
    Math.cos(toRadians(origin.lat)) *
      Math.cos(toRadians(target.lat)) *
      Math.sin(toRadians(target.lng - origin.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial bearing, clockwise from north, from 0 to 360. */
function computeBearingDegrees(origin: Coordinates, target: Coordinates): number {
  const originLat = toRadians(origin.lat);
  const targetLat = toRadians(target.lat);
  const lngDifference = toRadians(target.lng - origin.lng);
  const east = Math.sin(lngDifference) * Math.cos(targetLat);
  const north =
    Math.cos(originLat) * Math.sin(targetLat) -
    Math.sin(originLat) * Math.cos(targetLat) * Math.cos(lngDifference);
  return (toDegrees(Math.atan2(east, north)) + 360) % 360;
}

/** Formats `metres` as "85 m", "1.2 km" or "48 km". */
export function formatDistance(metres: number): string {
  const roundedMetres = Math.round(metres);
  if (roundedMetres < 1000) return `${roundedMetres} m`;
  const kilometres = metres / 1000;
  return `${kilometreFormat.format(kilometres < 10 ? kilometres : Math.round(kilometres))} km`;
}

/** Returns the compass direction from `origin` to `target`, such as "north-east". */
export function formatDirection(origin: Coordinates, target: Coordinates): string {
  const sectorDegrees = 360 / DIRECTIONS.length;
  const index = Math.round(computeBearingDegrees(origin, target) / sectorDegrees);
  // A bearing just below 360 rounds to the index after the last.
  return DIRECTIONS[index] ?? 'north';
}

/** Returns the element of `points` nearest to `origin`, or null when `points` is empty. */
export function findNearestPoint<Point extends Coordinates>(
  points: readonly Point[],
  origin: Coordinates,
): NearestPoint<Point> | null {
  let nearest: NearestPoint<Point> | null = null;
  for (const point of points) {
    const distanceM = computeDistanceM(origin, point);
    if (!nearest || distanceM < nearest.distanceM) nearest = { point, distanceM };
  }
  return nearest;
}
