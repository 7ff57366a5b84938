import * as idb from 'idb-keyval'

import type { FileDirectory, FileStore } from '@/platform/fileStore'
import type { KeyValueStore } from '@/platform/keyValueStore'
import type { SecureStore } from '@/platform/secureStore'

function openStore(name: string): idb.UseStore {
  return idb.createStore(`earshot-${name}`, 'records')
}

export function createBrowserKeyValueStore(): KeyValueStore {
  const store = openStore('values')
  return {
    getAllKeys: () => idb.keys<string>(store),
    async getMany(keys) {
      const values = await idb.getMany<string | undefined>(keys, store)
      return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]))
    },
    setMany: (entries) => idb.setMany(Object.entries(entries), store),
    removeMany: (keys) => idb.delMany(keys, store),
  }
}

/** A browser has no keystore: these secrets are stored in the clear. */
export function createBrowserSecureStore(): SecureStore {
  const store = openStore('secrets')
  return {
    get: async (name) => (await idb.get<string>(name, store)) ?? null,
    set: (name, secret) => idb.set(name, secret, store),
    remove: (name) => idb.del(name, store),
    clear: () => idb.clear(store),
  }
}

interface FileRecord {
  bytes: Uint8Array<ArrayBuffer>
  modifiedAtMs: number
}

export function createBrowserFileStore(): FileStore {
  const stores = { audio: openStore('audio'), avatars: openStore('avatars') }
  const readFile = async (directory: FileDirectory, name: string) =>
    (await idb.get<FileRecord>(name, stores[directory]))?.bytes ?? null

  return {
    async list(directory) {
      const files = await idb.entries<string, FileRecord>(stores[directory])
      return files.map(([name, { bytes, modifiedAtMs }]) => ({
        name,
        sizeBytes: bytes.length,
        modifiedAtMs,
      }))
    },
    read: readFile,
    async getUri(directory, name) {
      const bytes = await readFile(directory, name)
      return bytes && URL.createObjectURL(new Blob([bytes]))
    },
    write: (directory, name, bytes) =>
      idb.set(name, { bytes, modifiedAtMs: Date.now() }, stores[directory]),
    remove: (directory, name) => idb.del(name, stores[directory]),
    clear: (directory) => idb.clear(stores[directory]),
  }
}
