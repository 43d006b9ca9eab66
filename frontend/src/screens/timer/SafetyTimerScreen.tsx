import { type ReactElement, useEffect } from 'react';

import { EndedTimerScreen } from './EndedTimerScreen';
import { RunningTimerScreen } from './RunningTimerScreen';
import { TimerFormScreen } from './TimerFormScreen';
import { UnconfirmedTimerScreen } from './UnconfirmedTimerScreen';
import { useTimerStage } from '../../hooks/useSafetyTimer';
import { useUserServices } from '../../hooks/useServices';

export function SafetyTimerScreen(): ReactElement {
  const { timer } = useUserServices();
  const stage = useTimerStage();
  // On unmount, so that the summary stays in place during the closing transition.
  useEffect(() => () => timer.dismissOutcome(), [timer]);

  switch (stage.name) {
    case 'idle':
      return <TimerFormScreen />;
    case 'unconfirmed':
      return <UnconfirmedTimerScreen stage={stage} />;
    case 'running':
      return <RunningTimerScreen stage={stage} />;
    case 'ended':
      return <EndedTimerScreen stage={stage} />;
  }
}
