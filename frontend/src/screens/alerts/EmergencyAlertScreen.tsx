export function EmergencyAlertScreen(): null {
  return null;
}
