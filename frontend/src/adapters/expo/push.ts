import * as Notifications from 'expo-notifications';
import { z } from 'zod';

import { PUSH_KINDS, type PushChannel, type PushData, type PushMessage } from '../push';
import { createNotificationChannels } from './notificationChannels';

// An invalid optional field is dropped, so that it cannot hide the alert that carries it.
const pushDataSchema: z.ZodType<PushData> = z.object({
  kind: z.enum(PUSH_KINDS),
  id: z.string().min(1),
  severity: z.enum(['info', 'warning', 'emergency']).optional().catch(undefined),
  sentAt: z.iso.datetime({ offset: true }).optional().catch(undefined),
  silent: z.boolean().optional().catch(undefined),
  drill: z.boolean().optional().catch(undefined),
});

function parseMessage(notification: Notifications.Notification): PushMessage | null {
  const { title, body, data } = notification.request.content;
  const result = pushDataSchema.safeParse(data);
  return result.success ? { title: title ?? '', body: body ?? '', data: result.data } : null;
}

export function createPushChannel(): PushChannel {
  const reportedTaps = new Set<string>();

  Notifications.setNotificationHandler({
    // Only the app knows whether a sound is safe: it stays silent during the user's own panic.
    // The timer's reminder is scheduled by the app, which sets `silent` accordingly.
    handleNotification: async (notification) => {
      const data = parseMessage(notification)?.data;
      return {
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: data?.kind === 'timer' && !data.silent,
        shouldSetBadge: false,
      };
    },
  });

  return {
    async register() {
      await createNotificationChannels();
      const token = await Notifications.getDevicePushTokenAsync();
      return token.data;
    },
    onMessage(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        const message = parseMessage(notification);
        if (message) listener(message);
      });
      return () => subscription.remove();
    },
    onOpen(listener) {
      function reportTap({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        // The launching tap can arrive both as the last response and as an event.
        const tapKey = `${notification.request.identifier}:${notification.date}`;
        if (reportedTaps.has(tapKey)) return;
        reportedTaps.add(tapKey);
        const message = parseMessage(notification);
        if (message) listener(message);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      return () => subscription.remove();
    },
  };
}
