import type { Platform } from '@/platform/platform'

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
  const writeQueue = createWriteQueue(platform)

  async function removeRecords(prefix: string): Promise<void> {
    await writeQueue.discard(prefix)
    const keys = await platform.keyValueStore.getAllKeys()
    await platform.keyValueStore.removeMany(keys.filter((key) => key.startsWith(prefix)))
  }

  return {
    status: writeQueue.status,
    openScope: (name) => createStorageScope(`${name}/`, writeQueue, platform),
    wipeScope: (name) => removeRecords(`${name}/`),
    removeInvalidRecords: (name) => removeRecords(`${name}/${INVALID_RECORD_PREFIX}`),
  }
}
