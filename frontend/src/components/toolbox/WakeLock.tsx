import { useKeepAwake } from 'expo-keep-awake';

/** Prevents auto-lock, which would turn off the light, while it is mounted. */
export function WakeLock(): null {
  // Releasing the lock rejects on Android when the activity no longer exists.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
