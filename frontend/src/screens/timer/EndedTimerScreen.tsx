import type { ReactElement } from 'react';

import { ActionButton, InfoRow, OutcomeLayout } from '../../components/common';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsPanicActive, usePanicPress } from '../../hooks/usePanic';
import type { TimerStageProps } from '../../hooks/useSafetyTimer';
import { useUserServices } from '../../hooks/useServices';
import { formatClockTime } from '../../utils/time';
import { AppHeader } from '../shared/AppHeader';

export function EndedTimerScreen({
  stage: { timer, endsAt },
}: TimerStageProps<'ended'>): ReactElement {
  const navigation = useAppNavigation();
  const timerService = useUserServices().timer;
  const isPanicActive = useIsPanicActive();
  const openPanic = usePanicPress();
  const header = <AppHeader title="Safety Timer" />;
  const exitButtons = (
    <>
      <ActionButton label="Done" onPress={navigation.goBack} />
      <ActionButton
        variant="text"
        label="New timer"
        onPress={() => timerService.dismissOutcome()}
      />
    </>
  );

  if (timer.state === 'cancelled') {
    return (
      <OutcomeLayout
        title="Timer stopped"
        message="It won’t alert security."
        header={header}
        footer={exitButtons}
      />
    );
  }
  const alertStatus = timer.panicId === null ? 'is being alerted' : 'was sent a panic alert';
  return (
    <OutcomeLayout
      icon="timer-off"
      tone="danger"
      title="Your timer ran out"
      message={`It ended at ${formatClockTime(endsAt)}, so security ${alertStatus}.`}
      header={header}
      summary={timer.note !== '' && <InfoRow icon="notes" title="Your note" detail={timer.note} />}
      footer={
        isPanicActive ? (
          <ActionButton tone="danger" label="Open panic alert" onPress={openPanic} />
        ) : (
          exitButtons
        )
      }
    />
  );
}
