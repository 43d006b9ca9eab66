import { ApiClient } from './ApiClient';
import { RecordingSocket } from './RecordingSocket';

/** The console. Dispatch is offline for the app until `connectSocket` is called. */
export class Dispatch extends ApiClient {
  private readonly socket = new RecordingSocket(this.apiUrl, '/console/socket.io', this.token);

  async connectSocket(): Promise<RecordingSocket> {
    await this.socket.connect();
    return this.socket;
  }

  disconnectSocket(): void {
    this.socket.disconnect();
  }
}
