import type { Post } from '@/api/generated'
import { getPostKey, type PostStore } from '@/features/posts/types'
import type { CancelTimer } from '@/platform/clock'
import type { AccountContext } from '@/services/context'
import { DAY_MS } from '@/utils/duration'

const MAX_FINISHED_POST_COUNT = 50

/** The posts that Previous can return to, and the replays that play before the queue continues. */
export interface ReplayStack {
  /** Returns the replay at `index` in play order; 0 is the current one. */
  getReplay(index: number): Post | null
  setReplay(post: Post | null): void
  /** Ends the current replay, if any, and makes `post` the target of Previous. */
  addFinished(post: Post): void
  /** Makes the last finished post the current replay and returns it. */
  replayLastFinished(): Post | null
}

/** Holds its own references, because the cache can evict a post as soon as it has finished. */
export function createReplayStack(
  { platform: { clock }, posts }: AccountContext & { posts: PostStore },
  onExpiry: () => void
): ReplayStack {
  let finishedPosts: Post[] = []
  let replays: Post[] = []
  let cancelExpiryTimer: CancelTimer | undefined

  function getRemainingMs({ expiresAt }: Post): number {
    return expiresAt === null ? Infinity : Date.parse(expiresAt) - clock.getTimeMs()
  }

  function retainPosts(isRetained: (post: Post) => boolean): void {
    finishedPosts = finishedPosts.filter(isRetained)
    replays = replays.filter(isRetained)
  }

  function removeExpiredPosts(): void {
    retainPosts((post) => getRemainingMs(post) > 0)
    cancelExpiryTimer?.()
    const delayMs = Math.min(...replays.map(getRemainingMs))
    if (delayMs === Infinity) return
    // Auto-delete periods reach a year, which overflows a native timer's 32-bit delay.
    cancelExpiryTimer = clock.setTimer(handleExpiry, Math.min(delayMs, DAY_MS))
  }

  function handleExpiry(): void {
    removeExpiredPosts()
    onExpiry()
  }

  posts.changes.subscribe((change) => {
    if (change.type !== 'removed' || change.cause !== 'deleted') return
    const deletedKeys = new Set(change.posts.map(getPostKey))
    retainPosts((post) => !deletedKeys.has(getPostKey(post)))
  })

  return {
    getReplay(index) {
      const post = replays[index]
      return post ? (posts.get(getPostKey(post)) ?? post) : null
    },
    setReplay(post) {
      replays = post ? [post] : []
      removeExpiredPosts()
    },
    addFinished(post) {
      finishedPosts = [...finishedPosts, post].slice(-MAX_FINISHED_POST_COUNT)
      replays.shift()
    },
    replayLastFinished() {
      removeExpiredPosts()
      const post = finishedPosts.pop()
      if (!post) return null
      replays.unshift(post)
      removeExpiredPosts()
      return post
    },
  }
}
