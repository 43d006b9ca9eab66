import { fetchIfChanged, type TaggedBody } from './conditionalFetch';
import type { HttpClient } from './httpClient';
import type { CheckIn, CheckInList, CheckInRequest, NotificationList } from '../../types/generated';

/** Resolves to null when the feed still has `etag`. */
export function fetchNotifications(
  httpClient: HttpClient,
  etag: string | null,
): Promise<TaggedBody<NotificationList> | null> {
  return fetchIfChanged(httpClient, '/notifications', etag);
}

export async function recordCheckIn(
  httpClient: HttpClient,
  notificationId: string,
  data: CheckInRequest,
): Promise<CheckIn> {
  const url = `/notifications/${notificationId}/check-in`;
  return (await httpClient<CheckIn>({ method: 'PUT', url, data })).data;
}

export async function fetchCheckIns(httpClient: HttpClient): Promise<CheckIn[]> {
  return (await httpClient<CheckInList>({ url: '/me/check-ins' })).data.items;
}
