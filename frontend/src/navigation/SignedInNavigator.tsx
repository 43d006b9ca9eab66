import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import { type ReactElement, useState } from 'react';

import { renderScreenFrame, Stack, STACK_SCREEN_OPTIONS } from './stackOptions';
import { TabNavigator } from './TabNavigator';
import { useScreenRequests } from './useScreenRequests';
import { useAccount } from '../hooks/useSessionStore';
import { EmergencyAlertScreen } from '../screens/alerts/EmergencyAlertScreen';
import { NotificationDetailScreen } from '../screens/alerts/NotificationDetailScreen';
import { PermissionRequestScreen } from '../screens/auth/PermissionRequestScreen';
import { DispatchChatScreen } from '../screens/chat/DispatchChatScreen';
import { ContactListScreen } from '../screens/contacts/ContactListScreen';
import { PanicDetailsScreen } from '../screens/panic/PanicDetailsScreen';
import { PanicScreen } from '../screens/panic/PanicScreen';
import { PlanDetailScreen } from '../screens/plans/PlanDetailScreen';
import { PlanListScreen } from '../screens/plans/PlanListScreen';
import { ResourceArticleScreen } from '../screens/resources/ResourceArticleScreen';
import { ResourceListScreen } from '../screens/resources/ResourceListScreen';
import { ShareLocationScreen } from '../screens/share/ShareLocationScreen';
import { SafetyTimerScreen } from '../screens/timer/SafetyTimerScreen';
import { ReportTipScreen } from '../screens/tips/ReportTipScreen';
import { TipDetailScreen } from '../screens/tips/TipDetailScreen';
import { TipListScreen } from '../screens/tips/TipListScreen';
import { ToolboxScreen } from '../screens/toolbox/ToolboxScreen';
import { FriendWalkScreen } from '../screens/walk/FriendWalkScreen';
import { useNavigationTheme } from '../theme';
import type { StackRoutes } from '../types/navigation';

const EMERGENCY_SCREEN_OPTIONS: StackNavigationOptions = {
  animation: 'none',
  gestureEnabled: false,
};

export function SignedInNavigator(): ReactElement {
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);
  const { hasSeenPermissions } = useAccount();
  useScreenRequests(navigationRef, isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        initialRouteName={hasSeenPermissions ? 'Tabs' : 'Permissions'}
        screenOptions={STACK_SCREEN_OPTIONS}
        screenLayout={renderScreenFrame}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Permissions" component={PermissionRequestScreen} />
        <Stack.Group screenOptions={EMERGENCY_SCREEN_OPTIONS}>
          <Stack.Screen name="Panic" component={PanicScreen} />
          <Stack.Screen name="EmergencyAlert" component={EmergencyAlertScreen} />
        </Stack.Group>
        <Stack.Screen name="PanicDetails" component={PanicDetailsScreen} />
        <Stack.Screen name="NotificationDetail" component={NotificationDetailScreen} />
        <Stack.Screen name="FriendWalk" component={FriendWalkScreen} />
        <Stack.Screen name="ShareLocation" component={ShareLocationScreen} />
        <Stack.Screen name="SafetyTimer" component={SafetyTimerScreen} />
        <Stack.Screen name="ReportTip" component={ReportTipScreen} />
        <Stack.Screen name="Tips" component={TipListScreen} />
        <Stack.Screen name="TipDetail" component={TipDetailScreen} />
        <Stack.Screen name="Chat" component={DispatchChatScreen} />
        <Stack.Screen name="Contacts" component={ContactListScreen} />
        <Stack.Screen name="Plans" component={PlanListScreen} />
        <Stack.Screen name="PlanDetail" component={PlanDetailScreen} />
        <Stack.Screen name="Resources" component={ResourceListScreen} />
        <Stack.Screen name="ResourceArticle" component={ResourceArticleScreen} />
        <Stack.Screen name="Toolbox" component={ToolboxScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
