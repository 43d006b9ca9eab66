import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/common';
import { NotificationHistoryScreen } from '../screens/alerts/NotificationHistoryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SiteMapScreen } from '../screens/map/SiteMapScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ScreenFailureScreen } from '../screens/shared/ScreenFailureScreen';
import { fontFamilies, spacing, useAppTheme } from '../theme';
import type { TabRoutes } from '../types/navigation';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 60;
const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home',
  Map: 'map',
  Alerts: 'notifications',
  Settings: 'settings',
};

export function TabNavigator(): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  function buildTabOptions(name: keyof TabRoutes): BottomTabNavigationOptions {
    return {
      headerShown: false,
      // The bar has a fixed height, as the system's own tab bars do.
      tabBarAllowFontScaling: false,
      tabBarHideOnKeyboard: true,
      tabBarAccessibilityLabel: name,
      tabBarActiveTintColor: colors.tones.primary.foreground,
      tabBarInactiveTintColor: colors.textSecondary,
      tabBarIcon: ({ color }) => <Icon name={TAB_ICONS[name]} color={color} size={26} />,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: styles.label,
      tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
    };
  }

  return (
    <Tabs.Navigator
      screenOptions={({ route }) => buildTabOptions(route.name)}
      screenLayout={({ children }) => (
        <ErrorBoundary FallbackComponent={ScreenFailureScreen}>{children}</ErrorBoundary>
      )}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Map" component={SiteMapScreen} />
      <Tabs.Screen name="Alerts" component={NotificationHistoryScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs },
  label: {
    fontFamily: fontFamilies.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
});
