import type { ReactElement } from 'react';

import { ActivePanicLayout } from './ActivePanicLayout';
import { PanicLocationRow } from './PanicLocationRow';
import { RetryRow } from './RetryRow';
import { EmergencyHead, InfoRow, NoticeBanner, SurfaceCard } from '../../components/common';
import { usePanicAttempt, usePanicOperations } from '../../hooks/usePanic';
import { useUserServices } from '../../hooks/useServices';
import { formatClockTime } from '../../utils/time';

const CALL_MESSAGE = 'Security may not know yet. Call them now if you can.';

const HEADS = {
  sending: {
    status: 'SENDING',
    icon: 'sync',
    title: 'Sending your alert',
    message: 'We’ll show you as soon as security has it.',
  },
  unreachable: {
    status: 'NOT SENT YET',
    icon: 'cloud-off',
    title: 'No connection',
    message: CALL_MESSAGE,
  },
  refused: {
    status: 'NOT SENT',
    icon: 'error-outline',
    title: 'Alert not accepted',
    message: CALL_MESSAGE,
  },
} as const;

interface QueuedPanicScreenProps {
  entryId: string;
  startedAt: string;
}

export function QueuedPanicScreen({ entryId, startedAt }: QueuedPanicScreenProps): ReactElement {
  const { panic } = useUserServices();
  const refusal = usePanicOperations().find(({ id }) => id === entryId)?.refusal;
  const hasFailed = Boolean(usePanicAttempt(entryId)?.retryAt);
  const deliveryState = hasFailed ? 'unreachable' : 'sending';
  const { status, ...head } = HEADS[refusal ? 'refused' : deliveryState];
  return (
    <ActivePanicLayout
      stage="queued"
      status={status}
      head={<EmergencyHead {...head} />}
      isCallUrgent
    >
      {refusal && (
        <NoticeBanner
          tone="danger"
          title="The security system refused your alert."
          message={refusal.message}
          action={{ label: 'Try again', onPress: () => panic.retryOperations() }}
        />
      )}
      <SurfaceCard>
        <InfoRow
          icon="check"
          tone="success"
          title="Panic pressed"
          detail={refusal ? undefined : 'It sends as soon as there’s a connection'}
          trailing={formatClockTime(startedAt)}
        />
        {!refusal && <RetryRow entryId={entryId} />}
        <PanicLocationRow panicId={entryId} />
      </SurfaceCard>
    </ActivePanicLayout>
  );
}
