import type { ReactElement } from 'react';

import { PING_STATUS_APPEARANCES } from './pingStatusAppearances';
import { ActivityCard, type ActivityCardProps } from '../../components/home/ActivityCard';
import { usePingStatus } from '../../hooks/usePingStatus';

interface TrackingActivityCardProps extends Omit<ActivityCardProps, 'tone' | 'detail'> {
  parentId: string;
  /** Shown only while the server has the current position. */
  liveDetail: string;
}

/** The Home card of a walk or share that sends pings. */
export function TrackingActivityCard({
  parentId,
  liveDetail,
  ...cardProps
}: TrackingActivityCardProps): ReactElement {
  const { kind } = usePingStatus(parentId);
  const { tone, label } = PING_STATUS_APPEARANCES[kind];
  return <ActivityCard {...cardProps} tone={tone} detail={kind === 'live' ? liveDetail : label} />;
}
