import type { Source } from '@/features/sources/types'

import { rewindCursor } from './rewind'
import type { SyncContext } from './syncContext'
import { getPostKey, isUnplayed, type CachedMessage } from './types'

/** Keeps the cache consistent with the selection, Telegram's read markers and the cache limit. */
export function startCacheMaintenance(context: SyncContext): void {
  const { appSettings, cursors, posts, sources } = context

  function listUnplayedPosts(chatId: number): CachedMessage[] {
    return posts.listByChat(chatId).filter(isUnplayed)
  }

  function removeReadPosts({ chatId, lastReadMessageId }: Source): void {
    const { cursor, readMessageId } = cursors.get(chatId)
    if (lastReadMessageId <= readMessageId) return
    cursors.update(chatId, {
      cursor: Math.max(cursor, lastReadMessageId),
      readMessageId: lastReadMessageId,
    })
    // Older posts are still here on purpose: they were excluded, or restored by an undo.
    const readPosts = listUnplayedPosts(chatId).filter(
      ({ messageId }) => messageId > readMessageId && messageId <= lastReadMessageId
    )
    posts.remove(readPosts.map(getPostKey), 'readElsewhere')
  }

  /** The cursor moves back, so that selecting the chat again fetches the same posts. */
  function removeDeselectedPosts(chatId: number): void {
    const unplayedPosts = listUnplayedPosts(chatId)
    if (unplayedPosts.length === 0) return
    const position = cursors.get(chatId)
    const cursor = unplayedPosts
      .filter(({ status }) => status === 'queued')
      .reduce((min, post) => Math.min(min, post.messageId - 1), position.cursor)
    cursors.update(chatId, rewindCursor(position, { cursor, fetchedAfter: cursor, unplayedPosts }))
    posts.remove(unplayedPosts.map(getPostKey), 'deselected')
  }

  function reconcileQueues(): void {
    const { queues } = posts.state.getState()
    for (const chatId of queues.keys()) {
      if (!sources.get(chatId)?.selected) removeDeselectedPosts(chatId)
    }
    for (const { chatId, isMigrated } of sources.state.getState().selected) {
      if (isMigrated && !queues.has(chatId)) sources.update(chatId, { selected: false })
    }
  }

  function reconcileSources(previousSelection: readonly Source[]): void {
    posts.batch(() => {
      for (const { chatId } of previousSelection) {
        if (!sources.get(chatId)?.selected) removeDeselectedPosts(chatId)
      }
      sources.state.getState().selected.forEach(removeReadPosts)
    })
    reconcileQueues()
  }

  function evictPosts(): void {
    posts.evict(appSettings.getState().cacheLimit)
  }

  sources.state.subscribe((_, previous) => reconcileSources(previous.selected))
  posts.state.subscribe(() => {
    reconcileQueues()
    evictPosts()
  })
  context.onClose(appSettings.subscribe(evictPosts))
  reconcileSources([])
  evictPosts()
}
