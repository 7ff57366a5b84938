import type { Post } from '@/api/generated'
import { createDeadlineTimer } from '@/services/deadlineTimer'

import type { SyncContext } from './syncContext'
import { getPostKey, type Sync } from './types'

function getExpiryTimeMs({ expiresAt }: Post): number {
  return expiresAt === null ? Infinity : Date.parse(expiresAt)
}

/** Returns `Infinity` if none of `posts` has an auto-delete time. */
export function getEarliestExpiryMs(posts: readonly Post[]): number {
  return posts.reduce((minMs, post) => Math.min(minMs, getExpiryTimeMs(post)), Infinity)
}

export function isExpired(post: Post, nowMs: number): boolean {
  return getExpiryTimeMs(post) <= nowMs
}

/** Removes each post from the cache when its auto-delete time passes. */
export function createExpiry(context: SyncContext): Pick<Sync, 'removeExpiredPosts'> {
  const { platform, posts } = context
  const timer = createDeadlineTimer(context, removeExpiredPosts)

  function removeExpiredPosts(): void {
    const nowMs = platform.clock.getTimeMs()
    const expiredPosts = posts.listAll().filter((post) => isExpired(post, nowMs))
    posts.remove(expiredPosts.map(getPostKey), 'expired')
    timer.set(getEarliestExpiryMs(posts.listAll()))
  }

  posts.changes.subscribe((change) => {
    if (change.type === 'added') timer.setIfEarlier(getEarliestExpiryMs(change.posts))
    if (change.type === 'updated') timer.setIfEarlier(getExpiryTimeMs(change.post))
  })
  return { removeExpiredPosts }
}
