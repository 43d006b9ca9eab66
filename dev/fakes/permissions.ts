import { createDurableValue, type Disk } from './disk';
import type { Fake } from './FakeProcess';
import type {
  PermissionAdapter,
  PermissionKind,
  PermissionState,
} from '../../frontend/src/adapters/permissions';

export type PermissionStates = Partial<Record<PermissionKind, PermissionState>>;

export interface PermissionControls {
  getState(kind: PermissionKind): PermissionState;
  setState(kind: PermissionKind, state: PermissionState): void;
  /** Sets the state that the next dialog for `kind` leaves. An unscripted dialog grants. */
  setNextAnswer(kind: PermissionKind, state: PermissionState): void;
  getShownDialogs(): PermissionKind[];
  getSettingsOpenCount(): number;
}

export function createFakePermissions(
  disk: Disk,
  overrides: PermissionStates,
): Fake<PermissionAdapter, PermissionControls> {
  const states = createDurableValue<PermissionStates>(disk, 'permissions', {});
  const nextAnswers = new Map<PermissionKind, PermissionState>();
  const shownDialogs: PermissionKind[] = [];
  let settingsOpenCount = 0;
  states.set({ ...states.get(), ...overrides });

  function getState(kind: PermissionKind): PermissionState {
    return states.get()[kind] ?? 'requestable';
  }

  function setState(kind: PermissionKind, state: PermissionState): void {
    states.set({ ...states.get(), [kind]: state });
  }

  function canShowDialog(kind: PermissionKind): boolean {
    if (kind === 'backgroundLocation' && getState('location') !== 'granted') return false;
    return getState(kind) === 'requestable';
  }

  return {
    adapter: {
      getPermission: async (kind) => getState(kind),
      async requestPermission(kind) {
        if (canShowDialog(kind)) {
          shownDialogs.push(kind);
          setState(kind, nextAnswers.get(kind) ?? 'granted');
          nextAnswers.delete(kind);
        }
        return getState(kind);
      },
      async openSystemSettings() {
        settingsOpenCount += 1;
      },
    },
    controls: {
      getState,
      setState,
      setNextAnswer: (kind, state) => void nextAnswers.set(kind, state),
      getShownDialogs: () => [...shownDialogs],
      getSettingsOpenCount: () => settingsOpenCount,
    },
  };
}
