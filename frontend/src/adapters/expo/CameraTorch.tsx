import { CameraView, useCameraPermissions } from 'expo-camera';
import * as Device from 'expo-device';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { TorchProps } from '../torch';

export function CameraTorch({ onUnavailable }: TorchProps): ReactElement | null {
  const [permission] = useCameraPermissions();
  const [isCameraReady, setIsCameraReady] = useState(false);
  // expo-camera reports nothing when there is no flash unit, as on simulators and most tablets.
  const isPhone = Device.isDevice && Device.deviceType === Device.DeviceType.PHONE;
  const isUnavailable = !isPhone || permission?.granted === false;

  useEffect(() => {
    if (isUnavailable) onUnavailable();
  }, [isUnavailable, onUnavailable]);

  if (isUnavailable || !permission) return null;
  return (
    <CameraView
      aria-hidden
      facing="back"
      enableTorch={isCameraReady}
      onCameraReady={() => setIsCameraReady(true)}
      onMountError={onUnavailable}
      style={styles.camera}
    />
  );
}

const styles = StyleSheet.create({
  camera: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
