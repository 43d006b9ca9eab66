import { io, type Socket } from 'socket.io-client';
import { createStore } from 'zustand/vanilla';

import type { EmployeeSocketCommands, EmployeeSocketEvents } from '../../types/generated';
import { isRefusal, UnreachableError } from '../api/errors';
import { parseErrorBody, REQUEST_TIMEOUT_MS } from '../api/httpClient';
import type { SessionTokens } from '../auth/SessionTokens';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 10_000;

/** The Socket.IO connection of one session. */
export class RealtimeConnection {
  readonly store = createStore(() => ({ isConnected: false }));
  private readonly socket: Socket;
  private handshakeToken = '';
  private refusalCount = 0;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(
    apiUrl: string,
    private readonly tokens: SessionTokens,
  ) {
    this.socket = io(apiUrl, {
      autoConnect: false,
      forceNew: true,
      transports: ['websocket'],
      timeout: REQUEST_TIMEOUT_MS,
      reconnectionDelay: MIN_RECONNECT_DELAY_MS,
      reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
      auth: (sendHandshake) => {
        this.handshakeToken = tokens.getAccessToken();
        sendHandshake({ token: this.handshakeToken });
      },
    });
    this.socket.on('connect', () => {
      this.refusalCount = 0;
      this.store.setState({ isConnected: true });
    });
    this.socket.on('disconnect', () => {
      this.store.setState({ isConnected: false });
      this.scheduleReconnect();
    });
    this.socket.on('connect_error', (error) => this.handleConnectError(error));
  }

  /** Connects now, without waiting for the current back-off. */
  openConnection(): void {
    if (this.isClosed || this.socket.connected) return;
    clearTimeout(this.reconnectTimer);
    this.socket.disconnect().connect();
  }

  closeConnection(): void {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    this.socket.disconnect();
  }

  onConnect(listener: () => void): void {
    this.socket.on('connect', listener);
  }

  /** Called when a connection attempt fails, as on a network that blocks WebSockets. */
  onTransportError(listener: () => void): void {
    this.socket.io.on('error', listener);
  }

  onEvent<Name extends keyof EmployeeSocketEvents>(
    name: Name,
    listener: (payload: EmployeeSocketEvents[Name]) => void,
  ): void {
    this.socket.on<string>(name, listener);
  }

  /** Resolves to the acknowledgement. Rejects with RefusalError or UnreachableError. */
  async sendCommand<Name extends keyof EmployeeSocketCommands & string>(
    name: Name,
    payload: EmployeeSocketCommands[Name],
  ): Promise<unknown> {
    // socket.io-client would buffer the command and send it at an unknown later time.
    if (!this.socket.connected) throw new UnreachableError(`${name}: socket is disconnected`);
    const acknowledgement: unknown = await this.socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck<string>(name, payload)
      .catch((cause: Error) => {
        // A connection that discards traffic stays open until its heartbeat times out.
        if (this.socket.connected) this.socket.disconnect();
        throw new UnreachableError(`${name}: ${cause.message}`, { cause });
      });
    const error = parseErrorBody(acknowledgement);
    if (error) throw error;
    return acknowledgement;
  }

  private async handleConnectError(error: Error & { data?: unknown }): Promise<void> {
    if (isRefusal(parseErrorBody(error.data), 'unauthenticated')) {
      await Promise.allSettled([this.tokens.replaceAccessToken(this.handshakeToken)]);
      // An expired token is routine, so the first retry does not wait.
      if (this.refusalCount === 0) {
        this.refusalCount = 1;
        return this.openConnection();
      }
    }
    this.scheduleReconnect();
  }

  /** socket.io-client gives up after a refused handshake or a disconnect by either side. */
  private scheduleReconnect(): void {
    if (this.isClosed || this.socket.active) return;
    const maxDelayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.refusalCount,
      MAX_RECONNECT_DELAY_MS,
    );
    this.refusalCount += 1;
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = setTimeout(() => this.socket.connect(), maxDelayMs * Math.random());
  }
}
