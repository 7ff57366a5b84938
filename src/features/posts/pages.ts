import type { Post, PostNewFrame } from '@/api/generated'

import { getCacheSpace } from './demand'
import { isExpired } from './expiry'
import { advanceCursor, selectUnfetchedPosts } from './rewind'
import type { SyncContext } from './syncContext'

export type PostPage = Omit<PostNewFrame, 'type'>

/**
 * Stores the page's new posts and its cursor in one write. A repeated page changes nothing.
 * Returns false if the page must be fetched again: an earlier page is missing, or it does not fit.
 */
export function storePage(context: SyncContext, page: PostPage): boolean {
  const { cursors, platform, posts } = context
  const { chatId } = page
  const position = cursors.get(chatId)
  const { cursor, topMessageId } = position
  if (page.cursor <= cursor) return true
  const minTopMessageId = page.cursor + (page.hasMore ? 1 : 0)
  cursors.update(chatId, { topMessageId: Math.max(topMessageId, minTopMessageId) })

  const nowMs = platform.clock.getTimeMs()
  const newPosts = selectUnfetchedPosts(position, page.posts).filter(
    (post) => !isExpired(post, nowMs)
  )
  const { cacheLimit, freeCount } = getCacheSpace(context)
  const doesFit = newPosts.length <= freeCount || hasInterleavedAlbum(newPosts)
  if (page.afterCursor > cursor || !doesFit) return false

  posts.batch(() => {
    // Older Android versions divide a very large write, so the cursor must follow its posts.
    posts.add(newPosts)
    cursors.update(chatId, advanceCursor(position, page.cursor))
    posts.evict(cacheLimit)
  })
  return true
}

/** The server cannot end a page inside an album, so such a page can exceed its credit slightly. */
function hasInterleavedAlbum(posts: readonly Post[]): boolean {
  return posts.some((post, index) => post.messageId < (posts[index - 1]?.lastMessageId ?? 0))
}
