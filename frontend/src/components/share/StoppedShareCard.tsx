import type { ReactElement } from 'react';

import type { Recipient } from '../../types/recipient';
import { formatFriendName, formatRecipient } from '../../utils/recipients';
import { InfoRow, NoticeBanner, SurfaceCard } from '../common';

/** A share that has stopped on the phone, and whose link the server has not revoked yet. */
export function StoppedShareCard({ recipient }: { recipient: Recipient }): ReactElement {
  return (
    <SurfaceCard>
      <InfoRow
        icon="sync"
        tone="warning"
        title={formatRecipient(recipient)}
        detail="Stopped on this phone"
      />
      <NoticeBanner
        tone="warning"
        title={`${formatFriendName(recipient)} hasn’t been told yet.`}
        message="The link shows your last position until this gets through."
      />
    </SurfaceCard>
  );
}
