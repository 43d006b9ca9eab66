import { Platform } from 'react-native';

import type { AppConfig } from '../types/config';

/** Reads the build settings. Expo inlines `EXPO_PUBLIC_API_URL` when it bundles the app. */
export function readAppConfig(
  apiUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL,
): AppConfig {
  if (!apiUrl || !/^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)([:/]|$))/.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must use https unless its host is loopback; got "${apiUrl}".`,
    );
  }
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    platform: Platform.OS === 'android' ? 'android' : 'ios',
  };
}
