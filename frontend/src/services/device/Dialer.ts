import { createStore } from 'zustand/vanilla';

import type { LinkAdapter } from '../../adapters/links';

interface DialerState {
  /** The number that the device could not dial, shown so the user can call from another phone. */
  undialledNumber: { phone: string; extension?: string | null } | null;
}

export class Dialer {
  readonly store = createStore<DialerState>(() => ({ undialledNumber: null }));

  constructor(private readonly links: LinkAdapter) {}

  async dialNumber(phone: string, extension?: string | null): Promise<void> {
    try {
      await this.links.openDialer(phone, extension);
    } catch {
      this.store.setState({ undialledNumber: { phone, extension } });
    }
  }

  dismissUndialledNumber(): void {
    this.store.setState({ undialledNumber: null });
  }
}
