import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { type Camera, toScreenOffset } from '../geometry/camera';
import type { Vector } from '../geometry/projection';

interface MapAnchorProps {
  liveCamera: SharedValue<Camera>;
  position: Vector;
  width: number;
  height?: number;
  offsetY?: number;
  /** Makes `children` one image with this accessible name. */
  imageLabel?: string;
  pressable?: boolean;
  children: ReactNode;
}

/** Centres `children` on a Mercator `position`, at a constant size whatever the zoom. */
export function MapAnchor({
  liveCamera,
  position,
  width,
  height = width,
  offsetY = 0,
  imageLabel,
  pressable = false,
  children,
}: MapAnchorProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = toScreenOffset(liveCamera.get(), position);
    return { transform: [{ translateX: x - width / 2 }, { translateY: y + offsetY - height / 2 }] };
  });
  return (
    <Animated.View
      accessible={imageLabel !== undefined}
      role={imageLabel === undefined ? undefined : 'img'}
      aria-label={imageLabel}
      style={[styles.anchor, !pressable && styles.inert, { width, height }, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: '50%', top: '50%' },
  inert: { pointerEvents: 'none' },
});
