import type { Post } from '@/api/generated'
import { estimateSpeechMs } from '@/features/voices/speechTiming'
import { SECOND_MS } from '@/utils/duration'

const PACE_SAMPLE_LENGTH = 60
/** The sender and the pause between two posts. */
const POST_OVERHEAD_SEC = 1.5
const OPENING_SENTENCE = /^.{20,400}?(?:[.!?…]\s|[。！？]|$)/m

/** At rate 1. The opening sets the pace, so that a queue's estimate does not scan all of its text. */
export function estimateTextSec(text: string): number {
  if (text === '') return 0
  const sample = text.slice(0, PACE_SAMPLE_LENGTH)
  return (estimateSpeechMs(sample, 1) / SECOND_MS) * (text.length / sample.length)
}

/** The whole queue is estimated again after each post. Posts are immutable, so identity is the key. */
function memoizeByPost(estimateSec: (post: Post) => number): (post: Post) => number {
  const estimates = new WeakMap<Post, number>()
  return (post) => {
    const durationSec = estimates.get(post) ?? estimateSec(post)
    estimates.set(post, durationSec)
    return durationSec
  }
}

export const estimateDurationSec = memoizeByPost(({ text, entities }) => {
  const urlLength = entities.reduce(
    (sum, { type, length }) => sum + (type === 'url' ? length : 0),
    0
  )
  return POST_OVERHEAD_SEC + estimateTextSec(text.slice(0, Math.max(0, text.length - urlLength)))
})

export const estimateHeadlineSec = memoizeByPost((post) => {
  const opening = post.text.slice(0, 400)
  const headlineSec = estimateTextSec(OPENING_SENTENCE.exec(opening)?.[0] ?? opening)
  return Math.min(estimateDurationSec(post), POST_OVERHEAD_SEC + headlineSec)
})
