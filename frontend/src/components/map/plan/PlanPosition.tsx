import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { MapAnchor } from './MapAnchor';
import { radii, useAppTheme } from '../../../theme';
import type { LocationFix } from '../../../types/geo';
import type { Camera } from '../geometry/camera';
import { projectCoordinates, projectLength } from '../geometry/projection';
import { getCircleFillColor } from '../mapStyles';
import { POSITION_DOT_SIZE, PositionDot } from '../PositionDot';

interface PlanPositionProps {
  liveCamera: SharedValue<Camera>;
  fix: LocationFix;
}

/** The accuracy circle is laid out at this size and scaled, since a transform needs no layout. */
const CIRCLE_SIZE = 200;

/** The user's position inside its accuracy circle. */
export function PlanPosition({ liveCamera, fix }: PlanPositionProps): ReactElement {
  const { colors } = useAppTheme();
  const position = projectCoordinates(fix);
  const diameter = 2 * projectLength(fix.accuracyM, position);
  const circleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: (diameter * liveCamera.get().scale) / CIRCLE_SIZE }],
  }));
  return (
    <>
      <MapAnchor liveCamera={liveCamera} position={position} width={CIRCLE_SIZE}>
        <Animated.View
          style={[styles.circle, { backgroundColor: getCircleFillColor(colors) }, circleStyle]}
        />
      </MapAnchor>
      <MapAnchor
        imageLabel="Your position"
        liveCamera={liveCamera}
        position={position}
        width={POSITION_DOT_SIZE}
      >
        <PositionDot />
      </MapAnchor>
    </>
  );
}

const styles = StyleSheet.create({
  circle: { flex: 1, borderRadius: radii.pill },
});
