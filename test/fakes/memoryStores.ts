import type { Clock } from '@/platform/clock'
import type { FileDirectory, FileStore } from '@/platform/fileStore'
import type { KeyValueStore } from '@/platform/keyValueStore'
import type { SecureStore } from '@/platform/secureStore'

/** Runs `operation` asynchronously, and turns what it throws into a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation)
}

export interface MemoryKeyValueStore extends KeyValueStore {
  records: Map<string, string>
  /** The keys of each successful `setMany`. */
  transactions: string[][]
  /** Every key passed to `getMany`. */
  readKeys: string[]
  /** Runs before each write; throw from it to fail the write. */
  beforeWrite?: () => void
}

export function createMemoryKeyValueStore(): MemoryKeyValueStore {
  const records = new Map<string, string>()
  const store: MemoryKeyValueStore = {
    records,
    transactions: [],
    readKeys: [],
    getAllKeys: () => runAsync(() => [...records.keys()]),
    getMany: (keys) =>
      runAsync(() => {
        for (const key of keys) store.readKeys.push(key)
        return Object.fromEntries(keys.map((key) => [key, records.get(key) ?? null]))
      }),
    setMany: (entries) =>
      runAsync(() => {
        store.beforeWrite?.()
        for (const [key, value] of Object.entries(entries)) records.set(key, value)
        store.transactions.push(Object.keys(entries))
      }),
    removeMany: (keys) =>
      runAsync(() => {
        store.beforeWrite?.()
        for (const key of keys) records.delete(key)
      }),
  }
  return store
}

export function createMemorySecureStore(): SecureStore & { secrets: Map<string, string> } {
  const secrets = new Map<string, string>()
  return {
    secrets,
    get: (name) => runAsync(() => secrets.get(name) ?? null),
    set: (name, secret) => runAsync(() => void secrets.set(name, secret)),
    remove: (name) => runAsync(() => void secrets.delete(name)),
    clear: () => runAsync(() => secrets.clear()),
  }
}

type Directories = Record<FileDirectory, Map<string, { bytes: Uint8Array; modifiedAtMs: number }>>

export function createMemoryFileStore(clock: Clock): FileStore & { directories: Directories } {
  const directories: Directories = { audio: new Map(), avatars: new Map() }
  return {
    directories,
    list: (directory) =>
      runAsync(() =>
        [...directories[directory]].map(([name, { bytes, modifiedAtMs }]) => ({
          name,
          sizeBytes: bytes.length,
          modifiedAtMs,
        }))
      ),
    read: (directory, name) => runAsync(() => directories[directory].get(name)?.bytes ?? null),
    getUri: (directory, name) =>
      runAsync(() => (directories[directory].has(name) ? `file:///${directory}/${name}` : null)),
    write: (directory, name, bytes) =>
      runAsync(() => {
        directories[directory].set(name, { bytes, modifiedAtMs: clock.getTimeMs() })
      }),
    remove: (directory, name) => runAsync(() => void directories[directory].delete(name)),
    clear: (directory) => runAsync(() => directories[directory].clear()),
  }
}
