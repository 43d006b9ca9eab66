import type { Unsubscribe } from '../types/subscription';

export interface NetworkAdapter {
  /**
   * Reports the current connectivity, then each change. The value is a hint: it can be false while
   * the server is reachable, so it never prevents a request.
   */
  onConnectivityChange(listener: (isConnected: boolean) => void): Unsubscribe;
}
