import type { Post } from '@/api/generated'
import { DAY_MS, HOUR_MS } from '@/utils/duration'

import { createHasher } from '../text/hash'
import { hasLink } from '../text/lines'
import type { MappedText } from '../text/mappedText'
import { countWords } from '../text/words'

/**
 * A post is a duplicate only if it says nothing that an earlier one did not: its words are that
 * post's words, or their opening sentences. No language-independent test can tell a reworded fact
 * from a changed one, so a single different word makes a post new.
 */
export interface Fingerprint {
  /** The post without its chat's footers. */
  bodyHash: number
  /** The same without a closing credit, which only another chat's copy of the post can ignore. */
  uncreditedHash: number
  /** The texts that would repeat this post. */
  prefixHashes: number[]
  /** How far apart the post and its original can have been sent. */
  windowMs: number
}

export const DUPLICATE_WINDOW_MS = 3 * DAY_MS
const MIN_WORD_COUNT = 12
/** For a post that only its footer makes long enough: hours later, the same alert is news again. */
const SHORT_BODY_WINDOW_MS = HOUR_MS
const MIN_SHORT_BODY_WORD_COUNT = 6
const MAX_CREDIT_WORD_COUNT = 8
const MAX_PREFIX_COUNT = 5
const SENTENCE_END = /[.!?…؟।] |[。！？]/g
const NUMBER = new RegExp(String.raw`(?<![@\w])\p{N}`, 'u')

/** Whether `line` is like `via @channel`, or a footer that is not learned yet. */
function isCredit(post: Post, line: MappedText): boolean {
  return (
    hasLink(post, line) && countWords(line.text) <= MAX_CREDIT_WORD_COUNT && !NUMBER.test(line.text)
  )
}

/** `bodyLines` is the post without its footers. Returns null if it is too short to be a duplicate. */
export function createFingerprint(
  post: Post,
  bodyLines: readonly MappedText[]
): Fingerprint | null {
  const hasher = createHasher()
  hasher.append(post.fileName ?? '')
  const hashes: number[] = []
  let wordCount = 0
  let hashBeforeLastLine: number | undefined
  for (const line of bodyLines) {
    hashBeforeLastLine = hashes.at(-1)
    for (const sentence of line.text.replace(SENTENCE_END, '$&\n').split('\n')) {
      hasher.append(sentence)
      if (wordCount < MIN_WORD_COUNT) wordCount += countWords(sentence)
      if (wordCount >= MIN_WORD_COUNT) hashes.push(hasher.getHash())
    }
  }

  const bodyHash = hashes.at(-1)
  if (bodyHash === undefined) {
    if (wordCount < MIN_SHORT_BODY_WORD_COUNT || countWords(post.text) < MIN_WORD_COUNT) return null
    const hash = hasher.getHash()
    return {
      bodyHash: hash,
      uncreditedHash: hash,
      prefixHashes: [hash],
      windowMs: SHORT_BODY_WINDOW_MS,
    }
  }
  const hasCredit = bodyLines.slice(-1).some((line) => isCredit(post, line))
  return {
    bodyHash,
    uncreditedHash: (hasCredit ? hashBeforeLastLine : undefined) ?? bodyHash,
    prefixHashes: [...new Set([...hashes.slice(0, 1), ...hashes.slice(-MAX_PREFIX_COUNT)])],
    windowMs: DUPLICATE_WINDOW_MS,
  }
}
