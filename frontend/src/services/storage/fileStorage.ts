import type { FileAdapter } from '../../adapters/files';
import type { KeyValueStorage } from '../../adapters/storage';

/** Keeps each value in its own file. AsyncStorage cannot read a value above 2 MB on Android. */
export function createFileStorage(files: FileAdapter): KeyValueStorage {
  const getPath = (key: string): string => `state/${key}.json`;
  return {
    getItem: (key) => files.readText(getPath(key)),
    setItem: (key, value) => files.writeFile(getPath(key), value),
    removeItem: (key) => files.removePath(getPath(key)),
  };
}
