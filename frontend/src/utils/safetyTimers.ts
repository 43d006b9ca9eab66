import type { SafetyTimer } from '../types/generated';

const MAX_REMINDER_LEAD_MS = 300_000;

/** Includes every extension. */
export function getTimerDurationMs({ startedAt, expiresAt }: SafetyTimer): number {
  return Date.parse(expiresAt) - Date.parse(startedAt);
}

/** Returns how long before the end the user is reminded: 5 minutes, or half of a short timer. */
export function getReminderLeadMs(durationMs: number): number {
  return Math.min(MAX_REMINDER_LEAD_MS, durationMs / 2);
}
