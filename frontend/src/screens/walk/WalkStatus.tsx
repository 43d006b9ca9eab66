import type { ReactElement, ReactNode } from 'react';

import { Announcement, IconCircle, InfoRow, NoticeBanner } from '../../components/common';
import { usePingStatus } from '../../hooks/usePingStatus';
import type { WalkDetails } from '../../types/walk';
import { formatFriendName } from '../../utils/recipients';
import { PING_STATUS_APPEARANCES } from '../shared/pingStatusAppearances';

interface WalkStatusProps extends WalkDetails {
  trailing: ReactNode;
}

/** Says whether the friend's page has the current position. */
export function WalkStatus({ walk, friend, trailing }: WalkStatusProps): ReactElement {
  const { kind, detail } = usePingStatus(walk.id);
  const { icon, tone, label } = PING_STATUS_APPEARANCES[kind];
  const title = kind === 'live' ? `${formatFriendName(friend)} can see your walk` : label;
  return (
    <>
      <Announcement message={title} />
      <InfoRow
        leading={<IconCircle icon={icon} tone={tone} size={44} />}
        title={title}
        detail={detail}
        trailing={trailing}
      />
      {kind === 'undelivered' && (
        <NoticeBanner
          tone="warning"
          message="Your friend can’t see where you are now. We’ll keep trying."
        />
      )}
    </>
  );
}
