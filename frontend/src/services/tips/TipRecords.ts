import type { TipRecordState } from '../../store/tipStore';
import type { Tip } from '../../types/generated';
import { createFileStorage } from '../storage/fileStorage';
import type { PersistentStore } from '../storage/PersistentStore';
import type { UserScope } from '../user/UserScope';

/** The server never removes a reply, so the reply count orders versions before `updatedAt` does. */
function isOlderVersion(tip: Tip, storedTip: Tip): boolean {
  if (tip.replies.length !== storedTip.replies.length)
    return tip.replies.length < storedTip.replies.length;
  return Date.parse(tip.updatedAt) < Date.parse(storedTip.updatedAt);
}

/** The latest known version of each tip that the server holds. */
export class TipRecords {
  readonly store: PersistentStore<TipRecordState>;

  constructor(scope: UserScope) {
    const storage = createFileStorage(scope.device.adapters.files);
    this.store = scope.createStore<TipRecordState>('tips', { tipsById: {} }, storage);
  }

  findTip(tipId: string): Tip | undefined {
    return this.store.getState().tipsById[tipId];
  }

  hasNamedTips(): boolean {
    return Object.values(this.store.getState().tipsById).some(({ userId }) => userId !== null);
  }

  async mergeTips(tips: Tip[]): Promise<void> {
    if (tips.length === 0) return;
    const tipsById = { ...this.store.getState().tipsById };
    for (const tip of tips) {
      const storedTip = tipsById[tip.id];
      if (!storedTip || !isOlderVersion(tip, storedTip)) tipsById[tip.id] = tip;
    }
    await this.store.saveState({ tipsById });
  }
}
