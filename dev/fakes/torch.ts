import { type ComponentType, useEffect } from 'react';

import type { Fake } from './FakeProcess';
import type { PermissionControls } from './permissions';
import type { TorchProps } from '../../frontend/src/adapters/torch';

export interface TorchControls {
  isOn(): boolean;
  setAvailable(isAvailable: boolean): void;
}

export function createFakeTorch(
  permissions: PermissionControls,
): Fake<ComponentType<TorchProps>, TorchControls> {
  let isAvailable = true;
  let isOn = false;

  function turnOn(onUnavailable: () => void): () => void {
    isOn = isAvailable && permissions.getState('camera') === 'granted';
    if (!isOn) onUnavailable();
    return () => {
      isOn = false;
    };
  }

  function FakeTorch({ onUnavailable }: TorchProps): null {
    useEffect(() => turnOn(onUnavailable), [onUnavailable]);
    return null;
  }

  return {
    adapter: FakeTorch,
    controls: {
      isOn: () => isOn,
      setAvailable(nextValue) {
        isAvailable = nextValue;
      },
    },
  };
}
