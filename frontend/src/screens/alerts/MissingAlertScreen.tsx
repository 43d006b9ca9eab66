import type { ReactElement } from 'react';

import { ScreenLayout, StateMessage } from '../../components/common';
import { useInboxSync } from '../../hooks/useNotifications';
import { AppHeader } from '../shared/AppHeader';

/** Shown for a notification id that is not in the inbox. */
export function MissingAlertScreen(): ReactElement {
  const { hasFailed, isRefreshing, refreshInbox } = useInboxSync();
  return (
    <ScreenLayout header={<AppHeader title="Alert" />}>
      <StateMessage
        icon="search-off"
        title="Alert not found"
        message={
          hasFailed
            ? 'It isn’t saved on this phone. Check your connection and try again.'
            : 'It may be too old. This phone keeps the latest 500 alerts.'
        }
        action={{ label: 'Try again', onPress: refreshInbox, loading: isRefreshing }}
      />
    </ScreenLayout>
  );
}
