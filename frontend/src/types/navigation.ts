import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabRoutes = {
  Home: undefined;
  Map: { pointId?: string } | undefined;
  Alerts: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  Permissions: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Panic: undefined;
  PanicDetails: undefined;
  EmergencyAlert: { notificationId: string };
  NotificationDetail: { notificationId: string };
  FriendWalk: undefined;
  ShareLocation: undefined;
  SafetyTimer: undefined;
  ReportTip: { tipId?: string } | undefined;
  Tips: undefined;
  TipDetail: { tipId: string };
  Chat: undefined;
  Contacts: undefined;
  Plans: undefined;
  PlanDetail: { planId: string };
  Resources: undefined;
  ResourceArticle: { resourceId: string };
  Toolbox: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

/** A screen that a service opens. */
export type ScreenRequest = {
  [Name in keyof StackRoutes]: undefined extends StackRoutes[Name]
    ? { name: Name; params?: StackRoutes[Name] }
    : { name: Name; params: StackRoutes[Name] };
}[keyof StackRoutes];
