import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useDevicePermissions } from './useDevicePermissions';
import { useAppServices } from './useServices';
import { canMeasurePosition } from '../adapters/location';
import type { LocationFix } from '../types/geo';

const MAX_CACHED_FIX_AGE_MS = 30_000;

/** Measures the position while the screen is focused. The fix is neither stored nor sent. */
export function useForegroundFix(isEnabled = true): LocationFix | null {
  const { location } = useAppServices().adapters;
  const isAvailable = canMeasurePosition(useDevicePermissions().locationAvailability);
  const isWatching = useIsFocused() && isEnabled && isAvailable;
  const [fix, setFix] = useState<LocationFix | null>(null);

  useEffect(() => {
    if (!isWatching) return;
    // Both calls reject if the permission was just revoked; the screen then has no position.
    const cachedFix = location.getCachedFix(MAX_CACHED_FIX_AGE_MS).catch(() => null);
    const subscription = location.watchFixes(setFix).catch(() => null);
    void cachedFix.then((initialFix) => setFix((currentFix) => currentFix ?? initialFix));
    return () => {
      setFix(null);
      void subscription.then((unsubscribe) => unsubscribe?.());
    };
  }, [isWatching, location]);

  return isWatching ? fix : null;
}
