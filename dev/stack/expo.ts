import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';
import type { Command } from './ProcessGroup';

// Metro caches under TMPDIR. A directory in the checkout keeps other checkouts' entries out.
const METRO_CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/metro');

/** An Expo CLI command that contacts none of Expo's services. */
export function prepareExpoCommand(
  subcommand: 'start' | 'export',
  options: string[],
  environment: Command['environment'] = {},
  project: 'dev' | 'frontend' = 'dev',
): Command {
  mkdirSync(METRO_CACHE_DIRECTORY, { recursive: true });
  return {
    file: process.execPath,
    args: [require.resolve('expo/bin/cli'), subcommand, ...options, project],
    environment: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Otherwise Metro downloads the DevTools desktop app and advertises itself on the LAN.
      EXPO_UNSTABLE_HEADLESS: '1',
      TMPDIR: METRO_CACHE_DIRECTORY,
      ...environment,
    },
  };
}
