import { memo, type ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { MapAnchor } from './MapAnchor';
import { FeatureLabelText } from '../FeatureLabelText';
import type { Camera } from '../geometry/camera';
import type { FeatureLabel } from '../geometry/labels';

interface PlanLabelProps extends FeatureLabel {
  liveCamera: SharedValue<Camera>;
}

export const PlanLabel = memo(function PlanLabel({
  liveCamera,
  ...label
}: PlanLabelProps): ReactElement {
  const { position, width, height, offsetY } = label;
  return (
    <MapAnchor
      liveCamera={liveCamera}
      position={position}
      width={width}
      height={height}
      offsetY={offsetY}
    >
      <FeatureLabelText label={label} />
    </MapAnchor>
  );
});
