import type { Coordinates, LocationFix } from '../../types/geo';
import { computeDistanceM } from '../../utils/geo';
import type { PersistentStore } from '../storage/PersistentStore';
import type { UserScope } from '../user/UserScope';

const MIN_STEP_M = 10;
const MAX_ACCURACY_M = 50;
const MAX_POSITION_COUNT = 1000;

/** The path of the active walk, kept on the phone until the walk closes. */
export class WalkTrail {
  readonly store: PersistentStore<{ positions: Coordinates[] }>;

  constructor(scope: UserScope) {
    this.store = scope.createStore<{ positions: Coordinates[] }>('walkTrail', { positions: [] });
  }

  addFix({ lat, lng, accuracyM }: LocationFix): void {
    const { positions } = this.store.getState();
    const lastPosition = positions.at(-1);
    if (accuracyM > MAX_ACCURACY_M) return;
    if (lastPosition && computeDistanceM(lastPosition, { lat, lng }) < MIN_STEP_M) return;
    void this.store.saveState({
      positions: [...positions, { lat, lng }].slice(-MAX_POSITION_COUNT),
    });
  }

  clearPositions(): void {
    if (this.store.getState().positions.length > 0) void this.store.saveState({ positions: [] });
  }
}
