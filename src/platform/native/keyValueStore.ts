import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { Platform } from 'react-native'

import type { KeyValueStore } from '../keyValueStore'

const ANDROID_12_API_LEVEL = 31

export function createKeyValueStore(): KeyValueStore {
  const storage = createAsyncStorage('earshot')
  return {
    getAllKeys: () => storage.getAllKeys(),
    async getMany(keys) {
      const results = await Promise.all(splitIntoBatches(keys).map(storage.getMany))
      return Object.fromEntries(results.flatMap((result) => Object.entries(result)))
    },
    async setMany(entries) {
      for (const batch of splitIntoBatches(Object.entries(entries))) {
        await storage.setMany(Object.fromEntries(batch))
      }
    },
    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys)) await storage.removeMany(batch)
    },
  }
}

/**
 * Each call binds all its keys in one SQL statement, and fails above SQLite's variable limit.
 * Android uses the system's SQLite, whose limit was raised in Android 12.
 */
function splitIntoBatches<Item>(items: Item[]): Item[][] {
  const batchSize =
    Platform.OS === 'android' && Platform.Version < ANDROID_12_API_LEVEL ? 999 : 32_766
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize)
  )
}
