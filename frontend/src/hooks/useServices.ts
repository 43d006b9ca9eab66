import { type ComponentType, createContext, use } from 'react';

import type { SiteMapProps } from '../adapters/siteMap';
import type { AppServices } from '../services/appServices';
import type { UserServices } from '../services/userServices';

export interface AppContextValue extends AppServices {
  SiteMap: ComponentType<SiteMapProps>;
}

export const AppServicesContext = createContext<AppContextValue | null>(null);
export const UserServicesContext = createContext<UserServices | null>(null);

export function useAppServices(): AppContextValue {
  const services = use(AppServicesContext);
  if (!services) throw new Error('useAppServices requires an AppServicesContext value.');
  return services;
}

/** For screens that also work signed out. */
export function useOptionalUserServices(): UserServices | null {
  return use(UserServicesContext);
}

export function useUserServices(): UserServices {
  const services = useOptionalUserServices();
  if (!services) throw new Error('useUserServices requires a signed-in user.');
  return services;
}
