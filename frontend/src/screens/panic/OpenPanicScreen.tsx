import type { ReactElement } from 'react';

import { AcknowledgementRow } from './AcknowledgementRow';
import { ActivePanicLayout } from './ActivePanicLayout';
import { PanicDetailsRow } from './PanicDetailsRow';
import { PanicLocationRow } from './PanicLocationRow';
import { EmergencyHead, InfoRow, NoticeBanner, SurfaceCard } from '../../components/common';
import { type CallReason, useCallPrompt } from '../../hooks/useCallPrompt';
import {
  useElapsedSeconds,
  useHasDeliveredPosition,
  usePanicOperations,
} from '../../hooks/usePanic';
import { useIsTracking } from '../../hooks/useTracking';
import type { PanicEvent, TriggerSource } from '../../types/generated';
import { getLatestTrigger } from '../../utils/panicEvents';
import { formatClockTime, formatStopwatch } from '../../utils/time';

const CALL_PROMPTS: Record<CallReason, { title: string; message: string }> = {
  offline: {
    title: 'Connection lost.',
    message: 'Security has your alert but no updates. Call them if you can.',
  },
  noLocation: {
    title: 'Security can’t see where you are.',
    message: 'Call them, or add your building and room below.',
  },
  unanswered: { title: 'No one has answered yet.', message: 'Call security now if you can.' },
  noDispatcher: { title: 'No dispatcher is online.', message: 'Call security now if you can.' },
};

const SENDERS: Record<TriggerSource, string> = {
  press: 'Sent',
  friend: 'Sent by your friend',
  timer: 'Sent by your safety timer',
};

export function OpenPanicScreen({ event }: { event: PanicEvent }): ReactElement {
  const callReason = useCallPrompt(event);
  const isOffline = callReason === 'offline';
  const hasPosition = useHasDeliveredPosition(event);
  const isSharingLocation = useIsTracking() && hasPosition && !isOffline;
  const elapsedSeconds = useElapsedSeconds(event.startedAt);
  const refusal = usePanicOperations().find((entry) => entry.refusal)?.refusal;
  const isAcknowledged = event.state === 'acknowledged';
  const sentLine = `${SENDERS[getLatestTrigger(event)?.source ?? 'press']} at ${formatClockTime(event.lastTriggeredAt)}.`;

  const head = (
    <EmergencyHead
      icon={isAcknowledged ? 'support-agent' : 'verified-user'}
      title={isAcknowledged ? 'Security has answered' : 'Security notified'}
      message={
        isSharingLocation
          ? `${sentLine} Your location is shared until you say you’re safe.`
          : sentLine
      }
    />
  );

  return (
    <ActivePanicLayout
      stage="live"
      status={`${isOffline ? 'OFFLINE' : 'LIVE'} · ${formatStopwatch(elapsedSeconds)}`}
      head={head}
      isCallUrgent={callReason !== null}
    >
      {callReason && <NoticeBanner tone="warning" icon="call" {...CALL_PROMPTS[callReason]} />}
      {refusal && (
        <NoticeBanner
          tone="danger"
          title="Your last update wasn’t accepted."
          message={refusal.message}
        />
      )}
      <SurfaceCard>
        <InfoRow
          icon="check"
          tone="success"
          title="Delivered"
          detail="The site’s security system has your alert"
          trailing={formatClockTime(event.lastTriggeredAt)}
        />
        <AcknowledgementRow event={event} />
        <PanicLocationRow panicId={event.id} />
        <PanicDetailsRow event={event} />
      </SurfaceCard>
    </ActivePanicLayout>
  );
}
