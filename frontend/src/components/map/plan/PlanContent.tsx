import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Circle, Path } from 'react-native-svg';

import { MapAnchor } from './MapAnchor';
import { PlanCanvas } from './PlanCanvas';
import { PlanLabel } from './PlanLabel';
import { PlanMarker } from './PlanMarker';
import { PlanPosition } from './PlanPosition';
import { PlanShapes } from './PlanShapes';
import { formatPathData, toSvgProps } from './svgShapes';
import { useCameraGestures } from './useCameraGestures';
import { useAppTheme } from '../../../theme';
import { ARRIVAL_RADIUS_M } from '../../../utils/geo';
import { toScreenOffset } from '../geometry/camera';
import { projectCoordinates, projectLength } from '../geometry/projection';
import { MapControls } from '../MapControls';
import { getArrivalCircleStyle, getTrailStyle } from '../mapStyles';
import { DESTINATION_ICON, MARKER_SIZE, MarkerIcon } from '../MarkerIcon';
import { type MeasuredMapProps, useMapScene } from '../useMapScene';

export function PlanContent(props: MeasuredMapProps): ReactElement {
  const { viewport, userFix, trail = [], interactive = true } = props;
  const { colors } = useAppTheme();
  const scene = useMapScene(props);
  const { liveCamera, dragGesture, tapGesture } = useCameraGestures(scene, props);
  const { camera } = scene;
  const destination = props.destination && projectCoordinates(props.destination);

  return (
    <>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <PlanCanvas camera={camera} liveCamera={liveCamera} viewport={viewport}>
            <PlanShapes features={scene.features} camera={camera} viewport={viewport} />
            {destination && (
              <Circle
                cx={toScreenOffset(camera, destination).x}
                cy={toScreenOffset(camera, destination).y}
                r={projectLength(ARRIVAL_RADIUS_M, destination) * camera.scale}
                {...toSvgProps(getArrivalCircleStyle(colors))}
              />
            )}
            {trail.length > 1 && (
              <Path
                d={formatPathData(trail.map(projectCoordinates), camera)}
                {...toSvgProps(getTrailStyle(colors))}
              />
            )}
          </PlanCanvas>
          {/* A sibling beneath the markers, so that a press on a marker is not a tap on the map. */}
          <GestureDetector gesture={tapGesture}>
            <View collapsable={false} style={StyleSheet.absoluteFill} />
          </GestureDetector>
          {scene.labels.map((label) => (
            <PlanLabel key={label.featureIndex} liveCamera={liveCamera} {...label} />
          ))}
          {scene.clusters.map((cluster) => (
            <PlanMarker
              key={cluster.point.id}
              liveCamera={liveCamera}
              cluster={cluster}
              onPress={scene.pressCluster}
            />
          ))}
          {destination && (
            <MapAnchor
              imageLabel="Destination"
              liveCamera={liveCamera}
              position={destination}
              width={MARKER_SIZE}
            >
              <MarkerIcon {...DESTINATION_ICON} />
            </MapAnchor>
          )}
          {userFix && <PlanPosition liveCamera={liveCamera} fix={userFix} />}
        </View>
      </GestureDetector>
      {interactive && (
        <MapControls
          viewport={viewport}
          isFollowing={scene.source === 'target'}
          onZoom={scene.zoomByFactor}
          onRecenter={scene.followTarget}
        />
      )}
    </>
  );
}
