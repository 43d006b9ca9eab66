import type { Tone } from '../../theme';
import type { WalkOutcome } from '../../types/walk';
import type { IconName } from '../common';

interface OutcomeAppearance {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export const WALK_OUTCOMES: Record<WalkOutcome, OutcomeAppearance> = {
  declined: {
    icon: 'person-off',
    tone: 'warning',
    title: 'Declined',
    message: 'Your friend can’t watch this time. Try again, or ask someone else.',
  },
  expired: {
    icon: 'timer-off',
    tone: 'warning',
    title: 'Expired',
    message: 'The walk didn’t start in time. Send a new invitation.',
  },
  cancelled: {
    icon: 'close',
    tone: 'neutral',
    title: 'Walk cancelled',
    message: 'This walk never shared your location.',
  },
  arrived: {
    icon: 'check',
    tone: 'success',
    title: 'You’ve arrived',
    message: 'Your friend’s page says so, and no longer shows where you are.',
  },
  ended: {
    icon: 'stop',
    tone: 'neutral',
    title: 'Walk ended',
    message: 'It ended without an arrival. Your friend can no longer see where you are.',
  },
  timedOut: {
    icon: 'timer-off',
    tone: 'warning',
    title: 'Walk timed out',
    message: 'A walk lasts 4 hours at most. Your friend can no longer see where you are.',
  },
};
