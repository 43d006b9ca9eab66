import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PaneProps } from './paneProps';
import type { LocationAvailability } from '../../adapters/location';
import { NoticeBanner } from '../../components/common';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useDevicePermissions } from '../../hooks/useDevicePermissions';
import { useAppServices } from '../../hooks/useServices';
import { shadows } from '../../theme';
import { getPreciseFix } from '../../utils/mapPoints';

interface MapNoticeProps extends Omit<PaneProps, 'search'> {
  /** Whether the selected id, such as an alert's assembly point, matches no stored point. */
  isPointMissing: boolean;
}

const LOCATION_PROBLEMS: Partial<Record<LocationAvailability, { message: string; label: string }>> =
  {
    denied: { message: 'Allow location to see what’s nearest to you.', label: 'Allow' },
    servicesOff: { message: 'Switch on location to see what’s nearest to you.', label: 'Settings' },
    approximate: { message: 'Turn on precise location to see distances.', label: 'Settings' },
  };

/** Shows only the most important notice, so that a small phone keeps room for the map. */
export function MapNotice({ content, fix, isPointMissing }: MapNoticeProps): ReactElement | null {
  const { permissions } = useAppServices();
  const { locationAvailability } = useDevicePermissions();
  const isOnline = useIsOnline();

  function getNotice(): ComponentProps<typeof NoticeBanner> | null {
    const retryAction = {
      label: 'Try again',
      loading: content.isRefreshing,
      onPress: content.refreshContent,
    };
    if (isPointMissing)
      return { message: 'That place isn’t on this phone’s map.', action: retryAction };
    if (content.hasFailed && !content.sitePlan)
      return { message: 'Couldn’t load the buildings and roads.', action: retryAction };

    const problem = locationAvailability && LOCATION_PROBLEMS[locationAvailability];
    if (problem) {
      const action = { label: problem.label, onPress: () => permissions.enableLocation() };
      return { tone: 'primary', icon: 'location-off', message: problem.message, action };
    }
    if (!getPreciseFix(fix)) {
      const message = fix
        ? 'The location signal is too weak to show distances.'
        : 'Finding your position…';
      return { tone: 'primary', icon: 'location-searching', message };
    }
    if (content.hasWriteFailed) {
      const message = 'Couldn’t save the map for use offline. Free up some space on this phone.';
      return { icon: 'sd-card-alert', message };
    }
    if (isOnline && !content.hasFailed) return null;
    const title = isOnline ? 'Couldn’t update.' : 'Offline.';
    return { icon: 'cloud-off', title, message: 'Showing the saved map.' };
  }

  const notice = getNotice();
  return notice && <NoticeBanner {...notice} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { boxShadow: shadows.floating },
});
