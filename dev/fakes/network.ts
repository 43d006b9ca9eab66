import type { Fake, FakeProcess } from './FakeProcess';
import type { NetworkAdapter } from '../../frontend/src/adapters/network';

export interface NetworkControls {
  /** Sets what NetInfo reports. Requests are unaffected, as when NetInfo is wrong. */
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(process: FakeProcess): Fake<NetworkAdapter, NetworkControls> {
  const changes = process.createEmitter<boolean>();
  let isConnected = true;
  return {
    adapter: {
      onConnectivityChange(listener) {
        listener(isConnected);
        return changes.subscribe(listener);
      },
    },
    controls: {
      setConnected(nextValue) {
        if (nextValue === isConnected) return;
        isConnected = nextValue;
        changes.emit(isConnected);
      },
    },
  };
}
