import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, type MapPressEvent, Polyline } from 'react-native-maps';

import { NativeMarker } from './NativeMarker';
import { NativeMarkers } from './NativeMarkers';
import { NativePlanShapes } from './NativePlanShapes';
import { toLatLng } from './regions';
import { useNativeCamera } from './useNativeCamera';
import { MapControls } from '../../../components/map/MapControls';
import {
  getArrivalCircleStyle,
  getCircleFillColor,
  getTrailStyle,
} from '../../../components/map/mapStyles';
import { DESTINATION_ICON, MarkerIcon } from '../../../components/map/MarkerIcon';
import { PositionDot } from '../../../components/map/PositionDot';
import { type MeasuredMapProps, useMapScene } from '../../../components/map/useMapScene';
import { useAppTheme } from '../../../theme';
import { ARRIVAL_RADIUS_M } from '../../../utils/geo';

const PROVIDER_LOGO_HEIGHT = 24;

export function NativeMapContent(props: MeasuredMapProps): ReactElement {
  const { viewport, userFix, destination, trail = [], interactive = true, onMapPress } = props;
  const { colors, isDark } = useAppTheme();
  const scene = useMapScene(props);
  const cameraProps = useNativeCamera(scene, viewport);
  const overlayZIndex = scene.features.length;

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action !== 'marker-press')
      onMapPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <>
      <MapView
        {...cameraProps}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        scrollEnabled={interactive}
        zoomEnabled={interactive}
        // North stays up, because directions are given as compass points.
        rotateEnabled={false}
        pitchEnabled={false}
        moveOnMarkerPress={false}
        toolbarEnabled={false}
        showsBuildings={false}
        showsIndoors={false}
        showsPointsOfInterests={false}
        poiClickEnabled={false}
        onPress={handlePress}
        style={StyleSheet.absoluteFill}
      >
        <NativePlanShapes features={scene.features} camera={scene.camera} />
        <NativeMarkers
          labels={scene.labels}
          clusters={scene.clusters}
          scale={scene.camera.scale}
          onClusterPress={scene.pressCluster}
          onMapPress={onMapPress}
        />
        {trail.length > 1 && (
          <Polyline
            coordinates={trail.map(toLatLng)}
            zIndex={overlayZIndex}
            {...getTrailStyle(colors)}
          />
        )}
        {destination && (
          <>
            <Circle
              center={toLatLng(destination)}
              radius={ARRIVAL_RADIUS_M}
              zIndex={overlayZIndex}
              {...getArrivalCircleStyle(colors)}
            />
            <NativeMarker layer="destination" label="Destination" coordinates={destination}>
              <MarkerIcon {...DESTINATION_ICON} />
            </NativeMarker>
          </>
        )}
        {userFix && (
          <>
            <Circle
              center={toLatLng(userFix)}
              radius={userFix.accuracyM}
              zIndex={overlayZIndex}
              fillColor={getCircleFillColor(colors)}
              strokeColor="transparent"
            />
            <NativeMarker layer="position" label="Your position" coordinates={userFix}>
              <PositionDot />
            </NativeMarker>
          </>
        )}
      </MapView>
      {interactive && (
        <MapControls
          viewport={viewport}
          bottomInset={PROVIDER_LOGO_HEIGHT}
          isFollowing={scene.source === 'target'}
          onZoom={scene.zoomByFactor}
          onRecenter={scene.followTarget}
        />
      )}
    </>
  );
}
