import type { PushData, PushMessage } from '../../adapters/push';

/** A service of the signed-in user. `UserScope` calls these members. */
export interface UserFeature {
  /** A push of this kind syncs the feature and is passed to `handlePush`. */
  readonly pushKind?: PushData['kind'];
  /** Syncs at once when the app opens. Other features wait for the socket's connection attempt. */
  readonly isUrgent?: boolean;
  /** Called once, after every store is loaded. */
  startFeature?(): void;
  /**
   * Refetches the server's state: at launch, on foreground, on reconnect and on `sync:required`.
   * Calls never overlap, and a rejected call is retried.
   */
  syncState?(): Promise<void>;
  /** Called each second and on each location callback, since timers freeze in the background. */
  checkDeadlines?(): void | Promise<void>;
  handlePush?(message: PushMessage, wasTapped: boolean): void;
  /** Returns the reason shown to the user while sign-out is not allowed. */
  getSignOutBlocker?(): string | null;
  /** Returns what the user would lose by signing out. */
  getSignOutWarning?(): string | null;
  /** Releases device resources when the session ends. */
  stopFeature?(): void | Promise<void>;
  /** Called on sign-out, to delete personal data that is not in a store of the scope. */
  eraseData?(): Promise<void>;
}
