export function RunningTimerCard(): null {
  return null;
}
