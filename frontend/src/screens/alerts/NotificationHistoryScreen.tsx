export function NotificationHistoryScreen(): null {
  return null;
}
