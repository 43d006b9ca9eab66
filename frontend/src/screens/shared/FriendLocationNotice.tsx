import type { ReactElement } from 'react';

import type { LocationAvailability } from '../../adapters/location';
import { NoticeBanner } from '../../components/common';
import { useDevicePermissions } from '../../hooks/useDevicePermissions';
import { useAppServices } from '../../hooks/useServices';

const NOTICES: Record<
  Exclude<LocationAvailability, 'precise'>,
  { title: string; message: string }
> = {
  denied: { title: 'Location isn’t allowed.', message: 'Your friend can’t see you without it.' },
  servicesOff: {
    title: 'Location is switched off.',
    message: 'Your friend can’t see you without it.',
  },
  approximate: {
    title: 'Precise location is off.',
    message: 'Your friend sees only a rough area.',
  },
};

/** Says why a friend cannot see the exact position, and offers the remedy. */
export function FriendLocationNotice(): ReactElement | null {
  const { permissions } = useAppServices();
  const { location, locationAvailability } = useDevicePermissions();
  if (!locationAvailability || locationAvailability === 'precise') return null;
  return (
    <NoticeBanner
      {...NOTICES[locationAvailability]}
      tone="warning"
      icon="location-off"
      action={{
        label: location === 'requestable' ? 'Allow location' : 'Open settings',
        onPress: () => permissions.enableLocation(),
      }}
    />
  );
}
