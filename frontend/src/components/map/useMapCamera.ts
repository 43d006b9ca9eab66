import { useCallback, useState } from 'react';

import {
  type Camera,
  centerCamera,
  fitCamera,
  getPaddedCenter,
  isCameraFitted,
  MAX_SCALE,
  MIN_SCALE,
  type Viewport,
  zoomCamera,
} from './geometry/camera';
import type { Vector } from './geometry/projection';

/** What last moved the camera. After a `gesture` the map is already there; otherwise it animates. */
export type CameraSource = 'target' | 'control' | 'gesture';

interface CameraState {
  camera: Camera;
  source: CameraSource;
  targetId: string | undefined;
}

export interface MapCamera extends Pick<CameraState, 'camera' | 'source'> {
  reportGesture: (camera: Camera) => void;
  zoomByFactor: (factor: number) => void;
  zoomToPosition: (position: Vector) => void;
  followTarget: () => void;
}

const WORLD_CAMERA: Camera = { x: 0, y: 0, scale: MIN_SCALE };
const POSITION_ZOOM_FACTOR = 2.5;

function isSameCamera(first: Camera, second: Camera): boolean {
  return first.x === second.x && first.y === second.y && first.scale === second.scale;
}

/** Keeps `positions` in `fitArea` until the user moves the camera; a new `targetId` resumes. */
export function useMapCamera(
  targetId: string,
  positions: readonly Vector[],
  fitArea: Viewport,
  viewport: Viewport,
): MapCamera {
  const fittedCamera = positions.length > 0 ? fitCamera(positions, fitArea) : WORLD_CAMERA;
  const fittedState: CameraState = { camera: fittedCamera, source: 'target', targetId };
  const [state, setState] = useState(fittedState);

  const hasTargetMoved =
    state.source === 'target' &&
    positions.length > 0 &&
    !isSameCamera(state.camera, fittedCamera) &&
    !isCameraFitted(state.camera, positions, fitArea);
  if (state.targetId !== targetId || hasTargetMoved) setState(fittedState);

  const moveCamera = useCallback(
    (source: CameraSource, update: (camera: Camera) => Camera) => {
      setState((current) => ({ ...current, source, camera: update(current.camera) }));
    },
    [setState],
  );

  return {
    camera: state.camera,
    source: state.source,
    reportGesture: useCallback((camera) => moveCamera('gesture', () => camera), [moveCamera]),
    zoomByFactor: useCallback(
      (factor) =>
        moveCamera('control', (camera) => zoomCamera(camera, factor, getPaddedCenter(viewport))),
      [moveCamera, viewport],
    ),
    zoomToPosition: useCallback(
      (position) =>
        moveCamera('control', ({ scale }) =>
          centerCamera(position, Math.min(MAX_SCALE, scale * POSITION_ZOOM_FACTOR), viewport),
        ),
      [moveCamera, viewport],
    ),
    // Clearing `targetId` makes the next render fit the target as if it were new.
    followTarget: useCallback(
      () => setState((current) => ({ ...current, targetId: undefined })),
      [setState],
    ),
  };
}
