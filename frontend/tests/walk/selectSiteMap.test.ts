import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { NativeSiteMap } from '../../src/adapters/expo/NativeSiteMap';
import { selectSiteMap } from '../../src/adapters/expo/selectSiteMap';
import { SitePlanView } from '../../src/components/map/SitePlanView';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('../../src/adapters/expo/NativeSiteMap', () => ({ NativeSiteMap: () => null }));
jest.mock('../../src/components/map/SitePlanView', () => ({ SitePlanView: () => null }));

test('a build with a map key uses the native map', () => {
  Constants.expoConfig!.extra = { hasGoogleMapsKey: true };

  expect(selectSiteMap()).toBe(NativeSiteMap);
});

test.each([{ hasGoogleMapsKey: false }, undefined])(
  'with extra %j, only Android uses SitePlanView',
  (extra) => {
    Constants.expoConfig!.extra = extra;

    expect(selectSiteMap()).toBe(Platform.OS === 'android' ? SitePlanView : NativeSiteMap);
  },
);
