import type { Coordinates } from '../../../types/geo';
import { EARTH_RADIUS_M, toDegrees, toRadians } from '../../../utils/geo';

/** A position in Web Mercator units or in pixels; in both, `y` grows southwards. */
export interface Vector {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function projectCoordinates({ lat, lng }: Coordinates): Vector {
  return {
    x: EARTH_RADIUS_M * toRadians(lng),
    y: -EARTH_RADIUS_M * Math.asinh(Math.tan(toRadians(lat))),
  };
}

export function unprojectPosition({ x, y }: Vector): Coordinates {
  return {
    lat: toDegrees(Math.atan(Math.sinh(-y / EARTH_RADIUS_M))),
    lng: toDegrees(x / EARTH_RADIUS_M),
  };
}

/** Converts `metres` on the ground at `position` to Mercator units, which shrink with latitude. */
export function projectLength(metres: number, position: Vector): number {
  return metres * Math.cosh(position.y / EARTH_RADIUS_M);
}

export function computeBounds(positions: readonly Vector[]): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of positions) {
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

export function createBounds(center: Vector, { width, height }: Size): Bounds {
  return {
    left: center.x - width / 2,
    top: center.y - height / 2,
    right: center.x + width / 2,
    bottom: center.y + height / 2,
  };
}

export function containsPosition(bounds: Bounds, { x, y }: Vector): boolean {
  return x >= bounds.left && x <= bounds.right && y >= bounds.top && y <= bounds.bottom;
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}
