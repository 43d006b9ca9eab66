import type { IconName } from '../../components/common';
import type { PingStatus } from '../../hooks/usePingStatus';
import type { Tone } from '../../theme';

interface PingStatusAppearance {
  icon: IconName;
  tone: Tone;
  label: string;
}

export const PING_STATUS_APPEARANCES: Record<PingStatus['kind'], PingStatusAppearance> = {
  live: { icon: 'visibility', tone: 'success', label: 'Live' },
  starting: { icon: 'location-searching', tone: 'primary', label: 'Finding your location' },
  staleFix: { icon: 'gps-not-fixed', tone: 'warning', label: 'Waiting for a new position' },
  undelivered: { icon: 'cloud-off', tone: 'warning', label: 'Location isn’t getting through' },
  locationOff: { icon: 'visibility-off', tone: 'danger', label: 'Not sending your location' },
};
