import type { ReactElement } from 'react';

import { ActivityCard } from '../../components/home/ActivityCard';
import { WALK_OUTCOMES } from '../../components/walk/walkOutcomes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWalkStage } from '../../hooks/useWalk';
import { formatFriendName, formatRecipient } from '../../utils/recipients';
import { TrackingActivityCard } from '../shared/TrackingActivityCard';

/** The walk's card on Home. */
export function OpenWalkCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const stage = useWalkStage();
  const card = {
    icon: 'directions-walk',
    title: 'Friend Walk',
    onPress: () => navigation.navigate('FriendWalk'),
  } as const;

  switch (stage.name) {
    case 'idle':
      return null;
    case 'waiting':
      return (
        <ActivityCard
          {...card}
          tone="primary"
          detail={`Waiting for ${formatRecipient(stage.friend)}`}
        />
      );
    case 'destination':
      return <ActivityCard {...card} tone="success" detail="Accepted. Choose your destination." />;
    case 'active':
      return (
        <TrackingActivityCard
          {...card}
          parentId={stage.walk.id}
          title={`Walking to ${stage.walk.destLabel}`}
          liveDetail={`${formatFriendName(stage.friend)} can see your walk`}
        />
      );
    case 'finishing':
      return (
        <ActivityCard
          {...card}
          tone="warning"
          title="Your walk is over"
          detail={`${formatFriendName(stage.friend)} hasn’t been told yet`}
        />
      );
    case 'closed': {
      const { tone, title } = WALK_OUTCOMES[stage.outcome];
      return <ActivityCard {...card} tone={tone} detail={title} />;
    }
  }
}
