import type { Post } from '@/api/generated'

/** Typical speech at rate 1, pauses included. */
const ALPHABETIC_CHARACTERS_PER_SEC = 15
const SYLLABIC_CHARACTERS_PER_SEC = 5.5
const SYLLABIC_CHARACTER = /[\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF]/
const SCRIPT_SAMPLE_LENGTH = 40
/** The sender and the pause between two posts. */
const POST_OVERHEAD_SEC = 1.5
const OPENING_SENTENCE = /^.{20,400}?(?:[.!?…]\s|[。！？]|$)/m

export function estimateTextSec(text: string): number {
  const isSyllabic = SYLLABIC_CHARACTER.test(text.slice(0, SCRIPT_SAMPLE_LENGTH))
  return text.length / (isSyllabic ? SYLLABIC_CHARACTERS_PER_SEC : ALPHABETIC_CHARACTERS_PER_SEC)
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
