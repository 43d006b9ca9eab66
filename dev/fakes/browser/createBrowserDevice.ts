import { createSsoAdapter } from '../../../frontend/src/adapters/expo/sso';
import { createFakeDevice, type DeviceControls, type FakeDevice } from '../createFakeDevice';
import { type AirplaneModeControls, installAirplaneMode } from './airplaneMode';
import { AUTH_CALLBACK_PATH } from './authCallback';
import { type FontScaleControls, installFontScale } from './fontScale';
import { mountDevicePanel } from './panel/mountDevicePanel';

export interface BrowserDeviceControls extends DeviceControls {
  airplaneMode: AirplaneModeControls;
  fontScale: FontScaleControls;
}

declare global {
  /** The controls of the simulated phone, for Playwright and the browser console. */
  var device: BrowserDeviceControls;
}

/** Creates a simulated phone on localStorage, so a page reload restarts the app. Sign-in is real. */
export function createBrowserDevice(): FakeDevice {
  const { adapters, controls } = createFakeDevice({ disk: localStorage });
  const airplaneMode = installAirplaneMode(localStorage, controls.network);
  const sso = createSsoAdapter(window.location.origin + AUTH_CALLBACK_PATH);
  globalThis.device = { ...controls, airplaneMode, fontScale: installFontScale() };
  mountDevicePanel(controls, airplaneMode);
  return { adapters: { ...adapters, sso }, controls: globalThis.device };
}
