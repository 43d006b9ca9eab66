import type { ReactElement } from 'react';

import { NoticeBanner } from '../../components/common';
import { useSite } from '../../hooks/useContent';
import { useAppServices } from '../../hooks/useServices';
import { useTrackedFix } from '../../hooks/useTracking';
import { computeDistanceM } from '../../utils/geo';

/** Offers the public emergency number to a user whom site security may not reach. */
export function OffSiteNotice(): ReactElement | null {
  const { dialer } = useAppServices();
  const site = useSite();
  const fix = useTrackedFix();
  if (!fix || !site) return null;
  const { lat, lng, radiusM, emergencyPhone } = site;
  if (lat === null || lng === null || emergencyPhone === null) return null;
  if (computeDistanceM(fix, { lat, lng }) <= radiusM + fix.accuracyM) return null;
  return (
    <NoticeBanner
      tone="danger"
      icon="wrong-location"
      title="You’re away from the site."
      message="Security may not be able to reach you."
      action={{ label: `Call ${emergencyPhone}`, onPress: () => dialer.dialNumber(emergencyPhone) }}
    />
  );
}
