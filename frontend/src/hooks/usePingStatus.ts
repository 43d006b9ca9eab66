import { useState } from 'react';

import { useIsOnline } from './useConnectivity';
import { useDevicePermissions } from './useDevicePermissions';
import { useNow } from './useNow';
import { usePingReceipt } from './useTracking';
import { canMeasurePosition } from '../adapters/location';
import { formatAge } from '../utils/time';

/** Two ping intervals at low battery. */
const STALE_AFTER_MS = 30_000;

export interface PingStatus {
  kind: 'locationOff' | 'undelivered' | 'starting' | 'staleFix' | 'live';
  /** One line for the user. It contains a ticking age. */
  detail: string;
}

/** Tells whether the server has the current position for a walk or share. Re-renders each second. */
export function usePingStatus(parentId: string): PingStatus {
  const receipt = usePingReceipt(parentId);
  const { locationAvailability } = useDevicePermissions();
  const isOnline = useIsOnline();
  const now = useNow(1000);
  const [mountedAt] = useState(now);

  const lastDelivery = receipt
    ? `Last sent ${formatAge(receipt.deliveredAt, now)}`
    : 'Not sending at the moment';
  if (!canMeasurePosition(locationAvailability))
    return { kind: 'locationOff', detail: lastDelivery };
  if (!isOnline || now - (receipt?.deliveredAt ?? mountedAt) > STALE_AFTER_MS)
    return { kind: 'undelivered', detail: lastDelivery };
  if (!receipt) return { kind: 'starting', detail: 'Location not sent yet' };
  if (now - Date.parse(receipt.fix.at) > STALE_AFTER_MS)
    return { kind: 'staleFix', detail: `Last position found ${formatAge(receipt.fix.at, now)}` };
  return { kind: 'live', detail: `Location sent ${formatAge(receipt.deliveredAt, now)}` };
}
