import { useIsDispatchOnline, useIsOnline } from './useConnectivity';
import { useSite } from './useContent';
import { useDevicePermissions } from './useDevicePermissions';
import { useElapsedSeconds, useHasDeliveredPosition } from './usePanic';
import type { PanicEvent } from '../types/generated';

const DEFAULT_ESCALATION_SECONDS = 30;
const FIRST_FIX_TIMEOUT_SECONDS = 15;

export type CallReason = 'offline' | 'noDispatcher' | 'unanswered' | 'noLocation';

/** Returns the most urgent reason for which the user of an open panic should also call. */
export function useCallPrompt(event: PanicEvent): CallReason | null {
  const isOnline = useIsOnline();
  const isDispatchOnline = useIsDispatchOnline();
  const { locationAvailability } = useDevicePermissions();
  const escalationSeconds = useSite()?.escalationSeconds ?? DEFAULT_ESCALATION_SECONDS;
  const waitingSeconds = useElapsedSeconds(event.lastTriggeredAt);
  const hasPosition = useHasDeliveredPosition(event);

  if (!isOnline) return 'offline';
  if (locationAvailability === 'denied' || locationAvailability === 'servicesOff')
    return 'noLocation';
  if (!hasPosition && waitingSeconds >= FIRST_FIX_TIMEOUT_SECONDS) return 'noLocation';
  if (event.state === 'acknowledged') return null;
  if (event.escalatedAt !== null || waitingSeconds >= escalationSeconds) return 'unanswered';
  return isDispatchOnline === false ? 'noDispatcher' : null;
}
