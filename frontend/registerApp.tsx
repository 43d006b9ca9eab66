import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { App } from './App';
import type { DeviceAdapters } from './src/adapters';
import type { SiteMapProps } from './src/adapters/siteMap';
import { startAppServices } from './src/services/appServices';
import type { AppConfig } from './src/types/config';

/** Call it at module scope: a background launch needs the services but mounts no component. */
export function registerApp(
  config: AppConfig,
  adapters: DeviceAdapters,
  SiteMap: ComponentType<SiteMapProps>,
): void {
  void SplashScreen.preventAutoHideAsync();
  const services = { ...startAppServices(adapters, config), SiteMap };
  registerRootComponent(() => <App services={services} />);
}
