import type { LookupTokens } from './LookupTokens';
import type { FileAdapter } from '../../adapters/files';
import type { TipPhoto } from '../../types/tips';
import { fetchTipPhoto } from '../api/tipApi';
import type { UserScope } from '../user/UserScope';

/** The photo files of one user: those that wait for upload, and those downloaded for display. */
export class TipPhotos {
  private readonly files: FileAdapter;
  private readonly uploadDirectory: string;
  private readonly downloadDirectory: string;
  private readonly downloadPathsByUrl = new Map<string, string>();

  constructor(
    private readonly scope: UserScope,
    private readonly tokens: LookupTokens,
  ) {
    this.files = scope.device.adapters.files;
    this.uploadDirectory = `tips/uploads/${scope.user.id}`;
    this.downloadDirectory = `tips/downloads/${scope.user.id}`;
  }

  /** Copies a picked photo out of the cache directory, which can be purged. Resolves to its path. */
  async importUpload(sourceUri: string): Promise<string> {
    const path = this.createPath(this.uploadDirectory);
    await this.files.importFile(sourceUri, path);
    return path;
  }

  async listUploads(): Promise<string[]> {
    const names = await this.files.listDirectory(this.uploadDirectory);
    return names.map((name) => `${this.uploadDirectory}/${name}`);
  }

  /** Never rejects: a file that cannot be removed is tried again at the next launch. */
  async removeUploads(paths: string[]): Promise<void> {
    await Promise.allSettled(paths.map((path) => this.files.removePath(path)));
  }

  /** Resolves to a URI for `Image`. A server photo is downloaded once for each launch. */
  async loadPhoto(tipId: string, { origin, path }: TipPhoto): Promise<string> {
    if (origin === 'device') return this.files.getUri(path);
    const filePath = this.downloadPathsByUrl.get(path) ?? (await this.downloadPhoto(tipId, path));
    return this.files.getUri(filePath);
  }

  removeDownloads(): Promise<void> {
    return this.files.removePath(this.downloadDirectory);
  }

  async removeAllPhotos(): Promise<void> {
    await Promise.all([this.files.removePath(this.uploadDirectory), this.removeDownloads()]);
  }

  private async downloadPhoto(tipId: string, url: string): Promise<string> {
    const { httpClient } = this.scope;
    const bytes = await fetchTipPhoto(httpClient, url, await this.tokens.findToken(tipId));
    const path = this.createPath(this.downloadDirectory);
    await this.files.writeFile(path, bytes);
    this.downloadPathsByUrl.set(url, path);
    return path;
  }

  private createPath(directory: string): string {
    return `${directory}/${this.scope.device.adapters.random.createUuid()}.jpg`;
  }
}
