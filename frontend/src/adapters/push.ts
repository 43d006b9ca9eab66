import type { Unsubscribe } from '../types/subscription';

export const PUSH_KINDS = ['alert', 'chat', 'panic', 'walk', 'tip', 'timer'] as const;

/** The data of a remote or local notification. `id` identifies a record of type `kind`. */
export interface PushData {
  kind: (typeof PUSH_KINDS)[number];
  id: string;
  /** The remaining fields are present when `kind` is `alert`. */
  severity?: 'info' | 'warning' | 'emergency';
  sentAt?: string;
  silent?: boolean;
  drill?: boolean;
}

export interface PushMessage {
  title: string;
  body: string;
  data: PushData;
}

export interface PushChannel {
  /** Resolves to the APNs or FCM token. Rejects in a build without push credentials. */
  register(): Promise<string>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** Reports each tapped notification once, including the one that launched the app. */
  onOpen(listener: (message: PushMessage) => void): Unsubscribe;
}
