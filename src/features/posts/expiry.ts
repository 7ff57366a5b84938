import type { Post } from '@/api/generated'
import type { CancelTimer } from '@/platform/clock'
import { HOUR_MS } from '@/utils/duration'

import type { SyncContext } from './syncContext'
import { getPostKey } from './types'

/** Timers do not count the time that a phone sleeps, so a long delay would fire late. */
const MAX_TIMER_DELAY_MS = HOUR_MS

function getExpiryTimeMs({ expiresAt }: Post): number {
  return expiresAt === null ? Infinity : Date.parse(expiresAt)
}

export function isExpired(post: Post, nowMs: number): boolean {
  return getExpiryTimeMs(post) <= nowMs
}

/** Removes each post from the cache when its auto-delete time passes. */
export function startExpiry({ platform, posts, onClose }: SyncContext): void {
  const { clock, system } = platform
  let nextExpiryTimeMs = Infinity
  let cancelTimer: CancelTimer | undefined

  function scheduleRemoval(candidates: readonly Post[]): void {
    const timeMs = candidates.reduce((min, post) => Math.min(min, getExpiryTimeMs(post)), Infinity)
    if (timeMs >= nextExpiryTimeMs) return
    nextExpiryTimeMs = timeMs
    cancelTimer?.()
    const delayMs = Math.min(MAX_TIMER_DELAY_MS, Math.max(0, timeMs - clock.getTimeMs()))
    cancelTimer = clock.setTimer(removeExpiredPosts, delayMs)
  }

  function removeExpiredPosts(): void {
    const nowMs = clock.getTimeMs()
    const expiredPosts = posts.listAll().filter((post) => isExpired(post, nowMs))
    posts.remove(expiredPosts.map(getPostKey), 'expired')
    nextExpiryTimeMs = Infinity
    scheduleRemoval(posts.listAll())
  }

  posts.changes.subscribe((change) => {
    if (change.type === 'added') scheduleRemoval(change.posts)
    if (change.type === 'updated') scheduleRemoval([change.post])
  })
  onClose(
    system.appState.subscribe(() => {
      if (nextExpiryTimeMs <= clock.getTimeMs()) removeExpiredPosts()
    })
  )
  removeExpiredPosts()
}
