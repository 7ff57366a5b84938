import type { ReadMarkers } from '@/features/reactions/readMarkers'
import { SECOND_MS } from '@/utils/duration'

import { getDemand } from './demand'
import type { Fetcher } from './fetcher'
import { rewindCursor } from './rewind'
import type { SyncContext } from './syncContext'
import { getPostKey, type BacklogSkip } from './types'

/** Marking posts as read in Telegram is irreversible, so it waits for a possible undo. */
export const UNDO_WINDOW_MS = 30 * SECOND_MS

type BacklogContext = SyncContext & { fetcher: Fetcher; readMarkers: ReadMarkers }

export function skipBacklog(context: BacklogContext, chatId: number): BacklogSkip {
  const { cursors, fetcher, posts, readMarkers, sources } = context
  const source = sources.get(chatId)
  const waitingCount = source ? getDemand(context, source).waitingCount : 0
  const { cursor, topMessageId } = cursors.get(chatId)
  const queue = posts.state.getState().queues.get(chatId) ?? []
  const queuedPosts = queue.filter(({ status }) => status === 'queued')
  // A duplicate would return to the queue when its original is skipped, so it is skipped first.
  const queuedKeys = new Set<string | null>(queuedPosts.map(getPostKey))
  const duplicates = posts
    .listByChat(chatId)
    .filter(({ status, originalKey }) => status === 'excluded' && queuedKeys.has(originalKey))
  const skippedPosts = [...queuedPosts, ...duplicates]

  readMarkers.postpone(chatId, UNDO_WINDOW_MS)
  posts.batch(() => {
    cursors.update(chatId, { cursor: Math.max(cursor, topMessageId) })
    for (const post of [...duplicates, ...queuedPosts]) {
      posts.update(getPostKey(post), {
        status: 'skipped',
        exclusionReason: null,
        originalKey: null,
      })
    }
  })
  readMarkers.recordFinished(chatId, topMessageId)
  fetcher.refetch()

  function undo(): void {
    posts.batch(() => {
      if (topMessageId > cursor) {
        const rewind = { cursor, fetchedAfter: topMessageId, unplayedPosts: [] }
        cursors.update(chatId, rewindCursor(cursors.get(chatId), rewind))
      }
      for (const key of skippedPosts.map(getPostKey)) {
        if (posts.get(key)?.status === 'skipped') posts.update(key, { status: 'queued' })
      }
      // Other posts may have evicted these. The queue then exceeds the limit until it drains.
      posts.add(skippedPosts)
    })
    fetcher.refetch()
  }

  return { skippedCount: queuedPosts.length + waitingCount, undo }
}

export async function skipPostsBefore(
  { connection, cursors, sources }: SyncContext,
  chatIds: readonly number[],
  sinceMs: number
): Promise<void> {
  const since = new Date(sinceMs).toISOString()
  const foundCursors = new Map<number, number>()
  for (const chatId of chatIds) {
    const source = await sources.resolveRef(chatId)
    const { cursor } = await connection.request({ type: 'cursor.find', source, since })
    foundCursors.set(chatId, cursor)
  }
  for (const [chatId, cursor] of foundCursors) {
    cursors.update(chatId, { cursor: Math.max(cursor, cursors.get(chatId).cursor) })
  }
}
