import type { DeviceAdapters } from '../adapters';
import { SessionService } from './auth/SessionService';
import { createDeviceServices, type DeviceServices } from './deviceServices';
import type { AppConfig } from '../types/config';

export interface AppServices extends DeviceServices {
  session: SessionService;
}

/** Starts everything that must run without a screen, because a background launch mounts none. */
export function startAppServices(adapters: DeviceAdapters, config: AppConfig): AppServices {
  const device = createDeviceServices(adapters, config);
  const session = new SessionService(device);

  async function resumeApp(): Promise<void> {
    await session.restoreSession();
    const { status } = session.store.getState();
    await Promise.allSettled([
      device.permissions.refreshPermissions(),
      session.signOutQueue.sendAllEntries(),
      status === 'signedOut' && device.content.fetchSite(),
    ]);
  }

  adapters.location.defineTrackingTask(async (fixes) => {
    await session.restoreSession();
    const { status, userServices } = session.store.getState();
    if (status === 'signedOut') await adapters.location.stopTrackingTask();
    userServices?.tracker.receiveFixes(fixes);
    // In the background, this callback is the only time at which Android runs JavaScript.
    await userServices?.scope.checkDeadlines();
  });

  void device.content.restoreCache();
  void device.plans.restorePlans();
  void resumeApp();
  adapters.lifecycle.onForegroundChange((isForeground) => isForeground && resumeApp());
  device.connectivity.subscribe(({ isOnline }, previous) => {
    if (isOnline && !previous.isOnline) void session.signOutQueue.sendAllEntries();
  });

  return { ...device, session };
}
