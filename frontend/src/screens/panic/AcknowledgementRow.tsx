import type { ReactElement } from 'react';

import { InfoRow } from '../../components/common';
import { useIsDispatchOnline } from '../../hooks/useConnectivity';
import type { PanicEvent } from '../../types/generated';
import { formatClockTime } from '../../utils/time';

export function AcknowledgementRow({ event }: { event: PanicEvent }): ReactElement {
  const isDispatchOnline = useIsDispatchOnline();
  if (event.state === 'acknowledged' && event.acknowledgedAt !== null) {
    return (
      <InfoRow
        icon="check"
        tone="success"
        title="Seen by a dispatcher"
        detail={
          event.details?.cannotTalk
            ? 'They may write in the chat'
            : 'They may call you or write in the chat'
        }
        trailing={formatClockTime(event.acknowledgedAt)}
      />
    );
  }
  return (
    <InfoRow
      icon="hourglass-top"
      tone="warning"
      title="Waiting for a dispatcher"
      detail={
        isDispatchOnline === false
          ? 'Nobody is online right now'
          : 'We’ll show you when someone answers'
      }
    />
  );
}
