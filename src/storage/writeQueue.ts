import { createStore } from 'zustand/vanilla'

import { sleep } from '@/platform/clock'
import type { Platform } from '@/platform/platform'
import { getBackoffDelayMs } from '@/utils/backoff'
import type { ReadonlyStore } from '@/utils/store'

const RETRY_POLICY = { initialDelayMs: 500, maxDelayMs: 30_000 }

/** JSON text by key; null marks a removal. */
type Changes = Map<string, string | null>

export interface WriteQueue {
  status: ReadonlyStore<{ hasWriteFailure: boolean }>
  /** Changes that are not on disk yet. */
  pendingChanges: ReadonlyMap<string, string | null>
  enqueue(key: string, json: string | null): void
  flush(): Promise<void>
  /** Drops the pending changes under `prefix`, and waits for the write in progress. */
  discard(prefix: string): Promise<void>
}

/** Writes changes in order, one transaction at a time, and retries until they are stored. */
export function createWriteQueue({
  keyValueStore,
  clock,
  crashReporter,
}: Pick<Platform, 'keyValueStore' | 'clock' | 'crashReporter'>): WriteQueue {
  const status = createStore(() => ({ hasWriteFailure: false }))
  const pendingChanges: Changes = new Map()
  let currentWrite: Promise<unknown> = Promise.resolve()
  let drainPromise: Promise<void> | null = null

  async function writeChanges(changes: Changes): Promise<void> {
    const entries: Record<string, string> = {}
    const removedKeys: string[] = []
    for (const [key, json] of changes) {
      if (json === null) removedKeys.push(key)
      else entries[key] = json
    }
    if (removedKeys.length < changes.size) await keyValueStore.setMany(entries)
    if (removedKeys.length > 0) await keyValueStore.removeMany(removedKeys)
    for (const [key, json] of changes) {
      if (pendingChanges.get(key) === json) pendingChanges.delete(key)
    }
  }

  async function drainQueue(): Promise<void> {
    let failureCount = 0
    while (pendingChanges.size > 0) {
      try {
        await (currentWrite = writeChanges(new Map(pendingChanges)))
        failureCount = 0
      } catch (error) {
        if (++failureCount === 1) crashReporter.reportError(error)
        status.setState({ hasWriteFailure: true })
        await sleep(clock, getBackoffDelayMs(failureCount, RETRY_POLICY))
      }
    }
    drainPromise = null
    if (status.getState().hasWriteFailure) status.setState({ hasWriteFailure: false })
  }

  return {
    status,
    pendingChanges,
    enqueue(key, json) {
      // Keys keep the order of their last change, for a store that must divide a large write.
      pendingChanges.delete(key)
      pendingChanges.set(key, json)
      // Starting in a microtask gathers the rest of the caller's changes into the transaction.
      drainPromise ??= Promise.resolve().then(drainQueue)
    },
    flush: () => drainPromise ?? Promise.resolve(),
    async discard(prefix) {
      for (const key of pendingChanges.keys()) {
        if (key.startsWith(prefix)) pendingChanges.delete(key)
      }
      await Promise.allSettled([currentWrite])
    },
  }
}
