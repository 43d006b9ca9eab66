import { createFakeDevice } from './fakes/createFakeDevice';
import { registerApp } from '../frontend/registerApp';
import { createExpoAdapters } from '../frontend/src/adapters/expo';
import { selectSiteMap } from '../frontend/src/adapters/expo/selectSiteMap';
import { readAppConfig } from '../frontend/src/config/appConfig';

// Development has no push gateway. The JavaScript debugger scripts pushes through `scriptedPush`.
const fakeDevice = createFakeDevice();
Object.assign(globalThis, { scriptedPush: fakeDevice.controls.push });

const config = readAppConfig();
registerApp(
  config,
  { ...createExpoAdapters(config.apiUrl), push: fakeDevice.adapters.push },
  selectSiteMap(),
);
