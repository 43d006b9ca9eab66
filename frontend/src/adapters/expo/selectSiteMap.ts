import Constants from 'expo-constants';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import { NativeSiteMap } from './NativeSiteMap';
import { SitePlanView } from '../../components/map/SitePlanView';
import type { SiteMapProps } from '../siteMap';

/** On Android, react-native-maps crashes in a build without a Google Maps key. */
export function selectSiteMap(): ComponentType<SiteMapProps> {
  const hasGoogleMapsKey = Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return Platform.OS === 'android' && !hasGoogleMapsKey ? SitePlanView : NativeSiteMap;
}
