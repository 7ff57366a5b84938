import type { ZodType } from 'zod'

import type { Platform } from '@/platform/platform'

import type { StorageScope } from './types'
import type { WriteQueue } from './writeQueue'

/** Invalid records move here, inside their scope, so that wiping the scope removes them too. */
export const INVALID_RECORD_PREFIX = 'invalid/'

export interface ClosableStorageScope extends StorageScope {
  /** Makes later changes do nothing, so that a late callback cannot undo a wipe. */
  close(): void
}

class InvalidRecordError extends Error {
  override name = 'InvalidRecordError'
}

export function createStorageScope(
  scopePrefix: string,
  writeQueue: WriteQueue,
  { keyValueStore, crashReporter }: Pick<Platform, 'keyValueStore' | 'crashReporter'>
): ClosableStorageScope {
  let isClosed = false

  function enqueueChange(key: string, json: string | null): void {
    if (!isClosed) writeQueue.enqueue(scopePrefix + key, json)
  }

  /** A change can reach the disk during `read`, so those pending before it count as well. */
  async function readWithPendingChanges<Result>(
    read: () => Promise<Result>
  ): Promise<[Result, Map<string, string | null>]> {
    const earlierChanges = [...writeQueue.pendingChanges]
    const result = await read()
    return [result, new Map([...earlierChanges, ...writeQueue.pendingChanges])]
  }

  async function getMany<Value>(
    keys: readonly string[],
    schema: ZodType<Value>
  ): Promise<Map<string, Value>> {
    const [storedRecords, changes] = await readWithPendingChanges(() =>
      keyValueStore.getMany(keys.map((key) => scopePrefix + key))
    )
    const values = new Map<string, Value>()
    for (const key of keys) {
      const fullKey = scopePrefix + key
      const json = changes.has(fullKey) ? changes.get(fullKey) : storedRecords[fullKey]
      if (typeof json !== 'string') continue
      try {
        values.set(key, schema.parse(JSON.parse(json)))
      } catch {
        enqueueChange(INVALID_RECORD_PREFIX + key, json)
        enqueueChange(key, null)
        crashReporter.reportError(new InvalidRecordError('A stored record failed validation'))
      }
    }
    return values
  }

  async function listKeys(prefix: string): Promise<string[]> {
    const [storedKeys, changes] = await readWithPendingChanges(() => keyValueStore.getAllKeys())
    return [...new Set([...storedKeys, ...changes.keys()])]
      .filter((key) => key.startsWith(scopePrefix + prefix) && changes.get(key) !== null)
      .map((key) => key.slice(scopePrefix.length))
  }

  return {
    getMany,
    get: async (key, schema) => (await getMany([key], schema)).get(key),
    listKeys,
    listValues: async (prefix, schema) => [
      ...(await getMany(await listKeys(prefix), schema)).values(),
    ],
    set: (key, value) => enqueueChange(key, JSON.stringify(value)),
    remove: (key) => enqueueChange(key, null),
    flush: writeQueue.flush,
    close() {
      isClosed = true
    },
  }
}
