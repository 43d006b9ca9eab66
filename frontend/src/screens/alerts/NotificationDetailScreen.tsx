export function NotificationDetailScreen(): null {
  return null;
}
