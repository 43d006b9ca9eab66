import { randomUUID } from 'node:crypto';

import type { ApiClient } from './ApiClient';
import type {
  MapPointList,
  Notification,
  NotificationRequest,
  PlanDocument,
} from '../../frontend/src/types/generated';

export const FIRE_ALERT = {
  title: 'Fire in the Warehouse',
  body: 'Smoke has been seen in loading bay 2.',
  severity: 'emergency',
  instructions: 'Leave by the nearest exit. Don’t use the lifts. Wait at Assembly Point B.',
} as const;

/** Publishes `FIRE_ALERT`, overridden by `fields`. */
export function publishAlert(
  dispatch: ApiClient,
  fields: Partial<NotificationRequest> = {},
): Promise<Notification> {
  return dispatch.post('/console/notifications', { id: randomUUID(), ...FIRE_ALERT, ...fields });
}

export function updateAlert(dispatch: ApiClient, id: string, body: string): Promise<Notification> {
  return dispatch.post(`/console/notifications/${id}/updates`, { id: randomUUID(), body });
}

export function endAlert(
  dispatch: ApiClient,
  id: string,
  allClearMessage: string,
): Promise<Notification> {
  return dispatch.post(`/console/notifications/${id}/end`, { allClearMessage });
}

/** Returns the ids of the sample site's fire plan and Assembly Point B. */
export async function fetchFireContentIds(
  employee: ApiClient,
): Promise<Pick<NotificationRequest, 'planId' | 'assemblyPointId'>> {
  const plans = await employee.get<{ items: PlanDocument[] }>('/plans');
  const points = await employee.get<MapPointList>('/map-points');
  return {
    planId: plans.items.find(({ title }) => title === 'Fire evacuation plan')?.id,
    assemblyPointId: points.items.find(({ name }) => name === 'Assembly Point B')?.id,
  };
}
