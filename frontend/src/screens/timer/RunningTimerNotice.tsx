import type { ReactElement } from 'react';

import { FAILURE_TEXTS } from './failureTexts';
import { NoticeBanner } from '../../components/common';
import { useSecurityCall } from '../../hooks/useDialer';
import { type TimerStageProps, useTimerDelivery, useTimerState } from '../../hooks/useSafetyTimer';
import { formatClockTime } from '../../utils/time';

interface RunningTimerNoticeProps extends TimerStageProps<'running'> {
  isOverdue: boolean;
}

/** Says what the server has not confirmed, and what that means for the user. */
export function RunningTimerNotice({
  stage: { operation, endsAt },
  isOverdue,
}: RunningTimerNoticeProps): ReactElement | null {
  const { failure } = useTimerState();
  const { hasFailed } = useTimerDelivery();
  const callSecurity = useSecurityCall();
  const callAction = callSecurity && {
    label: 'Call',
    icon: 'call' as const,
    onPress: callSecurity,
  };

  if (isOverdue) {
    return (
      <NoticeBanner
        tone="danger"
        title="Security should now be alerted."
        message="The app can’t confirm it yet. Call them, whether you’re safe or need help."
        action={callAction}
      />
    );
  }
  if (operation && operation.kind !== 'start' && hasFailed) {
    return (
      <NoticeBanner
        icon="cloud-off"
        title={operation.kind === 'extend' ? 'Not extended yet.' : 'Not stopped yet.'}
        message={`Security will still be alerted at ${formatClockTime(endsAt)} unless this gets through. The app keeps trying while it’s open.`}
        action={callAction}
      />
    );
  }
  return failure && <NoticeBanner tone="danger" {...FAILURE_TEXTS[failure]} />;
}
