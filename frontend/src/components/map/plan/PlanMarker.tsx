import { memo, type ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { MapAnchor } from './MapAnchor';
import { PressableScale } from '../../common';
import type { Camera } from '../geometry/camera';
import type { PointCluster } from '../geometry/clusters';
import { formatClusterLabel, getClusterIcon, MARKER_SIZE, MarkerIcon } from '../MarkerIcon';

interface PlanMarkerProps {
  liveCamera: SharedValue<Camera>;
  cluster: PointCluster;
  onPress: (cluster: PointCluster) => void;
}

export const PlanMarker = memo(function PlanMarker({
  liveCamera,
  cluster,
  onPress,
}: PlanMarkerProps): ReactElement {
  return (
    <MapAnchor pressable liveCamera={liveCamera} position={cluster.position} width={MARKER_SIZE}>
      <PressableScale
        testID="map-marker"
        aria-label={formatClusterLabel(cluster)}
        accessibilityState={{ selected: cluster.isSelected }}
        onPress={() => onPress(cluster)}
      >
        <MarkerIcon {...getClusterIcon(cluster)} />
      </PressableScale>
    </MapAnchor>
  );
});
