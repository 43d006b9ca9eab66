import { useEffect, useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type Camera, panCamera, toScreenOffset, zoomCamera } from '../geometry/camera';
import { unprojectPosition, type Vector } from '../geometry/projection';
import { CAMERA_ANIMATION_MS } from '../mapStyles';
import type { MapCamera } from '../useMapCamera';
import type { MeasuredMapProps } from '../useMapScene';

interface CameraGestures {
  /** The camera of the current frame, on the UI thread. */
  liveCamera: SharedValue<Camera>;
  dragGesture: ComposedGesture;
  tapGesture: ComposedGesture;
}

const CAMERA_TIMING = { duration: CAMERA_ANIMATION_MS, easing: Easing.out(Easing.cubic) };
/** A cubic ease-out starts at three times its mean speed, so a fling keeps the finger's speed. */
const FLING_SECONDS = CAMERA_ANIMATION_MS / 1000 / 3;
const REDRAW_DISTANCE_PX = 70;
const REDRAW_ZOOM_LEVELS = 0.3;
const DOUBLE_TAP_DELAY_MS = 220;
const MAX_TAP_DISTANCE_PX = 10;

function isRedrawDue(drawnCamera: Camera, camera: Camera): boolean {
  'worklet';
  const { x, y } = toScreenOffset(drawnCamera, camera);
  const zoomLevels = Math.abs(Math.log2(camera.scale / drawnCamera.scale));
  return Math.hypot(x, y) > REDRAW_DISTANCE_PX || zoomLevels > REDRAW_ZOOM_LEVELS;
}

/** Moves `liveCamera` on the UI thread, and reports it to React only when a redraw is due. */
export function useCameraGestures(
  { camera, source, reportGesture }: MapCamera,
  { viewport: { width, height }, onMapPress }: MeasuredMapProps,
): CameraGestures {
  const liveCamera = useSharedValue(camera);
  const reportedCamera = useSharedValue(camera);

  useEffect(() => {
    if (source !== 'gesture') liveCamera.set(withTiming({ ...camera }, CAMERA_TIMING));
  }, [camera, source, liveCamera]);

  return useMemo(() => {
    function reportCamera(nextCamera: Camera): void {
      'worklet';
      reportedCamera.set(nextCamera);
      scheduleOnRN(reportGesture, nextCamera);
    }
    function dragCamera(nextCamera: Camera): void {
      'worklet';
      liveCamera.set(nextCamera);
      if (isRedrawDue(reportedCamera.get(), nextCamera)) reportCamera(nextCamera);
    }
    function animateCamera(nextCamera: Camera): void {
      'worklet';
      liveCamera.set(withTiming({ ...nextCamera }, CAMERA_TIMING));
      reportCamera(nextCamera);
    }
    function toCenterOffset(x: number, y: number): Vector {
      'worklet';
      return { x: x - width / 2, y: y - height / 2 };
    }

    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .averageTouches(true)
      .onStart(() => reportCamera(liveCamera.get()))
      .onChange(({ changeX, changeY }) =>
        dragCamera(panCamera(liveCamera.get(), { x: -changeX, y: -changeY })),
      )
      .onEnd(({ velocityX, velocityY }) => {
        const offset = { x: -velocityX * FLING_SECONDS, y: -velocityY * FLING_SECONDS };
        animateCamera(panCamera(liveCamera.get(), offset));
      });
    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .onChange(({ scaleChange, focalX, focalY }) =>
        dragCamera(zoomCamera(liveCamera.get(), scaleChange, toCenterOffset(focalX, focalY))),
      )
      .onEnd(() => animateCamera(liveCamera.get()));
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_DELAY_MS)
      .maxDistance(3 * MAX_TAP_DISTANCE_PX)
      .onStart(({ x, y }) => animateCamera(zoomCamera(liveCamera.get(), 2, toCenterOffset(x, y))));
    const singleTap = Gesture.Tap()
      .withTestId('map-tap')
      .maxDistance(MAX_TAP_DISTANCE_PX)
      .runOnJS(true)
      .onStart(({ x, y }) =>
        onMapPress?.(unprojectPosition(panCamera(liveCamera.get(), toCenterOffset(x, y)))),
      );

    return {
      liveCamera,
      dragGesture: Gesture.Simultaneous(pan, pinch),
      tapGesture: Gesture.Exclusive(doubleTap, singleTap),
    };
  }, [liveCamera, reportedCamera, reportGesture, onMapPress, width, height]);
}
