import type { PostNewFrame } from '@/api/generated'

import { getCacheSpace } from './demand'
import { isExpired } from './expiry'
import type { SyncContext } from './syncContext'

export type PostPage = Omit<PostNewFrame, 'type'>

/**
 * Stores the page's new posts and its cursor in one write. A repeated page changes nothing.
 * Returns false if the page must be fetched again: an earlier page is missing, or it does not fit.
 */
export function storePage(context: SyncContext, page: PostPage): boolean {
  const { cursors, platform, posts } = context
  const { chatId } = page
  const { cursor, topMessageId } = cursors.get(chatId)
  if (page.cursor <= cursor) return true
  const minTopMessageId = page.cursor + (page.hasMore ? 1 : 0)
  cursors.update(chatId, { topMessageId: Math.max(topMessageId, minTopMessageId) })

  const nowMs = platform.clock.getTimeMs()
  const newPosts = page.posts.filter((post) => post.messageId > cursor && !isExpired(post, nowMs))
  const { cacheLimit, freeCount } = getCacheSpace(context)
  if (page.afterCursor > cursor || newPosts.length > freeCount) return false

  posts.batch(() => {
    // Older Android versions divide a very large write, so the cursor must follow its posts.
    posts.add(newPosts)
    cursors.update(chatId, { cursor: page.cursor })
    posts.evict(cacheLimit)
  })
  return true
}
