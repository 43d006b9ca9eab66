import { createStore } from 'zustand/vanilla';

import type { FileAdapter } from '../../adapters/files';
import type { PlanState } from '../../store/planStore';
import type { PlanDocumentList } from '../../types/generated';
import type { TaggedBody } from '../api/conditionalFetch';
import { UnreachableError } from '../api/errors';
import type { HttpClient } from '../api/httpClient';
import { fetchPlanImage, fetchPlansIfChanged } from '../api/planApi';

const SNAPSHOT_PATH = 'plans/plans.json';
const IMAGE_DIRECTORY = 'plans/images';

/** How long newer text waits for its images before it replaces the old copy without them. */
const IMAGE_WAIT_TIMEOUT_MS = 5000;

type PlanSnapshot = TaggedBody<PlanDocumentList>;

/** The last segment of `url` is a content digest, so a stored image never needs replacing. */
export function getImageName(url: string): string {
  return url.slice(url.lastIndexOf('/') + 1);
}

function getImagePath(name: string): string {
  return `${IMAGE_DIRECTORY}/${name}`;
}

/** Keeps every plan and its images on the device, without expiry and across sessions. */
export class PlanService {
  readonly store = createStore<PlanState>(() => ({
    plans: undefined,
    imageNames: [],
    hasFailed: false,
    hasWriteFailed: false,
  }));

  private snapshot: PlanSnapshot | undefined;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly files: FileAdapter) {}

  /** Never rejects: the next refresh replaces an unreadable copy. */
  async restorePlans(): Promise<void> {
    this.lastOperation = Promise.allSettled([this.loadSnapshot(), this.loadImageNames()]);
    await this.lastOperation;
  }

  /**
   * Rejects when the plans or an image could not be downloaded. Refreshes run one at a time, so
   * that none removes the images of another. If the stored copy has `currentEtag`, only its missing
   * images are requested.
   */
  refreshPlans(httpClient: HttpClient, currentEtag?: string): Promise<void> {
    const refresh = this.lastOperation.then(() => this.runRefresh(httpClient, currentEtag));
    this.lastOperation = Promise.allSettled([refresh]);
    return refresh;
  }

  reportFailure(): void {
    this.store.setState({ hasFailed: true });
  }

  getImageUri(name: string): string {
    return this.files.getUri(getImagePath(name));
  }

  private async loadSnapshot(): Promise<void> {
    const text = await this.files.readText(SNAPSHOT_PATH);
    if (text === null) return;
    const snapshot: PlanSnapshot = JSON.parse(text);
    this.store.setState({ plans: snapshot.body.items });
    this.snapshot = snapshot;
  }

  private async loadImageNames(): Promise<void> {
    this.store.setState({ imageNames: await this.files.listDirectory(IMAGE_DIRECTORY) });
  }

  /** New images are written first and old ones removed last, so an interruption loses nothing. */
  private async runRefresh(httpClient: HttpClient, currentEtag?: string): Promise<void> {
    const snapshot = await this.fetchSnapshot(httpClient, currentEtag);
    const imageUrls = snapshot.body.items.flatMap(({ images }) => images.map(({ url }) => url));
    const download = this.downloadMissingImages(httpClient, imageUrls);
    await new Promise<void>((resolve) => {
      const timeout = setTimeout(resolve, IMAGE_WAIT_TIMEOUT_MS);
      void download.then(() => clearTimeout(timeout)).then(resolve);
    });
    await this.saveSnapshot(snapshot);

    const failedUrls = await download;
    // After a failed write, the copy on disk still refers to the old images.
    if (!this.store.getState().hasWriteFailed) await this.removeUnusedImages(imageUrls);
    if (failedUrls.length > 0)
      throw new UnreachableError(`Image downloads failed: ${failedUrls.join(', ')}`);
  }

  private async fetchSnapshot(httpClient: HttpClient, currentEtag?: string): Promise<PlanSnapshot> {
    try {
      const storedEtag = this.snapshot?.etag;
      const isCurrent = currentEtag !== undefined && currentEtag === storedEtag;
      const newSnapshot = isCurrent ? null : await fetchPlansIfChanged(httpClient, storedEtag);
      const snapshot = newSnapshot ?? this.snapshot;
      if (!snapshot) throw new UnreachableError('/plans: status 304 without a cached body');
      this.store.setState({ hasFailed: false });
      return snapshot;
    } catch (error) {
      this.reportFailure();
      throw error;
    }
  }

  private async saveSnapshot(snapshot: PlanSnapshot): Promise<void> {
    if (snapshot === this.snapshot && !this.store.getState().hasWriteFailed) return;
    const isWritten = await this.tryWriteFile(SNAPSHOT_PATH, JSON.stringify(snapshot));
    this.snapshot = snapshot;
    this.store.setState({ plans: snapshot.body.items, hasWriteFailed: !isWritten });
  }

  /**
   * Resolves to the URLs whose download failed. Downloads are sequential, because the platforms
   * limit concurrent requests per host and a panic must not wait for a free connection.
   */
  private async downloadMissingImages(httpClient: HttpClient, urls: string[]): Promise<string[]> {
    const failedUrls: string[] = [];
    for (const url of new Set(urls)) {
      const name = getImageName(url);
      if (this.store.getState().imageNames.includes(name)) continue;
      try {
        const bytes = await fetchPlanImage(httpClient, url);
        if (await this.tryWriteFile(getImagePath(name), bytes))
          this.store.setState(({ imageNames }) => ({ imageNames: [...imageNames, name] }));
      } catch {
        failedUrls.push(url);
      }
    }
    return failedUrls;
  }

  private async removeUnusedImages(usedUrls: string[]): Promise<void> {
    const usedNames = usedUrls.map(getImageName);
    for (const name of this.store.getState().imageNames)
      if (!usedNames.includes(name)) await this.files.removePath(getImagePath(name));
    await this.loadImageNames();
  }

  /** A full disk does not fail the refresh, whose retry would repeat the downloads every 10 s. */
  private async tryWriteFile(path: string, content: string | Uint8Array): Promise<boolean> {
    try {
      await this.files.writeFile(path, content);
      return true;
    } catch {
      return false;
    }
  }
}
