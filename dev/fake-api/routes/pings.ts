import type {
  PingBatchRequest,
  PingBatchResponse,
  PingParentType,
  PingRequest,
} from '../../../frontend/src/types/generated';
import { type FakeApiContext, sendRecord } from '../context';

type ParentStateLookup = (parentId: string) => PingBatchResponse['parentState'] | undefined;

export interface PingControls {
  /** Every received ping, repeats included. */
  listPings(parentType: PingParentType): PingRequest[];
  /** Called by the routes of a parent type, to supply `parentState`. */
  registerParentType(parentType: PingParentType, findState: ParentStateLookup): void;
}

export function mountPingRoutes({ router }: FakeApiContext): PingControls {
  const batches: PingBatchRequest[] = [];
  const stateLookups = new Map<PingParentType, ParentStateLookup>();

  router.post('/pings', (request, response) => {
    const batch: PingBatchRequest = request.body;
    const parentState = stateLookups.get(batch.parentType)?.(batch.parentId);
    if (parentState) batches.push(batch);
    sendRecord(response, parentState && { parentState });
  });

  return {
    listPings: (parentType) =>
      batches.filter((batch) => batch.parentType === parentType).flatMap(({ pings }) => pings),
    registerParentType: (parentType, findState) => void stateLookups.set(parentType, findState),
  };
}
