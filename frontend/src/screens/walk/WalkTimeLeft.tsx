import type { ReactElement } from 'react';

import { StatusPill } from '../../components/common';
import { useNow } from '../../hooks/useNow';
import { useWalkDeadline } from '../../hooks/useWalk';
import type { FriendWalk } from '../../types/generated';
import { formatStopwatch } from '../../utils/time';

export function WalkTimeLeft({ walk }: { walk: FriendWalk }): ReactElement {
  const remainingSeconds = (useWalkDeadline(walk) - useNow(1000)) / 1000;
  return (
    <StatusPill
      tone="primary"
      icon="schedule"
      label={`${formatStopwatch(remainingSeconds)} left`}
    />
  );
}
