import type { TimerFailure } from '../../hooks/useSafetyTimer';

export const FAILURE_TEXTS: Record<TimerFailure, { title: string; message: string }> = {
  notStarted: {
    title: 'Your timer didn’t start.',
    message: 'Start it again if you still need it.',
  },
  alreadyRunning: {
    title: 'You already had a timer running.',
    message: 'The new one wasn’t started.',
  },
  notExtended: {
    title: 'No time was added.',
    message: 'The security system refused the extension.',
  },
  notCancelled: { title: 'Your timer wasn’t stopped.', message: 'Try again, or call security.' },
  lost: {
    title: 'Your timer is no longer running.',
    message: 'The security system has no record of it. Start a new one.',
  },
};
