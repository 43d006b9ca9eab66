import type { ReactElement } from 'react';

import { StateMessage } from '../../components/common';
import { useIsOnline } from '../../hooks/useConnectivity';
import type { TipRefresh } from '../../hooks/useTips';

/** Fills a screen whose tips are not on the phone and could not be fetched. */
export function TipLoadFailure({ refresh }: { refresh: TipRefresh }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <StateMessage
      kind={isOnline ? 'error' : 'offline'}
      title={isOnline ? 'Couldn’t load your tips' : 'No connection'}
      message="Tips you’ve sent with your name will show here once the app can connect."
      action={{ label: 'Try again', onPress: refresh.startRefresh, loading: refresh.isRefreshing }}
    />
  );
}
