import type { PingControls } from './pings';
import type { FakeApiContext } from '../context';

export type ShareControls = object;

export function mountShareRoutes(_context: FakeApiContext, _pings: PingControls): ShareControls {
  return {};
}
