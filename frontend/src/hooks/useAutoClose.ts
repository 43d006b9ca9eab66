import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppNavigation } from './useAppNavigation';

/** Leaves the screen once `shouldClose` is true and no other screen is above it. */
export function useAutoClose(shouldClose: boolean): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (shouldClose && isFocused) navigation.goBack();
  }, [isFocused, navigation, shouldClose]);
}
