import type { PingControls } from './pings';
import type { FakeApiContext } from '../context';

export type WalkControls = object;

export function mountWalkRoutes(_context: FakeApiContext, _pings: PingControls): WalkControls {
  return {};
}
