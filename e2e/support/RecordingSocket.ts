import { expect } from '@playwright/test';
import { io, type Socket } from 'socket.io-client';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

/** A Socket.IO client that keeps every event that it receives. */
export class RecordingSocket {
  private readonly events: { name: string; payload: unknown }[] = [];
  private readonly socket: Socket;

  constructor(apiUrl: string, path: string, token?: string) {
    this.socket = io(apiUrl, {
      path,
      auth: { token },
      transports: ['websocket'],
      autoConnect: false,
      reconnection: false,
      forceNew: true,
    });
    this.socket.onAny((name, payload) => this.events.push({ name, payload }));
  }

  async connect(): Promise<void> {
    if (this.socket.connected) return;
    await new Promise<void>((resolve, reject) => {
      this.socket.once('connect', resolve).once('connect_error', reject).connect();
    });
  }

  disconnect(): void {
    this.socket.disconnect();
  }

  listEvents<Payload>(name: string): Payload[] {
    return this.events
      .filter((event) => event.name === name)
      .map(({ payload }) => payload as Payload);
  }

  /** Returns the first matching payload, which may have arrived before this call. */
  async waitForEvent<Payload>(
    name: string,
    predicate: (payload: Payload) => boolean = () => true,
  ): Promise<Payload> {
    const findPayload = (): Payload | undefined => this.listEvents<Payload>(name).find(predicate);
    await expect
      .poll(findPayload, { message: `socket event ${name}`, intervals: [50] })
      .toBeDefined();
    return findPayload() as Payload;
  }

  /** Returns the server's acknowledgement. */
  emitEvent<Result>(name: string, payload: unknown): Promise<Result> {
    return this.socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck(name, payload);
  }
}
