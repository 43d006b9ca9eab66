import {
  type Bounds,
  computeBounds,
  containsPosition,
  createBounds,
  projectLength,
  type Size,
  type Vector,
} from './projection';
import type { EdgePadding } from '../../../adapters/siteMap';

/** The Mercator position at the centre of the viewport. */
export interface Camera extends Vector {
  /** Pixels per Mercator unit. */
  scale: number;
}

export interface Viewport extends Size {
  padding: EdgePadding;
}

export const MIN_SCALE = 0.000005;
export const MAX_SCALE = 6;

/** The least ground that a fitted camera shows, so that one position keeps its surroundings. */
const MIN_FIT_SPAN_M = 160;
const FIT_MARGIN_PX = 32;
const MIN_FIT_SIZE_PX = 48;
const MAX_SCALE_DRIFT = 1.6;

/** Returns the pixel offset of the Mercator `position` from the centre of the viewport. */
export function toScreenOffset(camera: Camera, position: Vector): Vector {
  'worklet';
  return { x: (position.x - camera.x) * camera.scale, y: (position.y - camera.y) * camera.scale };
}

/** Returns `camera` centred on what it showed at the pixel `offset` from its centre. */
export function panCamera(camera: Camera, offset: Vector): Camera {
  'worklet';
  const { x, y, scale } = camera;
  return { x: x + offset.x / scale, y: y + offset.y / scale, scale };
}

/** Multiplies the scale by `factor`, keeping the ground under the pixel `offset` in place. */
export function zoomCamera(camera: Camera, factor: number, offset: Vector): Camera {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, camera.scale * factor));
  return panCamera({ ...panCamera(camera, offset), scale }, { x: -offset.x, y: -offset.y });
}

/** Returns the pixel offset of the centre of the area that no floating card covers. */
export function getPaddedCenter({ padding }: Viewport): Vector {
  return { x: 0, y: (padding.top - padding.bottom) / 2 };
}

export function getPaddedSize({ width, height, padding }: Viewport, marginPx = 0): Size {
  return {
    width: Math.max(MIN_FIT_SIZE_PX, width - 2 * marginPx),
    height: Math.max(MIN_FIT_SIZE_PX, height - padding.top - padding.bottom - 2 * marginPx),
  };
}

/** Returns the camera that shows `position` at the centre of the padded area. */
export function centerCamera(position: Vector, scale: number, viewport: Viewport): Camera {
  return { x: position.x, y: position.y - getPaddedCenter(viewport).y / scale, scale };
}

/** Returns the camera that shows all `positions`, which must not be empty. */
export function fitCamera(positions: readonly Vector[], viewport: Viewport): Camera {
  const { left, top, right, bottom } = computeBounds(positions);
  const center = { x: (left + right) / 2, y: (top + bottom) / 2 };
  const { width, height } = getPaddedSize(viewport, FIT_MARGIN_PX);
  const scale = Math.min(
    width / Math.max(right - left, projectLength(MIN_FIT_SPAN_M, center)),
    height / (bottom - top),
  );
  return centerCamera(center, Math.max(MIN_SCALE, scale), viewport);
}

/** Tells whether `camera` still frames `positions`; the tolerance stops it moving on every fix. */
export function isCameraFitted(
  camera: Camera,
  positions: readonly Vector[],
  viewport: Viewport,
): boolean {
  const area = createBounds(getPaddedCenter(viewport), getPaddedSize(viewport, FIT_MARGIN_PX / 2));
  return (
    fitCamera(positions, viewport).scale < camera.scale * MAX_SCALE_DRIFT &&
    positions.every((position) => containsPosition(area, toScreenOffset(camera, position)))
  );
}

/** Returns the Mercator bounds of the viewport, extended by `marginPx` on each side. */
export function getVisibleBounds(camera: Camera, viewport: Size, marginPx: number): Bounds {
  return createBounds(camera, {
    width: (viewport.width + 2 * marginPx) / camera.scale,
    height: (viewport.height + 2 * marginPx) / camera.scale,
  });
}
