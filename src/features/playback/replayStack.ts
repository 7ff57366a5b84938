import type { Post } from '@/api/generated'
import { getEarliestExpiryMs, isExpired } from '@/features/posts/expiry'
import { getPostKey, type PostStore } from '@/features/posts/types'
import type { AccountContext } from '@/services/context'
import { createDeadlineTimer } from '@/services/deadlineTimer'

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
  context: AccountContext & { posts: PostStore },
  onExpiry: () => void
): ReplayStack {
  const { platform, posts } = context
  const expiryTimer = createDeadlineTimer(context, handleExpiry)
  let finishedPosts: Post[] = []
  let replays: Post[] = []

  function retainPosts(isRetained: (post: Post) => boolean): void {
    finishedPosts = finishedPosts.filter(isRetained)
    replays = replays.filter(isRetained)
  }

  function removeExpiredPosts(): void {
    retainPosts((post) => !isExpired(post, platform.clock.getTimeMs()))
    expiryTimer.set(getEarliestExpiryMs(replays))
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
