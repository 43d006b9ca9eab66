import type { FakeApiContext } from '../context';

export type NotificationControls = object;

export function mountNotificationRoutes(_context: FakeApiContext): NotificationControls {
  return {};
}
