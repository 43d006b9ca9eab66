/** The synchronous store that outlives a simulated process. `localStorage` satisfies it. */
export interface Disk {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
}

export interface DurableValue<Value> {
  get(): Value;
  set(value: Value): void;
}

export function createMemoryDisk(): Disk {
  const entries = new Map<string, string>();
  return {
    getItem: (key) => entries.get(key) ?? null,
    setItem: (key, value) => void entries.set(key, value),
  };
}

export function createDurableValue<Value>(
  disk: Disk,
  name: string,
  initialValue: Value,
): DurableValue<Value> {
  const key = `device:${name}`;
  return {
    get: () => JSON.parse(disk.getItem(key) ?? JSON.stringify(initialValue)),
    set: (value) => disk.setItem(key, JSON.stringify(value)),
  };
}
