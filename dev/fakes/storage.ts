import { createDurableValue } from './disk';
import type { Fake, FakeProcess } from './FakeProcess';
import type { KeyValueStorage } from '../../frontend/src/adapters/storage';

export interface StorageControls {
  getEntries(): Record<string, string>;
  clear(): void;
  /** Simulates a keychain that is locked. */
  setReadsFailing(isFailing: boolean): void;
  /** Simulates a full disk. */
  setWritesFailing(isFailing: boolean): void;
}

export function createFakeStorage(
  process: FakeProcess,
  name: 'storage' | 'secureStorage',
): Fake<KeyValueStorage, StorageControls> {
  const entries = createDurableValue<Record<string, string>>(process.disk, name, {});
  let areReadsFailing = false;
  let areWritesFailing = false;

  function accessKey<Result>(key: string, operation: () => Result): Promise<Result> {
    return process.runWhileAlive(() => {
      if (name === 'secureStorage' && !/^[\w.-]+$/.test(key)) {
        throw new Error(`SecureStore key "${key}" must contain only letters, digits and ".-_".`);
      }
      return operation();
    });
  }

  return {
    adapter: {
      getItem: (key) =>
        accessKey(key, () => {
          if (areReadsFailing) throw new Error(`Cannot read key "${key}" from ${name}.`);
          return entries.get()[key] ?? null;
        }),
      setItem: (key, value) =>
        accessKey(key, () => {
          if (areWritesFailing) throw new Error(`Cannot write key "${key}" to ${name}.`);
          entries.set({ ...entries.get(), [key]: value });
        }),
      removeItem: (key) =>
        accessKey(key, () => {
          const remainingEntries = entries.get();
          delete remainingEntries[key];
          entries.set(remainingEntries);
        }),
    },
    controls: {
      getEntries: entries.get,
      clear: () => entries.set({}),
      setReadsFailing(isFailing) {
        areReadsFailing = isFailing;
      },
      setWritesFailing(isFailing) {
        areWritesFailing = isFailing;
      },
    },
  };
}
