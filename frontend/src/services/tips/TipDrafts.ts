import type { TipPhotos } from './TipPhotos';
import type { PhotoSource } from '../../adapters/photoPicker';
import { MAX_PHOTO_BYTE_COUNT, MAX_PHOTO_COUNT } from '../../config/tips';
import type { QueueEntry } from '../../store/queueStore';
import { EMPTY_TIP_DRAFT, type QueuedTip, type TipDraftState } from '../../store/tipStore';
import type { PhotoFailure, TipDraft } from '../../types/tips';
import type { PersistentQueue } from '../queue/PersistentQueue';
import type { PersistentStore } from '../storage/PersistentStore';
import type { UserScope } from '../user/UserScope';

/** Returns the content of a refused `entry`, and otherwise an empty draft. */
export function buildInitialDraft(entry: QueueEntry<QueuedTip> | undefined): TipDraft {
  if (!entry?.refusal) return EMPTY_TIP_DRAFT;
  const { category, text, photoPaths, position, anonymous } = entry.payload;
  const attachLocation = position !== null;
  return { category, text, photoPaths, attachLocation, originalPosition: position, anonymous };
}

/** What the user has entered and not yet submitted. */
export class TipDrafts {
  readonly store: PersistentStore<TipDraftState>;

  constructor(
    private readonly scope: UserScope,
    private readonly tipQueue: PersistentQueue<QueuedTip>,
    private readonly photos: TipPhotos,
  ) {
    this.store = scope.createStore<TipDraftState>('tipDrafts', {
      draftsByKey: {},
      answersByTipId: {},
    });
  }

  getDraft(draftKey: string): TipDraft {
    const storedDraft = this.store.getState().draftsByKey[draftKey];
    return storedDraft ?? buildInitialDraft(this.tipQueue.findEntry(draftKey));
  }

  hasContent(): boolean {
    const { draftsByKey, answersByTipId } = this.store.getState();
    return (
      Object.values(draftsByKey).some(({ text, photoPaths }) => text || photoPaths.length > 0) ||
      Object.keys(answersByTipId).length > 0
    );
  }

  updateDraft(draftKey: string, changes: Partial<TipDraft>): void {
    const { draftsByKey } = this.store.getState();
    const draft = { ...this.getDraft(draftKey), ...changes };
    void this.store.saveState({ draftsByKey: { ...draftsByKey, [draftKey]: draft } });
  }

  async removeDraft(draftKey: string): Promise<void> {
    const { [draftKey]: removedDraft, ...draftsByKey } = this.store.getState().draftsByKey;
    await this.store.saveState({ draftsByKey });
    await this.removeUnusedPhotos(removedDraft?.photoPaths ?? []);
  }

  getAnswer(tipId: string): string {
    return this.store.getState().answersByTipId[tipId] ?? '';
  }

  updateAnswer(tipId: string, text: string): void {
    const { [tipId]: _previous, ...answersByTipId } = this.store.getState().answersByTipId;
    if (text) answersByTipId[tipId] = text;
    void this.store.saveState({ answersByTipId });
  }

  /** Adds each acceptable photo that the user picks. Resolves to why any was left out. */
  async addPhotos(draftKey: string, source: PhotoSource): Promise<PhotoFailure | null> {
    const freeSlotCount = MAX_PHOTO_COUNT - this.getDraft(draftKey).photoPaths.length;
    if (freeSlotCount <= 0) return null;
    try {
      if (source === 'camera' && !(await this.requestCameraPermission())) return 'cameraDenied';
      const { photoPicker } = this.scope.device.adapters;
      const pickedPhotos = await photoPicker.pickPhotos(source, freeSlotCount);
      const validPhotos = pickedPhotos.filter(({ byteCount }) => byteCount <= MAX_PHOTO_BYTE_COUNT);
      for (const { uri } of validPhotos) {
        const path = await this.photos.importUpload(uri);
        this.updateDraft(draftKey, { photoPaths: [...this.getDraft(draftKey).photoPaths, path] });
      }
      return validPhotos.length < pickedPhotos.length ? 'tooLarge' : null;
    } catch {
      return 'importFailed';
    }
  }

  async removePhoto(draftKey: string, removedPath: string): Promise<void> {
    const photoPaths = this.getDraft(draftKey).photoPaths.filter((path) => path !== removedPath);
    this.updateDraft(draftKey, { photoPaths });
    await this.removeUnusedPhotos([removedPath]);
  }

  /** Removes those of `paths` that belong to no draft and no queued tip. Never rejects. */
  async removeUnusedPhotos(paths: string[]): Promise<void> {
    if (paths.length === 0) return;
    // After a failed read or write, the storage may refer to photos that memory does not.
    const writeResults = await Promise.all([
      this.store.saveState({}),
      this.tipQueue.store.saveState({}),
    ]);
    if (writeResults.includes(false)) return;
    const usedPaths = [
      ...Object.values(this.store.getState().draftsByKey),
      ...this.tipQueue.getEntries().map(({ payload }) => payload),
    ].flatMap(({ photoPaths }) => photoPaths);
    await this.photos.removeUploads(paths.filter((path) => !usedPaths.includes(path)));
  }

  /** A blocked permission is reported to the form, which offers the system settings. */
  private async requestCameraPermission(): Promise<boolean> {
    const { permissions } = this.scope.device;
    await permissions.refreshPermissions();
    if (permissions.store.getState().camera === 'blocked') return false;
    return permissions.requestPermission('camera');
  }
}
