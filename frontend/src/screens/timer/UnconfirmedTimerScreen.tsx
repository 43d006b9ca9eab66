import type { ReactElement } from 'react';

import { ActionButton, AppText, ButtonRow, OutcomeLayout } from '../../components/common';
import { useNow } from '../../hooks/useNow';
import { type TimerStageProps, useTimerDelivery } from '../../hooks/useSafetyTimer';
import { useUserServices } from '../../hooks/useServices';
import { formatClockTime } from '../../utils/time';
import { AppHeader } from '../shared/AppHeader';
import { CallSecurityButton } from '../shared/CallSecurityButton';

const STATUS_TEXTS = {
  starting: {
    title: 'Starting your timer…',
    message: 'You aren’t protected until the security system confirms it.',
  },
  retrying: {
    title: 'Not protected yet',
    message:
      'The security system hasn’t confirmed your timer. Keep the app open and find a signal.',
  },
  abandoned: {
    title: 'Not protected',
    message: 'The security system couldn’t be reached. Try again when you have a signal.',
  },
  cancelling: {
    title: 'Not cancelled yet',
    message: 'The app keeps trying while it’s open, to make sure no timer is left running.',
  },
};

/** A start that has no answer, or the cancellation of such a start. */
export function UnconfirmedTimerScreen({
  stage: { operation, endsAt },
}: TimerStageProps<'unconfirmed'>): ReactElement {
  const { timer } = useUserServices();
  const { isSending, hasFailed } = useTimerDelivery();
  const now = useNow(1000);

  function getStatus(): keyof typeof STATUS_TEXTS {
    if (operation.kind !== 'start') return 'cancelling';
    if (!hasFailed) return 'starting';
    return now < operation.retryUntil ? 'retrying' : 'abandoned';
  }

  return (
    <OutcomeLayout
      {...STATUS_TEXTS[getStatus()]}
      icon={hasFailed ? 'cloud-off' : 'timer'}
      tone={hasFailed ? 'warning' : 'primary'}
      header={<AppHeader title="Safety Timer" />}
      footer={
        <ButtonRow>
          {operation.kind === 'start' ? (
            <ActionButton
              variant="outline"
              tone="neutral"
              label="Cancel"
              onPress={() => timer.cancelTimer()}
            />
          ) : (
            <CallSecurityButton />
          )}
          <ActionButton
            label="Try again"
            loading={isSending}
            onPress={() => timer.retryOperation()}
          />
        </ButtonRow>
      }
    >
      {hasFailed && (
        <AppText variant="detail" tone="secondary" align="center">
          {`If it did start, it can alert security from ${formatClockTime(endsAt)}.`}
        </AppText>
      )}
    </OutcomeLayout>
  );
}
