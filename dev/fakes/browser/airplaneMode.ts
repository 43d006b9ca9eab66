import { createDurableValue, type Disk } from '../disk';
import type { NetworkControls } from '../network';

const METRO_SOCKET_PATHS = ['/hot', '/message'];

export interface AirplaneModeControls {
  isEnabled(): boolean;
  /** Fails the app's requests and sockets. The page itself still reloads, which restarts the app. */
  setEnabled(isEnabled: boolean): void;
}

/** A request for an unregistered blob URL fails with a network error without leaving the browser. */
function interceptRequests(isBlocked: () => boolean): void {
  const unreachableUrl = `blob:${window.location.origin}/airplane-mode`;
  const { fetch } = window;
  window.fetch = (input, options) => fetch(isBlocked() ? unreachableUrl : input, options);

  const { open } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.open = function (
    method: string,
    url: string | URL,
    ...options: unknown[]
  ) {
    Reflect.apply(open, this, [method, isBlocked() ? unreachableUrl : url, ...options]);
  };
}

/**
 * Closes a socket that sends while blocked, and returns the set of sockets in use. Socket.IO keeps
 * the constructor from import time, but it always sends before it receives an event.
 */
function interceptSockets(isBlocked: () => boolean): Set<WebSocket> {
  const openSockets = new Set<WebSocket>();
  const { send } = WebSocket.prototype;
  WebSocket.prototype.send = function (data) {
    const isAppSocket = !METRO_SOCKET_PATHS.includes(new URL(this.url).pathname);
    if (isAppSocket && isBlocked()) {
      this.close();
      return;
    }
    if (isAppSocket && !openSockets.has(this)) {
      openSockets.add(this);
      this.addEventListener('close', () => openSockets.delete(this));
    }
    send.call(this, data);
  };
  return openSockets;
}

/** Makes the reported connectivity follow both airplane mode and the browser's own state. */
export function installAirplaneMode(disk: Disk, network: NetworkControls): AirplaneModeControls {
  const enabled = createDurableValue(disk, 'airplaneMode', false);
  const openSockets = interceptSockets(enabled.get);
  interceptRequests(enabled.get);

  function reportConnectivity(): void {
    network.setConnected(navigator.onLine && !enabled.get());
  }

  window.addEventListener('online', reportConnectivity);
  window.addEventListener('offline', reportConnectivity);
  reportConnectivity();

  return {
    isEnabled: enabled.get,
    setEnabled(isEnabled) {
      enabled.set(isEnabled);
      if (isEnabled) openSockets.forEach((socket) => socket.close());
      reportConnectivity();
    },
  };
}
