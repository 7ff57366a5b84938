import { getPostKey, isQueued, type CachedMessage, type PostStore } from '@/features/posts/types'
import type { StatsRecorder } from '@/features/stats/types'
import type { AccountContext } from '@/services/context'

import type { Pipeline } from '../createPipeline'
import { estimateDurationSec } from '../script/duration'

/** Each counted post is written again, so a large exclusion is spread over several heard posts. */
const MAX_COUNTED_POSTS_PER_HEARD_POST = 100

type Dependencies = Pick<AccountContext, 'readingRules'> & {
  posts: PostStore
  stats: Pick<StatsRecorder, 'addTimeSaved'>
  pipeline: Pipeline
  getRate(): number
}

function isUncounted(post: CachedMessage): boolean {
  return (
    post.status === 'excluded' && post.exclusionReason !== 'noSpeech' && !post.isTimeSavedRecorded
  )
}

/**
 * Reports each post's saved time once. An excluded post counts when the listener next hears a post,
 * or when it is evicted, so that trying a rule and undoing it saves nothing.
 */
export function recordTimeSaved(dependencies: Dependencies): void {
  const { readingRules, posts, stats, pipeline, getRate } = dependencies
  const uncountedKeys = new Set(posts.listAll().filter(isUncounted).map(getPostKey))

  function canReturnToQueue({ originalKey }: CachedMessage): boolean {
    return originalKey !== null && isQueued(posts.get(originalKey))
  }

  function countPost(post: CachedMessage, durationSec: number): void {
    stats.addTimeSaved(durationSec / getRate())
    posts.update(getPostKey(post), { isTimeSavedRecorded: true })
  }

  function handleHeardPost(heardPost: CachedMessage): void {
    // With Headlines on, the player reports all that it left out, footers included.
    if (!heardPost.isTimeSavedRecorded && !readingRules.getState().isHeadlinesOnly) {
      const footerSec = pipeline.estimateFooterSec(heardPost)
      if (footerSec > 0) countPost(heardPost, footerSec)
    }
    let count = 0
    for (const key of uncountedKeys) {
      const post = posts.get(key)
      if (!post || canReturnToQueue(post)) continue
      uncountedKeys.delete(key)
      countPost(post, estimateDurationSec(post))
      count += 1
      if (count === MAX_COUNTED_POSTS_PER_HEARD_POST) break
    }
  }

  posts.changes.subscribe((change) => {
    if (change.type === 'updated') {
      const key = getPostKey(change.post)
      if (isUncounted(posts.get(key) ?? change.post)) uncountedKeys.add(key)
      else uncountedKeys.delete(key)
      if (change.post.status === 'heard' && change.previous.status !== 'heard') {
        handleHeardPost(change.post)
      }
    } else if (change.type === 'removed') {
      for (const post of change.posts) {
        const wasUncounted = uncountedKeys.delete(getPostKey(post))
        if (wasUncounted && change.cause === 'evicted') countPost(post, estimateDurationSec(post))
      }
    }
  })
}
