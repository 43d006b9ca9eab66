import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceAdapters } from '../adapters';
import { createHttpClient, type HttpClient } from './api/httpClient';
import { ContentService } from './content/ContentService';
import { PlanService } from './content/PlanService';
import { AlarmService } from './device/AlarmService';
import { Dialer } from './device/Dialer';
import { PermissionService } from './device/PermissionService';
import type { AppConfig } from '../types/config';

/** The services that work whether or not a user is signed in. */
export interface DeviceServices {
  adapters: DeviceAdapters;
  config: AppConfig;
  /** Follows the latest evidence: a report of the operating system or the outcome of a request. */
  connectivity: StoreApi<{ isOnline: boolean }>;
  publicClient: HttpClient;
  alarm: AlarmService;
  content: ContentService;
  dialer: Dialer;
  permissions: PermissionService;
  plans: PlanService;
}

export function createDeviceServices(adapters: DeviceAdapters, config: AppConfig): DeviceServices {
  const connectivity = createStore(() => ({ isOnline: true }));
  const reportReachability = (isOnline: boolean): void => connectivity.setState({ isOnline });
  adapters.network.onConnectivityChange(reportReachability);
  const publicClient = createHttpClient(config.apiUrl, reportReachability);
  return {
    adapters,
    config,
    connectivity,
    publicClient,
    alarm: new AlarmService(adapters.alarm),
    content: new ContentService(publicClient, adapters.files),
    dialer: new Dialer(adapters.links),
    permissions: new PermissionService(adapters),
    plans: new PlanService(adapters.files),
  };
}
