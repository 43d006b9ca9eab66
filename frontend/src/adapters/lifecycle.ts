import type { Unsubscribe } from '../types/subscription';

/** iOS's `inactive` state, entered under a system dialog, counts as foreground. */
export interface LifecycleAdapter {
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}
