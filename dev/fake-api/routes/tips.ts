import type { FakeApiContext } from '../context';

export type TipControls = object;

export function mountTipRoutes(_context: FakeApiContext): TipControls {
  return {};
}
