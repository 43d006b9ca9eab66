import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { type Camera, toScreenOffset } from '../geometry/camera';
import type { Size } from '../geometry/projection';

interface PlanCanvasProps {
  /** The camera that `children` are drawn for, with the origin at the centre of the viewport. */
  camera: Camera;
  liveCamera: SharedValue<Camera>;
  viewport: Size;
  children: ReactNode;
}

interface CameraTransform {
  transform: [{ translateX: number }, { translateY: number }, { scale: number }];
}

/** The canvas extends this far beyond the viewport, to cover a drag until the next redraw. */
export const OVERSCAN_PX = 160;

/** Native transforms are single precision, so the reference camera must stay near the view. */
const MAX_REFERENCE_DISTANCE = 50_000;

/** Returns the style that makes a view drawn for `source` appear as seen by `target`. */
function getCameraTransform(source: Camera, target: Camera): CameraTransform {
  'worklet';
  const { x, y } = toScreenOffset(target, source);
  return {
    transform: [{ translateX: x }, { translateY: y }, { scale: target.scale / source.scale }],
  };
}

/**
 * Moves the last drawing with the gesture until React redraws it at full resolution.
 * The transform passes through a fixed reference camera: React owns the inner half and commits it
 * with the drawing, and the UI thread owns the outer half, so a redraw never shifts the picture.
 */
export function PlanCanvas({
  camera,
  liveCamera,
  viewport,
  children,
}: PlanCanvasProps): ReactElement {
  const [reference, setReference] = useState({ ...camera, scale: 1 });
  if (Math.hypot(camera.x - reference.x, camera.y - reference.y) > MAX_REFERENCE_DISTANCE) {
    setReference({ ...camera, scale: 1 });
  }
  const liveTransform = useAnimatedStyle(() => getCameraTransform(reference, liveCamera.get()));
  const width = viewport.width + 2 * OVERSCAN_PX;
  const height = viewport.height + 2 * OVERSCAN_PX;
  return (
    <Animated.View aria-hidden style={[styles.canvas, liveTransform]}>
      <View style={getCameraTransform(camera, reference)}>
        <Svg
          width={width}
          height={height}
          viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
        >
          {children}
        </Svg>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: -OVERSCAN_PX, pointerEvents: 'none' },
});
