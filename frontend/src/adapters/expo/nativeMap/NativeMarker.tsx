import { type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { type MapMarker, Marker } from 'react-native-maps';

import { toLatLng } from './regions';
import type { Coordinates } from '../../../types/geo';

const LAYERS = ['label', 'point', 'destination', 'position'] as const;

interface NativeMarkerProps {
  coordinates: Coordinates;
  layer: (typeof LAYERS)[number];
  /** The accessible name. */
  label?: string;
  onPress?: () => void;
  children: ReactNode;
}

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Google Maps rasterises `children` once, not on every frame: change `key` when they change. */
export function NativeMarker({
  coordinates,
  layer,
  label,
  onPress,
  children,
}: NativeMarkerProps): ReactElement {
  const markerRef = useRef<MapMarker>(null);
  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng(coordinates)}
      anchor={CENTER_ANCHOR}
      zIndex={LAYERS.indexOf(layer)}
      tracksViewChanges={false}
      stopPropagation
      accessible={label !== undefined}
      accessibilityLabel={label}
      accessibilityRole={layer === 'point' ? 'button' : 'image'}
      onPress={onPress}
    >
      <View collapsable={false} onLayout={() => markerRef.current?.redraw()}>
        {children}
      </View>
    </Marker>
  );
}
