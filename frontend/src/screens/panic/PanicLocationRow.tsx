import type { ReactElement } from 'react';

import { canMeasurePosition } from '../../adapters/location';
import { InfoRow } from '../../components/common';
import { useContent } from '../../hooks/useContent';
import { useDevicePermissions } from '../../hooks/useDevicePermissions';
import { useNow } from '../../hooks/useNow';
import { usePingReceipt, useTrackedFix } from '../../hooks/useTracking';
import { findNearestPoint, formatDistance } from '../../utils/geo';
import { formatAge } from '../../utils/time';

const MAX_LANDMARK_DISTANCE_M = 150;

/** The position that security has, or else the one that the phone has measured but not sent. */
export function PanicLocationRow({ panicId }: { panicId: string }): ReactElement {
  const deliveredFix = usePingReceipt(panicId)?.fix;
  const measuredFix = useTrackedFix();
  const points = useContent('/map-points').body?.items ?? [];
  const isAvailable = canMeasurePosition(useDevicePermissions().locationAvailability);
  const now = useNow(1000);
  const fix = deliveredFix ?? measuredFix;

  if (!isAvailable)
    return (
      <InfoRow
        icon="location-off"
        tone="danger"
        title="Location is off"
        detail="This phone can’t send where you are"
      />
    );
  if (!fix)
    return (
      <InfoRow
        icon="location-searching"
        tone="warning"
        title="Finding your location"
        detail="It follows as soon as we have it"
      />
    );

  const landmark = findNearestPoint(points, fix);
  const isNearLandmark = landmark && landmark.distanceM + fix.accuracyM <= MAX_LANDMARK_DISTANCE_M;
  const delivery = deliveredFix ? `updated ${formatAge(fix.at, now)}` : 'waiting to send';
  return (
    <InfoRow
      icon="my-location"
      title={isNearLandmark ? `Near ${landmark.point.name}` : 'Your location'}
      detail={`Within ${formatDistance(fix.accuracyM)} · ${delivery}`}
    />
  );
}
