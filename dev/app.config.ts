// Expo compiles only this file; tsx compiles the TypeScript that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../frontend/app.config';

const ASSET_DIRECTORY = '../frontend/assets';

export default (): ExpoConfig => ({
  ...createAppConfig(ASSET_DIRECTORY),
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single', favicon: `${ASSET_DIRECTORY}/splash-light.png` },
});
