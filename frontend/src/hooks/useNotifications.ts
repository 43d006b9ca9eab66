import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useAppServices, useUserServices } from './useServices';
import type { Notification } from '../types/generated';
import type { InboxEntry } from '../types/notifications';
import { buildAlertScreenRequest, findInboxEntry } from '../utils/notifications';

interface InboxSync {
  hasSynced: boolean;
  /** Whether the latest download failed. */
  hasFailed: boolean;
  isRefreshing: boolean;
  refreshInbox: () => void;
}

export function useInboxEntries(): InboxEntry[] {
  return useStore(useUserServices().notifications.store, ({ entries }) => entries);
}

/** Returns the server's time in epoch milliseconds, and re-renders when an alert expires. */
export function useAlertTime(): number {
  return useStore(useUserServices().notifications.clock.store, ({ now }) => now);
}

export function useInboxSync(): InboxSync {
  const { notifications, scope } = useUserServices();
  const refresh = useMutation({ mutationFn: () => scope.syncFeature(notifications) });
  return {
    hasSynced: useStore(notifications.store, ({ hasSynced }) => hasSynced),
    hasFailed: useStore(notifications.syncStatus, ({ hasFailed }) => hasFailed),
    isRefreshing: refresh.isPending,
    refreshInbox: () => refresh.mutate(),
  };
}

/** Returns a stable function that opens an alert on the screen that suits its state. */
export function useAlertOpener(): (notification: Notification) => void {
  const { notifications, scope } = useUserServices();
  return useCallback(
    (notification) =>
      scope.openScreen(buildAlertScreenRequest(notification, notifications.clock.getServerTime())),
    [notifications, scope],
  );
}

/** Returns the entry, and marks it as read whenever its screen is visible. */
export function useDisplayedEntry(notificationId: string): InboxEntry | undefined {
  const { notifications } = useUserServices();
  const { lifecycle } = useAppServices().adapters;
  const entry = findInboxEntry(useInboxEntries(), notificationId);
  useFocusEffect(
    useCallback(() => {
      function markReadIfVisible(isForeground: boolean): void {
        if (entry && isForeground) notifications.markRead(entry.notification.id);
      }
      markReadIfVisible(lifecycle.isForeground());
      return lifecycle.onForegroundChange(markReadIfVisible);
    }, [entry, lifecycle, notifications]),
  );
  return entry;
}

/** Returns whether an alarm is sounding, and stops this alert's when its screen is left. */
export function useAlertAlarm(notificationId: string): boolean {
  const { announcer } = useUserServices().notifications;
  useFocusEffect(
    useCallback(() => () => announcer.stopAlarm(notificationId), [announcer, notificationId]),
  );
  return useStore(useAppServices().alarm.store, ({ source }) => source !== null);
}
