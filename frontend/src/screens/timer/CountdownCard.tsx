import type { ReactElement } from 'react';

import { ActivityCard } from '../../components/home/ActivityCard';
import { getTimerTone } from '../../components/timer/timerTone';
import { type TimerStageProps, useRemainingSeconds } from '../../hooks/useSafetyTimer';
import { formatClockTime, formatStopwatch } from '../../utils/time';

interface CountdownCardProps extends TimerStageProps<'running'> {
  onPress: () => void;
}

export function CountdownCard({
  stage: { timer, endsAt, operation },
  onPress,
}: CountdownCardProps): ReactElement {
  const remainingSeconds = useRemainingSeconds(endsAt);

  function formatDetail(): string {
    if (remainingSeconds === 0) return 'Security should now be alerted';
    const deadlineText = `Alerts security at ${formatClockTime(endsAt)}`;
    if (operation?.kind === 'extend') return `Not extended yet. ${deadlineText}`;
    return operation?.kind === 'cancel' ? `Not stopped yet. ${deadlineText}` : deadlineText;
  }

  return (
    <ActivityCard
      icon="timer"
      tone={operation ? 'warning' : getTimerTone(timer, remainingSeconds)}
      title={`Safety timer · ${formatStopwatch(remainingSeconds)}`}
      detail={formatDetail()}
      onPress={onPress}
    />
  );
}
