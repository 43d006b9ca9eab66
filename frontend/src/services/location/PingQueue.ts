import type { PingParentType, PingBatchResponse } from '../../types/generated';
import type { LocationFix } from '../../types/geo';
import { RefusalError } from '../api/errors';
import { MAX_PING_BATCH_SIZE, sendPings } from '../api/pingApi';
import type { PersistentQueue } from '../queue/PersistentQueue';
import type { UserScope } from '../user/UserScope';

/** Four hours of pings, the longest walk or share. Beyond it the oldest are dropped. */
const MAX_BUFFERED_PING_COUNT = 2880;

export interface Ping extends LocationFix {
  id: string;
}

export interface PingParent {
  type: PingParentType;
  id: string;
}

interface BufferedPings {
  parent: PingParent;
  pings: Ping[];
}

interface PingQueueOptions {
  isParentReady: (parentId: string) => boolean;
  onDelivered: (parent: PingParent, newestPing: Ping, response: PingBatchResponse) => void;
}

/** Buffers pings with one queue entry per parent, and sends them in batches. */
export class PingQueue {
  private readonly queue: PersistentQueue<BufferedPings>;

  constructor(
    private readonly scope: UserScope,
    private readonly options: PingQueueOptions,
  ) {
    this.queue = scope.createQueue('pingQueue', {
      sendPayload: (buffer) => this.sendBatch(buffer),
      isOrdered: false,
      isReady: ({ parent }) => options.isParentReady(parent.id),
    });
  }

  /** Resolves after the attempt to send, so a background callback can wait for it. */
  async addPings(parent: PingParent, newPings: Ping[]): Promise<void> {
    const pings = [...this.listOtherPings(parent.id, newPings), ...newPings];
    await this.queue.putEntry(parent.id, { parent, pings: pings.slice(-MAX_BUFFERED_PING_COUNT) });
    await this.queue.sendDueEntries();
  }

  /** The newest pings go first, because the current position matters most. */
  private async sendBatch({ parent, pings }: BufferedPings): Promise<void> {
    const batch = pings.slice(-MAX_PING_BATCH_SIZE);
    const newestPing = batch.at(-1);
    if (!newestPing) return;
    try {
      const response = await sendPings(this.scope.httpClient, {
        parentType: parent.type,
        parentId: parent.id,
        pings: batch,
        batteryLevel: await this.scope.device.adapters.battery.getLevel(),
      });
      this.options.onDelivered(parent, newestPing, response);
    } catch (error) {
      // Refused coordinates are deleted: the user can do nothing with them.
      if (!(error instanceof RefusalError)) throw error;
    }
    const unsentPings = this.listOtherPings(parent.id, batch);
    if (unsentPings.length > 0)
      await this.queue.putEntry(parent.id, { parent, pings: unsentPings });
    else await this.queue.removeEntry(parent.id);
  }

  private listOtherPings(parentId: string, excludedPings: Ping[]): Ping[] {
    const excludedIds = new Set(excludedPings.map(({ id }) => id));
    return (
      this.queue.findEntry(parentId)?.payload.pings.filter(({ id }) => !excludedIds.has(id)) ?? []
    );
  }
}
