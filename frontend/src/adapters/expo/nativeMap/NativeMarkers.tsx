import { memo, type ReactElement } from 'react';

import { NativeMarker } from './NativeMarker';
import { FeatureLabelText } from '../../../components/map/FeatureLabelText';
import type { PointCluster } from '../../../components/map/geometry/clusters';
import type { FeatureLabel } from '../../../components/map/geometry/labels';
import { unprojectPosition } from '../../../components/map/geometry/projection';
import { formatClusterLabel, getClusterIcon, MarkerIcon } from '../../../components/map/MarkerIcon';
import { useAppTheme } from '../../../theme';
import type { SiteMapProps } from '../../siteMap';

interface NativeMarkersProps extends Pick<SiteMapProps, 'onMapPress'> {
  labels: readonly FeatureLabel[];
  clusters: readonly PointCluster[];
  scale: number;
  onClusterPress: (cluster: PointCluster) => void;
}

/** The feature labels and point markers. Each key holds everything that affects the picture. */
export const NativeMarkers = memo(function NativeMarkers({
  labels,
  clusters,
  scale,
  onClusterPress,
  onMapPress,
}: NativeMarkersProps): ReactElement {
  const { isDark } = useAppTheme();
  return (
    <>
      {labels.map((label) => {
        const { x, y } = label.position;
        const coordinates = unprojectPosition({ x, y: y + label.offsetY / scale });
        return (
          <NativeMarker
            key={[label.featureIndex, label.text, isDark].join()}
            layer="label"
            coordinates={coordinates}
            onPress={() => onMapPress?.(coordinates)}
          >
            <FeatureLabelText label={label} />
          </NativeMarker>
        );
      })}
      {clusters.map((cluster) => {
        const icon = getClusterIcon(cluster);
        return (
          <NativeMarker
            key={[cluster.point.id, ...Object.values(icon), isDark].join()}
            layer="point"
            coordinates={cluster.point}
            label={formatClusterLabel(cluster)}
            onPress={() => onClusterPress(cluster)}
          >
            <MarkerIcon {...icon} />
          </NativeMarker>
        );
      })}
    </>
  );
});
