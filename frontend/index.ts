import { registerApp } from './registerApp';
import { createExpoAdapters } from './src/adapters/expo';
import { selectSiteMap } from './src/adapters/expo/selectSiteMap';
import { readAppConfig } from './src/config/appConfig';

const config = readAppConfig();
registerApp(config, createExpoAdapters(config.apiUrl), selectSiteMap());
