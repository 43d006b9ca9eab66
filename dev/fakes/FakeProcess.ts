import type { Disk } from './disk';
import type { Unsubscribe } from '../../frontend/src/types/subscription';

export type FakePlatform = 'ios' | 'android';

/** An adapter for the app, and the controls with which a test scripts and observes it. */
export interface Fake<Adapter, Controls> {
  adapter: Adapter;
  controls: Controls;
}

interface Emitter<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
  emit(event: Event): void;
  getListenerCount(): number;
}

/** One run of the app. It owns the timers and listeners that end when the app is killed. */
export class FakeProcess {
  private isAlive = true;
  private readonly cleanups = new Set<() => void>();

  constructor(
    readonly platform: FakePlatform,
    readonly disk: Disk,
  ) {}

  createEmitter<Event>(): Emitter<Event> {
    const listeners = new Set<(event: Event) => void>();
    this.cleanups.add(() => listeners.clear());
    return {
      subscribe: (listener) => {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
      emit: (event) => [...listeners].forEach((listener) => listener(event)),
      getListenerCount: () => listeners.size,
    };
  }

  startInterval(callback: () => void, intervalMs: number): Unsubscribe {
    const timer = this.isAlive ? setInterval(callback, intervalMs) : undefined;
    const stopInterval = (): void => clearInterval(timer);
    this.cleanups.add(stopInterval);
    return stopInterval;
  }

  /** Never settles after `kill`, so leftover callers cannot touch the next process's disk. */
  async runWhileAlive<Result>(operation: () => Result): Promise<Result> {
    return this.isAlive ? operation() : new Promise(() => undefined);
  }

  kill(): void {
    this.isAlive = false;
    this.cleanups.forEach((cleanup) => cleanup());
  }
}
