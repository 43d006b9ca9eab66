import type { DevicePlatform } from './generated';

export interface AppConfig {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  platform: DevicePlatform;
}
