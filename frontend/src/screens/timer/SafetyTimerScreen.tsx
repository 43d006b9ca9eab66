export function SafetyTimerScreen(): null {
  return null;
}
