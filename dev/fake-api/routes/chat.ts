import type { FakeApiContext } from '../context';

export type ChatControls = object;

export function mountChatRoutes(_context: FakeApiContext): ChatControls {
  return {};
}
