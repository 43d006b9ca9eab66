import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAppNavigation } from './useAppNavigation';
import { useAppServices } from './useServices';

/** In `noPermission` and `unavailable`, the screen gives the light instead of the flash unit. */
type TorchStatus = 'off' | 'on' | 'noPermission' | 'unavailable';

interface TorchControl {
  status: TorchStatus;
  turnOnTorch: () => Promise<void>;
  turnOffTorch: () => void;
  /** Shows the permission dialog again, or the system settings when it is blocked. */
  requestCameraAccess: () => Promise<void>;
  reportUnavailable: () => void;
}

/** The torch turns off when its screen loses focus or the app leaves the foreground. */
export function useTorch(): TorchControl {
  const { adapters, permissions } = useAppServices();
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<TorchStatus>('off');
  const reportUnavailable = useCallback(() => setStatus('unavailable'), []);

  useFocusEffect(
    useCallback(() => {
      // Both platforms take the camera away from an app in the background.
      const unsubscribe = adapters.lifecycle.onForegroundChange((isForeground) => {
        if (!isForeground) setStatus('off');
      });
      return () => {
        unsubscribe();
        setStatus('off');
      };
    }, [adapters]),
  );

  async function requestCameraAccess(): Promise<void> {
    const isGranted = await permissions.requestPermission('camera');
    // An emergency alert can open while the permission dialog is shown.
    if (navigation.isFocused()) setStatus(isGranted ? 'on' : 'noPermission');
  }

  async function turnOnTorch(): Promise<void> {
    const { camera } = permissions.store.getState();
    if (camera === 'granted') setStatus('on');
    else if (camera === 'blocked') setStatus('noPermission');
    else await requestCameraAccess();
  }

  return {
    status,
    turnOnTorch,
    turnOffTorch: () => setStatus('off'),
    requestCameraAccess,
    reportUnavailable,
  };
}
