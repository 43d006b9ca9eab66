import { enableScreens } from 'react-native-screens';

import { registerApp } from '../frontend/registerApp';
import { completeAuthCallback, isAuthCallbackPage } from './fakes/browser/authCallback';
import { createBrowserDevice } from './fakes/browser/createBrowserDevice';
import { SitePlanView } from '../frontend/src/components/map/SitePlanView';
import { readAppConfig } from '../frontend/src/config/appConfig';

if (isAuthCallbackPage()) {
  completeAuthCallback();
} else {
  // Hides inactive tabs from the keyboard and from screen readers, as a phone does.
  enableScreens();
  // Playwright workers share one bundle, and each sets the address of its own server.
  const config = readAppConfig(localStorage.getItem('dev.apiUrl') ?? undefined);
  registerApp(config, createBrowserDevice().adapters, SitePlanView);
}
