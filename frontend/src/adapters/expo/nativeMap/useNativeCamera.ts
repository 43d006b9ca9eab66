import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { default as MapView, MapViewProps } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { toCamera, toRegion } from './regions';
import type { Camera, Viewport } from '../../../components/map/geometry/camera';
import { CAMERA_ANIMATION_MS } from '../../../components/map/mapStyles';
import type { MapCamera } from '../../../components/map/useMapCamera';

interface NativeCameraProps extends MapViewProps {
  ref: RefObject<MapView | null>;
}

/** Returns the `MapView` props that keep its region and the shared camera in step. */
export function useNativeCamera(
  { camera, source, reportGesture }: MapCamera,
  viewport: Viewport,
): NativeCameraProps {
  const mapRef = useRef<MapView>(null);
  // Apple Maps does not report `isGesture`, so a touch since the last animation stands for it.
  const wasTouchedRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() => toRegion(camera, viewport));
  const durationMs = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;

  const animateCamera = useEffectEvent((nextCamera: Camera) => {
    wasTouchedRef.current = false;
    mapRef.current?.animateToRegion(toRegion(nextCamera, viewport), durationMs);
  });
  useEffect(() => {
    if (isReady && source !== 'gesture') animateCamera(camera);
  }, [isReady, camera, source]);

  return {
    ref: mapRef,
    initialRegion,
    // The padding keeps the provider's logo visible. Google Maps accepts it only once ready.
    mapPadding: isReady ? { ...viewport.padding, left: 0, right: 0 } : undefined,
    onMapReady: () => setIsReady(true),
    onTouchStart: () => {
      wasTouchedRef.current = true;
    },
    onRegionChangeComplete: (region, { isGesture }) => {
      if (isGesture || wasTouchedRef.current) reportGesture(toCamera(region, viewport));
    },
  };
}
