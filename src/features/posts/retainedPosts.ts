import type { Post } from '@/api/generated'
import type { AccountDataContext } from '@/services/context'
import { createDeadlineTimer } from '@/services/deadlineTimer'

import { getEarliestExpiryMs, isExpired } from './expiry'
import { loadPostStore } from './postStore'
import { getPostKey } from './types'

const ERASED_CONTENT = {
  text: '',
  entities: [],
  fileName: null,
  forwardedFrom: null,
} satisfies Partial<Post>

function hasExpiringContent({ expiresAt, text, fileName, forwardedFrom }: Post): boolean {
  return expiresAt !== null && Boolean(text || fileName || forwardedFrom)
}

/**
 * Erases each cached post's content at its auto-delete time, while the account's services are not
 * running. The record stays for them to remove, since that returns its duplicates to the queue.
 * Resolves to whether any content remains to be erased later.
 */
export async function startRetainedPostExpiry(context: AccountDataContext): Promise<boolean> {
  const posts = await loadPostStore(context)
  const timer = createDeadlineTimer(context, eraseExpiredContent)
  const listExpiringPosts = (): Post[] => posts.listAll().filter(hasExpiringContent)

  function eraseExpiredContent(): void {
    const nowMs = context.platform.clock.getTimeMs()
    posts.batch(() => {
      for (const post of listExpiringPosts()) {
        if (isExpired(post, nowMs)) posts.update(getPostKey(post), ERASED_CONTENT)
      }
    })
    timer.set(getEarliestExpiryMs(listExpiringPosts()))
  }

  eraseExpiredContent()
  return listExpiringPosts().length > 0
}
