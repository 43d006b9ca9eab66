import type { ReactElement } from 'react';

import { SkeletonList, StateMessage } from '../../components/common';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useInboxSync } from '../../hooks/useNotifications';

/** The loading, offline, error or empty state of a history without entries. */
export function EmptyHistory(): ReactElement {
  const { hasSynced, hasFailed, isRefreshing, refreshInbox } = useInboxSync();
  const isOnline = useIsOnline();

  if (hasFailed || !isOnline) {
    return (
      <StateMessage
        kind={isOnline ? 'error' : 'offline'}
        title={isOnline ? 'Couldn’t load alerts' : 'No connection'}
        message="There may be alerts that haven’t reached this phone."
        action={{ label: 'Try again', onPress: refreshInbox, loading: isRefreshing }}
      />
    );
  }
  if (!hasSynced) return <SkeletonList label="Loading alerts" />;
  return (
    <StateMessage
      icon="notifications-none"
      title="No alerts yet"
      message="When site security sends an alert, you’ll find it here."
    />
  );
}
