import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { StackRoutes } from '../types/navigation';

export function useAppNavigation(): StackNavigationProp<StackRoutes> {
  return useNavigation<StackNavigationProp<StackRoutes>>();
}
