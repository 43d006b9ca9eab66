import type { LocationFix } from '../../types/geo';

const PING_INTERVAL_MS = 5000;
const LOW_BATTERY_PING_INTERVAL_MS = 15_000;
const LOW_BATTERY_LEVEL = 0.15;
/** Without it, a fix that is 1 ms early would wait for the next one. */
const INTERVAL_TOLERANCE_MS = 500;

export function getMinPingGapMs(batteryLevel: number | null): number {
  const isBatteryLow = batteryLevel !== null && batteryLevel < LOW_BATTERY_LEVEL;
  return (isBatteryLow ? LOW_BATTERY_PING_INTERVAL_MS : PING_INTERVAL_MS) - INTERVAL_TOLERANCE_MS;
}

/** Returns the newest of `fixes` and earlier ones at least `minGapMs` apart, oldest first. */
export function sampleFixes(fixes: LocationFix[], minGapMs: number): LocationFix[] {
  const samples: LocationFix[] = [];
  let laterTime = Infinity;
  for (const fix of [...fixes].sort(
    (first, second) => Date.parse(second.at) - Date.parse(first.at),
  )) {
    if (laterTime - Date.parse(fix.at) < minGapMs) continue;
    samples.unshift(fix);
    laterTime = Date.parse(fix.at);
  }
  return samples;
}

export function selectNewerFix(
  current: LocationFix | null | undefined,
  candidate: LocationFix,
): LocationFix {
  return current && Date.parse(current.at) > Date.parse(candidate.at) ? current : candidate;
}
