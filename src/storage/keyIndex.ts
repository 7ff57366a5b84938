import type { KeyValueStore } from '@/platform/keyValueStore'

/**
 * Wraps `store` so that it reads its keys from disk once. Each service lists its records at
 * start-up, and the keys include every page of the history.
 */
export function addKeyIndex(store: KeyValueStore): KeyValueStore {
  const keys = new Set<string>()
  let loadPromise: Promise<void> | null = null

  async function loadKeys(): Promise<void> {
    for (const key of await store.getAllKeys()) keys.add(key)
  }

  return {
    async getAllKeys() {
      loadPromise ??= loadKeys().catch((error: unknown) => {
        loadPromise = null
        throw error
      })
      await loadPromise
      return [...keys]
    },
    getMany: (requestedKeys) => store.getMany(requestedKeys),
    setMany(entries) {
      // A divided write can fail after storing some keys, and a wipe must find those too.
      for (const key of Object.keys(entries)) keys.add(key)
      return store.setMany(entries)
    },
    async removeMany(removedKeys) {
      await store.removeMany(removedKeys)
      for (const key of removedKeys) keys.delete(key)
    },
  }
}
