import type { Source } from '@/features/sources/types'

import type { CacheSpace, SourceDemand } from './credits'
import type { SyncContext } from './syncContext'

type DemandContext = Pick<SyncContext, 'appSettings' | 'sources' | 'posts' | 'cursors'>

/** The sources to fetch, in play order. */
export function listWatchedSources({ sources }: DemandContext): Source[] {
  return sources.state.getState().selected.filter((source) => source.isAvailable)
}

export function getDemand({ posts, cursors }: DemandContext, source: Source): SourceDemand {
  const { chatId } = source
  const { cursor, topMessageId } = cursors.get(chatId)
  const queuedCount = posts.state.getState().queues.get(chatId)?.length ?? 0
  const idCount = Math.max(0, topMessageId - cursor)
  // A basic group shares its message ids with the account's other chats, so they overcount.
  const isBasicGroup = source.accessHash === null
  const waitingCount = isBasicGroup
    ? Math.min(idCount, Math.max(1, source.unread - queuedCount))
    : idCount
  return { chatId, queuedCount, waitingCount }
}

export function listDemands(context: DemandContext): SourceDemand[] {
  return listWatchedSources(context).map((source) => getDemand(context, source))
}

export function getCacheSpace({ appSettings, cursors, posts }: DemandContext): CacheSpace {
  const { cacheLimit } = appSettings.getState()
  const usedCount = cursors
    .listAll()
    .reduce(
      (count, { unrestoredIds }) => count + (unrestoredIds?.length ?? 0),
      posts.state.getState().queuedCount
    )
  return { cacheLimit, freeCount: Math.max(0, cacheLimit - usedCount) }
}
