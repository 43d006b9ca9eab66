import type { ReactElement } from 'react';

import { CountdownCard } from './CountdownCard';
import { ActivityCard } from '../../components/home/ActivityCard';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsPanicActive } from '../../hooks/usePanic';
import { useTimerStage, useTimerState } from '../../hooks/useSafetyTimer';

/** The timer on Home: its countdown, or a problem that the user has not seen yet. */
export function RunningTimerCard(): ReactElement | null {
  const { navigate } = useAppNavigation();
  const stage = useTimerStage();
  const { failure } = useTimerState();
  const isPanicActive = useIsPanicActive();
  const openTimer = (): void => navigate('SafetyTimer');

  function renderWarning(title: string, detail: string): ReactElement {
    return (
      <ActivityCard
        icon="timer-off"
        tone="warning"
        title={title}
        detail={detail}
        onPress={openTimer}
      />
    );
  }

  switch (stage.name) {
    case 'idle':
      return (
        failure && renderWarning('Safety timer isn’t running', 'Start it again if you need it')
      );
    case 'unconfirmed':
      return renderWarning(
        'Safety timer not confirmed',
        stage.operation.kind === 'start' ? 'You aren’t protected yet' : 'Still trying to cancel it',
      );
    case 'running':
      return <CountdownCard stage={stage} onPress={openTimer} />;
    case 'ended':
      // An active panic has its own card.
      if (stage.timer.state === 'cancelled' || isPanicActive) return null;
      return renderWarning('Your safety timer ran out', 'See what happened');
  }
}
