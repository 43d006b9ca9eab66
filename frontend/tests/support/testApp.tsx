import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { type FakeApi, startFakeApi } from '../../../dev/fake-api/startFakeApi';
import {
  createFakeDevice,
  type DeviceControls,
  type FakeDeviceOptions,
} from '../../../dev/fakes/createFakeDevice';
import { readAppConfig } from '../../src/config/appConfig';
import { type AppServices, startAppServices } from '../../src/services/appServices';

/** Loopback I/O completes within a few turns of the event loop, however busy the machine is. */
const EVENT_LOOP_TURN_COUNT = 120;
const TIME_STEP_MS = 1000;
const GRANTED_PERMISSIONS = { location: 'granted', notifications: 'granted' } as const;

/** The fake API, the simulated phone and the app's services of the current test. */
export let api: FakeApi;
export let device: DeviceControls;
export let services: AppServices;

let unmountApp: (() => void) | undefined;

beforeEach(async () => {
  jest.useFakeTimers({
    now: new Date('2030-03-04T20:00:00Z'),
    doNotFake: ['nextTick', 'setImmediate', 'clearImmediate', 'queueMicrotask'],
  });
  api = await startFakeApi();
});

afterEach(async () => {
  await killApp();
  await api.stopServer();
  await flushNetwork();
  jest.clearAllTimers();
  jest.useRealTimers();
});

/** Lets requests, responses and renders finish without advancing the clock. */
export async function flushNetwork() {
  await act(async () => {
    for (let turn = 0; turn < EVENT_LOOP_TURN_COUNT; turn += 1) {
      await yieldToEventLoop();
      jest.advanceTimersByTime(0);
    }
  });
}

/** Runs an action that changes the app's state from outside, such as a device control. */
export async function runAction(action: () => unknown) {
  await act(async () => void action());
  await flushNetwork();
}

export async function advanceSeconds(seconds: number) {
  for (let remainingMs = seconds * 1000; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
    await runAction(() => jest.advanceTimersByTime(Math.min(remainingMs, TIME_STEP_MS)));
  }
}

export async function pressButton(name: string | RegExp) {
  await runAction(() => fireEvent.press(screen.getByRole('button', { name })));
}

interface LaunchOptions extends FakeDeviceOptions {
  /** Starts the services without any screen, as a background launch does. Also much faster. */
  isHeadless?: boolean;
  beforeStart?: (controls: DeviceControls) => void;
}

export async function launchApp({
  isHeadless = false,
  beforeStart,
  ...deviceOptions
}: LaunchOptions = {}) {
  const config = readAppConfig(api.url);
  const { adapters, controls } = createFakeDevice({ platform: config.platform, ...deviceOptions });
  device = controls;
  beforeStart?.(controls);
  services = startAppServices(adapters, config);
  await (isHeadless ? flushNetwork() : mountApp());
}

export async function mountApp() {
  // Loading the screens takes seconds, which a headless test file does not need to spend.
  const { App } = jest.requireActual('../../App');
  const { SitePlanView } = jest.requireActual('../../src/components/map/SitePlanView');
  unmountApp = render(<App services={{ ...services, SiteMap: SitePlanView }} />).unmount;
  await flushNetwork();
}

/** Launches on Home as Sam Carter, with location and notifications allowed unless overridden. */
export async function launchSignedIn({ isHeadless = false, permissions }: LaunchOptions = {}) {
  await launchApp({ isHeadless: true, permissions: { ...GRANTED_PERMISSIONS, ...permissions } });
  await services.session.account.saveState({ hasSeenPermissions: true });
  await runAction(() => services.session.signIn());
  if (!isHeadless) await mountApp();
}

/** Ends the process without any chance to write to the phone's storage. */
export async function killApp() {
  unmountApp?.();
  unmountApp = undefined;
  device?.dispose();
  void services?.session.store.getState().userServices?.scope.stopFeatures();
  await flushNetwork();
}

export async function restartApp(options: LaunchOptions = {}) {
  await killApp();
  await launchApp({ disk: device.disk, ...options });
}

/** Switches airplane mode: the server's reachability and the phone's report change together. */
export async function setOnline(isOnline: boolean) {
  await runAction(() => {
    api.setReachable(isOnline);
    device.network.setConnected(isOnline);
  });
}

export function getUserServices() {
  return services.session.store.getState().userServices!;
}

/** Presses Panic on the current screen, or headless, and waits out the countdown. */
export async function raisePanic() {
  await runAction(() => getUserServices().panic.pressPanic());
  await advanceSeconds(3);
}

export async function openTab(name: 'Home' | 'Map' | 'Alerts' | 'Settings') {
  await runAction(() => fireEvent.press(screen.getAllByLabelText(name).at(-1)!));
}
