import type { ReactElement } from 'react';

import { ActionButton, InfoRow, OutcomeLayout } from '../../components/common';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useHasFinishFailed } from '../../hooks/useWalk';
import type { WalkDetails, WalkFinish } from '../../types/walk';
import { formatFriendName } from '../../utils/recipients';
import { AppHeader } from '../shared/AppHeader';

interface WalkFinishingScreenProps extends WalkDetails {
  finish: WalkFinish;
}

/** Shown from Arrived, End walk or Cancel walk until the server confirms it. */
export function WalkFinishingScreen({
  walk,
  friend,
  finish,
}: WalkFinishingScreenProps): ReactElement {
  const navigation = useAppNavigation();
  const hasFailed = useHasFinishFailed(walk.id);
  const news = finish === 'arrive' ? 'that you’ve arrived' : 'that the walk is over';
  return (
    <OutcomeLayout
      header={<AppHeader title="Friend Walk" />}
      icon={hasFailed ? 'cloud-off' : 'sync'}
      tone={hasFailed ? 'warning' : 'primary'}
      title={hasFailed ? `${formatFriendName(friend)} hasn’t been told yet` : 'Telling your friend'}
      message={
        hasFailed ? `If you can, let them know ${news}.` : `Their page doesn’t say ${news} yet.`
      }
      summary={
        <>
          <InfoRow
            icon="location-off"
            tone="success"
            title="Tracking is off"
            detail="This walk no longer sends your location"
          />
          <InfoRow
            icon="sync"
            title="We’ll keep trying"
            detail="It’s sent once there’s a connection"
          />
        </>
      }
      footer={<ActionButton label="Done" onPress={navigation.goBack} />}
    />
  );
}
