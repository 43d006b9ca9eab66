import type { ReactElement } from 'react';

import { NoticeBanner } from '../../components/common';
import { useIsOnline } from '../../hooks/useConnectivity';
import type { TipRefresh } from '../../hooks/useTips';

/** Says when the tips on screen may be out of date. */
export function StaleTipsNotice({ refresh }: { refresh: TipRefresh }): ReactElement | null {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <NoticeBanner
        icon="cloud-off"
        title="No connection."
        message="Tips are sent and updated when you’re back online."
      />
    );
  }
  if (!refresh.hasFailed) return null;
  return (
    <NoticeBanner
      tone="neutral"
      icon="cloud-off"
      message="Couldn’t check for updates."
      action={{ label: 'Try again', onPress: refresh.startRefresh, loading: refresh.isRefreshing }}
    />
  );
}
