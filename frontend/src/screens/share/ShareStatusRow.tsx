import type { ReactElement, ReactNode } from 'react';

import { InfoRow, NoticeBanner } from '../../components/common';
import { useNow } from '../../hooks/useNow';
import { usePingStatus } from '../../hooks/usePingStatus';
import type { ListedShare } from '../../types/share';
import { formatRecipient } from '../../utils/recipients';
import { formatDuration } from '../../utils/time';
import { PING_STATUS_APPEARANCES } from '../shared/pingStatusAppearances';

interface ShareStatusRowProps {
  share: ListedShare;
  trailing: ReactNode;
}

/** The recipient, the time left, and whether the link shows the current position. */
export function ShareStatusRow({ share, trailing }: ShareStatusRowProps): ReactElement {
  const { kind, detail } = usePingStatus(share.id);
  const { icon, tone, label } = PING_STATUS_APPEARANCES[kind];
  const timeLeft = `${formatDuration((share.deadline - useNow(1000)) / 1000)} left`;
  const hasWarning = tone === 'warning';
  return (
    <>
      <InfoRow
        icon={icon}
        tone={tone}
        title={formatRecipient(share.recipient)}
        detail={hasWarning ? timeLeft : `${label} · ${timeLeft}`}
        trailing={trailing}
      />
      {hasWarning && (
        <NoticeBanner
          tone="warning"
          title={`${label}.`}
          message={`${detail}.`}
          announcement={label}
        />
      )}
    </>
  );
}
