import { randomUUID } from 'node:crypto';

import type { PingControls } from './pings';
import type {
  PanicCreateRequest,
  PanicEvent,
  TriggerSource,
} from '../../../frontend/src/types/generated';
import { type FakeApiContext, sendRecord } from '../context';

export interface PanicControls {
  events: PanicEvent[];
  /** Stores an event that the app did not raise. Emits nothing. */
  addEvent(source: TriggerSource): PanicEvent;
  /** Changes the latest event and returns it. Emits nothing. */
  updateEvent(changes: Partial<PanicEvent>): PanicEvent;
}

export function mountPanicRoutes(
  { router, getUser }: FakeApiContext,
  pings: PingControls,
): PanicControls {
  const events: PanicEvent[] = [];
  const findEvent = (id: string): PanicEvent | undefined => events.find((event) => event.id === id);
  const findOpenEvent = (): PanicEvent | undefined =>
    events.find(({ resolvedAt }) => resolvedAt === null);

  function storeEvent(
    source: TriggerSource,
    { id, startedAt, location }: PanicCreateRequest,
  ): PanicEvent {
    const now = new Date().toISOString();
    const event: PanicEvent = {
      id,
      userId: getUser().id,
      state: 'sent',
      startedAt: startedAt ?? now,
      receivedAt: now,
      lastTriggeredAt: now,
      acknowledgedAt: null,
      escalatedAt: null,
      resolvedAt: null,
      resolvedBy: null,
      lastLat: location?.lat ?? null,
      lastLng: location?.lng ?? null,
      accuracyM: location?.accuracyM ?? null,
      locatedAt: location?.at ?? null,
      lastPingReceivedAt: null,
      batteryLevel: null,
      triggers: [{ id, source, at: now, note: null }],
      details: { building: null, floor: null, room: null, cannotTalk: false },
    };
    events.push(event);
    return event;
  }

  function changeEvent(
    event: PanicEvent | undefined,
    changes: Partial<PanicEvent>,
  ): PanicEvent | undefined {
    return event && Object.assign(event, changes);
  }

  router.post('/panics', ({ body }, response) => {
    const event = findEvent(body.id) ?? findOpenEvent() ?? storeEvent('press', body);
    if (body.endedAt)
      changeEvent(event, { state: 'cancelled', resolvedAt: body.endedAt, resolvedBy: 'user' });
    response.status(201).json(event);
  });
  router.get('/panics/current', (_request, response) => response.json(findOpenEvent() ?? null));
  router.get('/panics/:id', ({ params }, response) => sendRecord(response, findEvent(params.id)));
  router.post('/panics/:id/resolve', ({ params, body }, response) => {
    sendRecord(
      response,
      changeEvent(findEvent(params.id), {
        state: 'resolved',
        resolvedAt: body.endedAt,
        resolvedBy: 'user',
      }),
    );
  });
  router.put('/panics/:id/details', ({ params, body }, response) => {
    sendRecord(response, changeEvent(findEvent(params.id), { details: body }));
  });
  pings.registerParentType('panic', (id) => findEvent(id)?.state);

  return {
    events,
    addEvent: (source) => storeEvent(source, { id: randomUUID() }),
    updateEvent(changes) {
      const event = changeEvent(events.at(-1), changes);
      if (!event) throw new Error('The fake API has no PanicEvent to update.');
      return event;
    },
  };
}
