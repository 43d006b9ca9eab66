import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';

import { CameraTorch } from '../../src/adapters/expo/CameraTorch';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));
jest.mock('expo-device', () => ({
  __esModule: true,
  isDevice: true,
  DeviceType: { PHONE: 'phone' },
}));

function renderTorch({ granted = true, deviceType = 'phone' } = {}) {
  jest.requireMock('expo-device').deviceType = deviceType;
  (useCameraPermissions as jest.Mock).mockReturnValue([{ granted }]);
  const onUnavailable = jest.fn();
  render(<CameraTorch onUnavailable={onUnavailable} />);
  return onUnavailable;
}

function getCamera() {
  return screen.UNSAFE_getByType(CameraView);
}

test('enables the torch only once the camera is ready', () => {
  renderTorch();
  expect(getCamera().props.enableTorch).toBe(false);

  fireEvent(getCamera(), 'cameraReady');

  expect(getCamera().props.enableTorch).toBe(true);
});

test('is unavailable when the camera fails to start', () => {
  const onUnavailable = renderTorch();

  fireEvent(getCamera(), 'mountError');

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('is unavailable without the camera permission', () => {
  expect(renderTorch({ granted: false })).toHaveBeenCalledTimes(1);
});

test('is unavailable on a tablet', () => {
  expect(renderTorch({ deviceType: 'tablet' })).toHaveBeenCalledTimes(1);
});
