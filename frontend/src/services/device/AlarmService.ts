import { createStore } from 'zustand/vanilla';

import type { AlarmAdapter } from '../../adapters/alarm';

export type AlarmSource = 'alert' | 'toolbox';

/** The one alarm that alerts and the toolbox share. `source` is null while it is silent. */
export class AlarmService {
  readonly store = createStore<{ source: AlarmSource | null }>(() => ({ source: null }));

  constructor(private readonly adapter: AlarmAdapter) {}

  /** Resolves to whether the device started the sound. */
  async startAlarm(source: AlarmSource): Promise<boolean> {
    this.store.setState({ source });
    try {
      await this.adapter.startAlarm();
      return true;
    } catch {
      this.store.setState({ source: null });
      return false;
    }
  }

  async stopAlarm(): Promise<void> {
    if (this.store.getState().source === null) return;
    this.store.setState({ source: null });
    await this.adapter.stopAlarm();
  }
}
