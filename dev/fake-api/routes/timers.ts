import type { FakeApiContext } from '../context';

export type TimerControls = object;

export function mountTimerRoutes(_context: FakeApiContext): TimerControls {
  return {};
}
