import type { LookupTokens } from './LookupTokens';
import type { TipRecords } from './TipRecords';
import type { QueuedAnswer, QueuedTip, TipContent } from '../../store/tipStore';
import type { Tip } from '../../types/generated';
import { RefusalError } from '../api/errors';
import type { HttpClient } from '../api/httpClient';
import { IdleTimeout } from '../api/IdleTimeout';
import { createTipAnswer, uploadTip } from '../api/tipApi';
import type { PersistentQueue } from '../queue/PersistentQueue';
import type { UserScope } from '../user/UserScope';

/**
 * Resolves to whether `payload` is stored or delivered. Otherwise it leaves the queue, where it
 * would look safe and vanish at the next restart.
 */
async function storeOrDeliver<Payload extends { id: string }>(
  queue: PersistentQueue<Payload>,
  payload: Payload,
): Promise<boolean> {
  if (await queue.putEntry(payload.id, payload)) return true;
  await queue.sendAllEntries();
  if (!queue.findEntry(payload.id)) return true;
  await queue.removeEntry(payload.id);
  return false;
}

/** Sends tips and answers. Each has its own queue, so that an upload delays no answer. */
export class TipOutbox {
  readonly tipQueue: PersistentQueue<QueuedTip>;
  readonly answerQueue: PersistentQueue<QueuedAnswer>;
  private readonly uploadClient: HttpClient;

  constructor(
    private readonly scope: UserScope,
    private readonly records: TipRecords,
    private readonly tokens: LookupTokens,
  ) {
    this.uploadClient = new IdleTimeout(scope.httpClient).httpClient;
    this.tipQueue = scope.createQueue<QueuedTip>('tipQueue', {
      sendPayload: (tip) => this.sendTip(tip),
      isOrdered: true,
    });
    this.answerQueue = scope.createQueue<QueuedAnswer>('tipAnswerQueue', {
      sendPayload: (answer) => this.sendAnswer(answer),
      isOrdered: true,
    });
  }

  /** Resolves to whether the tip is stored or delivered. */
  async enqueueTip(content: TipContent, photoPaths: string[]): Promise<boolean> {
    const tip: QueuedTip = { ...this.createEntryFields(), ...content, photoPaths };
    const canSend = !tip.anonymous || (await this.tokens.createToken(tip.id));
    if (canSend && (await storeOrDeliver(this.tipQueue, tip))) return true;
    await this.tokens.removeToken(tip.id);
    return false;
  }

  /** Resolves to whether the answer is stored or delivered. */
  enqueueAnswer(tipId: string, text: string): Promise<boolean> {
    return storeOrDeliver(this.answerQueue, { ...this.createEntryFields(), tipId, text });
  }

  /** Any other tip stays, because the server may already hold it. */
  async removeRefusedTip(tipId: string): Promise<void> {
    if (!this.tipQueue.findEntry(tipId)?.refusal) return;
    await this.tipQueue.removeEntry(tipId);
    await this.tokens.removeToken(tipId);
  }

  private createEntryFields(): { id: string; createdAt: string } {
    const id = this.scope.device.adapters.random.createUuid();
    return { id, createdAt: new Date().toISOString() };
  }

  /** After a lost response, a sync may return the tip, which saves uploading its photos again. */
  private async sendTip(tip: QueuedTip): Promise<void> {
    await this.storeResponse(this.records.findTip(tip.id) ?? (await this.uploadQueuedTip(tip)));
  }

  private async uploadQueuedTip(tip: QueuedTip): Promise<Tip> {
    const { id, category, text, anonymous, position, photoPaths } = tip;
    const lookupToken = anonymous ? await this.tokens.requireToken(id) : undefined;
    const photos = await Promise.all(photoPaths.map((path) => this.readPhoto(path)));
    const fields = { id, category, text, anonymous, lookupToken, ...position };
    return uploadTip(this.uploadClient, fields, photos);
  }

  private async sendAnswer({ id, tipId, text }: QueuedAnswer): Promise<void> {
    const answer = { id, text, lookupToken: await this.tokens.findToken(tipId) };
    await this.storeResponse(await createTipAnswer(this.scope.httpClient, tipId, answer));
  }

  /** A missing file is a refusal, because retrying it would block every later tip. */
  private readPhoto(path: string): Promise<Blob> {
    return this.scope.device.adapters.files.getJpegUploadPart(path).catch((cause: Error) => {
      throw new RefusalError('photo_missing', cause.message);
    });
  }

  private async storeResponse(tip: Tip): Promise<void> {
    await Promise.all([this.records.mergeTips([tip]), this.tokens.markChecked(tip.id)]);
  }
}
