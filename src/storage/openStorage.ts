import type { Platform } from '@/platform/platform'

import { addKeyIndex } from './keyIndex'
import { MIGRATIONS, migrateStore } from './migrateStore'
import {
  createStorageScope,
  INVALID_RECORD_PREFIX,
  type ClosableStorageScope,
} from './storageScope'
import { createWriteQueue, type WriteQueue } from './writeQueue'

export type ScopeName = 'app' | 'account'

export interface Storage {
  status: WriteQueue['status']
  openScope(name: ScopeName): ClosableStorageScope
  /** Removes every record of the scope in one transaction. */
  wipeScope(name: ScopeName): Promise<void>
  removeInvalidRecords(name: ScopeName): Promise<void>
}

export async function openStorage(platform: Platform): Promise<Storage> {
  await migrateStore(platform, MIGRATIONS)
  const keyValueStore = addKeyIndex(platform.keyValueStore)
  const dependencies = { ...platform, keyValueStore }
  const writeQueue = createWriteQueue(dependencies)

  async function removeRecords(prefix: string): Promise<void> {
    await writeQueue.discard(prefix)
    const keys = await keyValueStore.getAllKeys()
    await keyValueStore.removeMany(keys.filter((key) => key.startsWith(prefix)))
  }

  return {
    status: writeQueue.status,
    openScope: (name) => createStorageScope(`${name}/`, writeQueue, dependencies),
    wipeScope: (name) => removeRecords(`${name}/`),
    removeInvalidRecords: (name) => removeRecords(`${name}/${INVALID_RECORD_PREFIX}`),
  }
}
