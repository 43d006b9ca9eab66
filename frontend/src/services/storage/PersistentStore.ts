import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../../adapters/storage';

const FORMAT_VERSION = 1;

/**
 * A zustand store whose state is kept under one storage key. zustand's `persist` middleware is not
 * used, because after a failed read it overwrites the stored state, which may hold a queued panic.
 */
export class PersistentStore<State extends object> {
  readonly getState: StoreApi<State>['getState'];
  readonly getInitialState: StoreApi<State>['getInitialState'];
  readonly subscribe: StoreApi<State>['subscribe'];
  private readonly setState: StoreApi<State>['setState'];
  private isWritable = false;
  private lastWrite: Promise<boolean> = Promise.resolve(true);

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    initialState: State,
  ) {
    const store = createStore(() => initialState);
    this.getState = store.getState;
    this.getInitialState = store.getInitialState;
    this.subscribe = store.subscribe;
    this.setState = store.setState;
  }

  /** Rejects when the storage cannot be read. The store then works in memory only. */
  async loadState(): Promise<void> {
    const text = await this.storage.getItem(this.key);
    if (text !== null) this.setState(JSON.parse(text).state);
    this.isWritable = true;
  }

  /** Applies `changes` in memory at once, and resolves to whether they reached the storage. */
  saveState(changes: Partial<State>): Promise<boolean> {
    this.setState(changes);
    if (!this.isWritable) return Promise.resolve(false);
    this.lastWrite = this.lastWrite.then(() => this.writeState());
    return this.lastWrite;
  }

  /** Finishes pending writes and ignores later ones, such as those of a late response. */
  async closeStorage(): Promise<void> {
    this.isWritable = false;
    await this.lastWrite;
  }

  async eraseStorage(): Promise<void> {
    await this.closeStorage();
    await this.storage.removeItem(this.key);
  }

  private async writeState(): Promise<boolean> {
    try {
      await this.storage.setItem(
        this.key,
        JSON.stringify({ version: FORMAT_VERSION, state: this.getState() }),
      );
      return true;
    } catch {
      return false;
    }
  }
}
