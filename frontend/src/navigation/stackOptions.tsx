import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { ScreenFrame } from './ScreenFrame';
import type { StackRoutes } from '../types/navigation';

export const Stack = createStackNavigator<StackRoutes>();

export const STACK_SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
};

export function renderScreenFrame({ children }: { children: ReactElement }): ReactElement {
  return <ScreenFrame>{children}</ScreenFrame>;
}
