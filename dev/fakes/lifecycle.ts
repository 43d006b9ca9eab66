import type { Fake, FakeProcess } from './FakeProcess';
import type { LifecycleAdapter } from '../../frontend/src/adapters/lifecycle';

export interface LifecycleControls {
  isForeground(): boolean;
  setForeground(isForeground: boolean): void;
}

export function createFakeLifecycle(
  process: FakeProcess,
): Fake<LifecycleAdapter, LifecycleControls> {
  const changes = process.createEmitter<boolean>();
  let isForeground = true;
  return {
    adapter: { isForeground: () => isForeground, onForegroundChange: changes.subscribe },
    controls: {
      isForeground: () => isForeground,
      setForeground(nextValue) {
        if (nextValue === isForeground) return;
        isForeground = nextValue;
        changes.emit(isForeground);
      },
    },
  };
}
