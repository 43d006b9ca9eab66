import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useUserServices } from '../hooks/useServices';
import type { StackRoutes } from '../types/navigation';

/** Opens the screens that services request, including requests made before the app was mounted. */
export function useScreenRequests(
  navigator: NavigationContainerRef<StackRoutes>,
  isReady: boolean,
): void {
  const { navigation } = useUserServices().scope;
  useEffect(() => {
    function openRequestedScreens(): void {
      const { requests } = navigation.getState();
      if (!isReady || requests.length === 0) return;
      navigation.setState({ requests: [] });
      Keyboard.dismiss();
      for (const { name, params } of requests) {
        navigator.dispatch(CommonActions.navigate(name, params, { pop: true }));
      }
    }
    openRequestedScreens();
    return navigation.subscribe(openRequestedScreens);
  }, [isReady, navigation, navigator]);
}
