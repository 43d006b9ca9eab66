import type { DispatchStatus } from '../../../frontend/src/types/generated';
import type { FakeApiContext } from '../context';

export interface DispatchControls {
  status: DispatchStatus;
  setOnline(online: boolean): void;
}

export function mountDispatchRoutes({ router, emitEvent }: FakeApiContext): DispatchControls {
  const status: DispatchStatus = { online: true };
  router.get('/dispatch/status', (_request, response) => response.json(status));
  return {
    status,
    setOnline(online) {
      status.online = online;
      emitEvent('dispatch:status', status);
    },
  };
}
