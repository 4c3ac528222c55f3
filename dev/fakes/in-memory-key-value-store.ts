import type { KeyValueStore } from '@infrastructure/storage/key-value-store';

/** Android's cursor window: a larger value is written but cannot be read back. */
export const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;
/** The database size that app.config.ts sets for Android. */
const DEFAULT_CAPACITY_BYTES = 256 * 1024 * 1024;

export interface InMemoryKeyValueStore extends KeyValueStore {
  readonly entries: ReadonlyMap<string, string>;
  /** `getItem` rejects for these keys. */
  readonly unreadableKeys: Set<string>;
  /** `setItem` rejects if it would increase `storedBytes` above this. Lower it to simulate a full disk. */
  capacityBytes: number;
  /** The number of writes that still succeed; later ones reject. Lower it to simulate a killed app. */
  remainingWriteCount: number;
  /** The UTF-8 size of all stored values. */
  storedBytes: number;
  /** The UTF-8 size of all values that `setItem` has accepted. */
  writtenBytes: number;
  /** The number of `setItem` and `removeItem` calls that succeeded. */
  writeCount: number;
}

/** Runs `action` at once, and turns an exception into a rejection. */
function runAsPromise<Value>(action: () => Value): Promise<Value> {
  return new Promise((resolve) => resolve(action()));
}

/** A stand-in for AsyncStorage under Node, with Android's limits. */
export function createInMemoryKeyValueStore(
  initialEntries: Iterable<readonly [string, string]> = [],
): InMemoryKeyValueStore {
  const entries = new Map(initialEntries);
  const sizesByKey = new Map([...entries].map(([key, value]) => [key, Buffer.byteLength(value)]));

  function readValue(key: string): string | null {
    if (store.unreadableKeys.has(key)) throw new Error(`Cannot read key "${key}": it is in unreadableKeys`);
    const sizeBytes = sizesByKey.get(key) ?? 0;
    if (sizeBytes > MAX_READABLE_VALUE_BYTES) {
      throw new Error(`Cannot read key "${key}": ${sizeBytes} bytes exceed ${MAX_READABLE_VALUE_BYTES}`);
    }
    return entries.get(key) ?? null;
  }

  /** Accounts for a write that leaves `sizeBytes` under `key`, or throws if a limit refuses it. */
  function recordWrite(key: string, sizeBytes: number): void {
    if (store.remainingWriteCount <= 0) throw new Error(`Cannot write key "${key}": remainingWriteCount is 0`);
    const addedBytes = sizeBytes - (sizesByKey.get(key) ?? 0);
    if (addedBytes > 0 && store.storedBytes + addedBytes > store.capacityBytes) {
      throw new Error(`Cannot write key "${key}": storedBytes would exceed capacityBytes ${store.capacityBytes}`);
    }
    sizesByKey.set(key, sizeBytes);
    store.remainingWriteCount -= 1;
    store.writeCount += 1;
    store.storedBytes += addedBytes;
    store.writtenBytes += sizeBytes;
  }

  const store: InMemoryKeyValueStore = {
    entries,
    unreadableKeys: new Set(),
    capacityBytes: DEFAULT_CAPACITY_BYTES,
    remainingWriteCount: Infinity,
    storedBytes: [...sizesByKey.values()].reduce((sum, sizeBytes) => sum + sizeBytes, 0),
    writtenBytes: 0,
    writeCount: 0,
    getAllKeys: () => Promise.resolve([...entries.keys()]),
    getItem: (key) => runAsPromise(() => readValue(key)),
    setItem: (key, value) =>
      runAsPromise(() => {
        recordWrite(key, Buffer.byteLength(value));
        entries.set(key, value);
      }),
    removeItem: (key) =>
      runAsPromise(() => {
        recordWrite(key, 0);
        entries.delete(key);
      }),
  };
  return store;
}
