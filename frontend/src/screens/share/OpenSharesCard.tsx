import type { ReactElement } from 'react';

import { ActivityCard } from '../../components/home/ActivityCard';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useShares } from '../../hooks/useShares';
import { formatRecipient } from '../../utils/recipients';
import { formatClockTime } from '../../utils/time';
import { TrackingActivityCard } from '../shared/TrackingActivityCard';

/** The card of every open share on Home. */
export function OpenSharesCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const shares = useShares();
  if (shares.length === 0) return null;

  const card = {
    icon: 'share-location',
    onPress: () => navigation.navigate('ShareLocation'),
  } as const;
  const liveShares = shares.filter(({ isStopping }) => !isStopping);
  const [newestShare] = liveShares;
  if (!newestShare)
    return (
      <ActivityCard
        {...card}
        tone="warning"
        title="Sharing stopped"
        detail="Your friend hasn’t been told yet"
      />
    );
  return (
    <TrackingActivityCard
      {...card}
      parentId={newestShare.id}
      title="Sharing your location"
      liveDetail={
        liveShares.length === 1
          ? `With ${formatRecipient(newestShare.recipient)} until ${formatClockTime(newestShare.deadline)}`
          : `${liveShares.length} links are open`
      }
    />
  );
}
