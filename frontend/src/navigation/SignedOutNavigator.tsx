import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { renderScreenFrame, Stack, STACK_SCREEN_OPTIONS } from './stackOptions';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { ContactListScreen } from '../screens/contacts/ContactListScreen';
import { PlanDetailScreen } from '../screens/plans/PlanDetailScreen';
import { PlanListScreen } from '../screens/plans/PlanListScreen';
import { useNavigationTheme } from '../theme';

export function SignedOutNavigator(): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS} screenLayout={renderScreenFrame}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Contacts" component={ContactListScreen} />
        <Stack.Screen name="Plans" component={PlanListScreen} />
        <Stack.Screen name="PlanDetail" component={PlanDetailScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
