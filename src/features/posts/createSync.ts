import type { ReactionOutbox } from '@/features/reactions/reactionOutbox'
import type { ReadMarkers } from '@/features/reactions/readMarkers'
import { SECOND_MS } from '@/utils/duration'

import { createStepQueue, finishInterruptedUndos, skipBacklog, skipPostsBefore } from './backlog'
import { startCacheMaintenance } from './cacheMaintenance'
import { listDemands } from './demand'
import { createEditTracker } from './editTracker'
import { createExpiry } from './expiry'
import { createFetcher } from './fetcher'
import type { SyncContext } from './syncContext'
import type { Sync } from './types'

/** The system allows 30 s, which also cover the app's start-up and the batch notification. */
const BACKGROUND_FETCH_TIMEOUT_MS = 24 * SECOND_MS

export function createSync(
  context: SyncContext & { outbox: ReactionOutbox; readMarkers: ReadMarkers }
): Sync {
  const { connection, outbox, platform, readMarkers, storage } = context
  let backgroundFetchCount = 0
  const isBackgroundFetch = (): boolean => backgroundFetchCount > 0
  const { removeExpiredPosts } = createExpiry(context)
  const edits = createEditTracker({ ...context, isBackgroundFetch })
  const fetcher = createFetcher({ ...context, edits, isBackgroundFetch })
  const steps = createStepQueue(context)

  async function fetchAndSend(): Promise<void> {
    if (connection.state.getState().status === 'connected') {
      fetcher.refetch()
      // This fails if the socket died while the app was suspended, and a new one then takes over.
      await fetcher.waitUntilIdle()
    }
    if (!(await connection.reconnect())) return
    await fetcher.waitUntilIdle()
    await Promise.all([edits.waitUntilIdle(), outbox.waitUntilIdle(), readMarkers.waitUntilIdle()])
    await storage.flush()
  }

  async function runBackgroundFetch(): Promise<void> {
    backgroundFetchCount += 1
    const release = connection.retain()
    await new Promise<void>((resolve) => {
      const cancelTimeout = platform.clock.setTimer(resolve, BACKGROUND_FETCH_TIMEOUT_MS)
      void fetchAndSend()
        .catch(platform.crashReporter.reportError)
        .finally(() => {
          cancelTimeout()
          resolve()
        })
    })
    backgroundFetchCount -= 1
    release()
  }

  return {
    state: fetcher.state,
    fetchPost: edits.fetchPost,
    runBackgroundFetch,
    removeExpiredPosts,
    countWaitingPosts: () =>
      listDemands(context).reduce((total, { waitingCount }) => total + waitingCount, 0),
    start() {
      removeExpiredPosts()
      finishInterruptedUndos(context)
      startCacheMaintenance(context)
      edits.start()
      fetcher.start()
      outbox.start()
      readMarkers.start()
    },
    skipBacklog: (chatId) => skipBacklog({ ...context, edits, fetcher, steps }, chatId),
    skipPostsBefore: (chatIds, sinceMs) => skipPostsBefore(context, chatIds, sinceMs),
  }
}
