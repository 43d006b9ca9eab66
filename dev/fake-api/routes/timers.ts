import type { SafetyTimer, TimerCreateRequest } from '../../../frontend/src/types/generated';
import { type FakeApiContext, sendRecord } from '../context';
import { createDateHeaderSetter } from '../dateHeader';

export interface TimerControls {
  records: SafetyTimer[];
  /** Stores a timer that the app did not start. Emits nothing. */
  addTimer(request: TimerCreateRequest): SafetyTimer;
  /** Changes the latest timer and returns it. Emits nothing. */
  updateTimer(changes: Partial<SafetyTimer>): SafetyTimer;
  /** Sets how far the clock of these routes is ahead of the phone's. */
  setClockOffset(offsetMs: number): void;
}

function addMinutes(timestamp: string, minutes: number): string {
  return new Date(Date.parse(timestamp) + minutes * 60_000).toISOString();
}

export function mountTimerRoutes({ router, getUser }: FakeApiContext): TimerControls {
  const records: SafetyTimer[] = [];
  const extensionIds = new Set<string>();
  let clockOffsetMs = 0;
  const getServerTime = (): Date => new Date(Date.now() + clockOffsetMs);
  const findTimer = (id: string): SafetyTimer | undefined =>
    records.find((timer) => timer.id === id);

  function addTimer({ id, durationMinutes, note = '' }: TimerCreateRequest): SafetyTimer {
    const startedAt = getServerTime().toISOString();
    const timer: SafetyTimer = {
      id,
      userId: getUser().id,
      state: 'running',
      note,
      startedAt,
      expiresAt: addMinutes(startedAt, durationMinutes),
      endedAt: null,
      panicId: null,
    };
    records.push(timer);
    return timer;
  }

  router.use(
    '/safety-timers',
    createDateHeaderSetter(() => getServerTime().getTime()),
  );
  router.post('/safety-timers', ({ body }, response) => {
    response.status(201).json(findTimer(body.id) ?? addTimer(body));
  });
  router.get('/safety-timers/current', (_request, response) => {
    response.json(records.find(({ state }) => state === 'running') ?? null);
  });
  router.get('/safety-timers/:id', ({ params }, response) =>
    sendRecord(response, findTimer(params.id)),
  );
  router.post('/safety-timers/:id/extend', ({ params, body }, response) => {
    const timer = findTimer(params.id);
    if (timer && !extensionIds.has(body.id))
      timer.expiresAt = addMinutes(timer.expiresAt, body.durationMinutes);
    extensionIds.add(body.id);
    sendRecord(response, timer);
  });
  router.post('/safety-timers/:id/cancel', ({ params }, response) => {
    const timer = findTimer(params.id);
    if (timer) Object.assign(timer, { state: 'cancelled', endedAt: getServerTime().toISOString() });
    sendRecord(response, timer);
  });

  return {
    records,
    addTimer,
    updateTimer(changes) {
      const timer = records.at(-1);
      if (!timer) throw new Error('The fake API has no SafetyTimer to update.');
      return Object.assign(timer, changes);
    },
    setClockOffset: (offsetMs) => void (clockOffsetMs = offsetMs),
  };
}
