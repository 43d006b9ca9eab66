import type { AxiosRequestConfig } from 'axios';

import { fetchIfChanged, type TaggedBody } from './conditionalFetch';
import type { HttpClient } from './httpClient';
import type { CheckIn, CheckInList, CheckInRequest, NotificationList } from '../../types/generated';

interface FeedResponse {
  /** Null when the feed still has the requested `etag`. */
  feed: TaggedBody<NotificationList> | null;
  /** The time of the response's Date header minus the device's time. */
  clockOffsetMs: number;
}

export async function fetchNotifications(
  httpClient: HttpClient,
  etag: string | null,
): Promise<FeedResponse> {
  let clockOffsetMs = 0;
  const measuringClient: HttpClient = async <Body>(request: AxiosRequestConfig) => {
    const response = await httpClient<Body>(request);
    clockOffsetMs = Date.parse(response.headers.date) - Date.now() || 0;
    return response;
  };
  const feed = await fetchIfChanged<NotificationList>(measuringClient, '/notifications', etag);
  return { feed, clockOffsetMs };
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
