import type { Post } from '@/api/generated'

import { hasLink } from '../chats/footers'
import { createHasher, normalizeForHash } from '../text/hash'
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
}

const MIN_WORD_COUNT = 12
const MAX_CREDIT_WORD_COUNT = 8
const MAX_PREFIX_COUNT = 5
const SENTENCE_BREAK = /(?<=[.!?…؟।]) |(?<=[。！？])/
const TAGS_ONLY = /^[#@]\S+(?: [#@]\S+)*$/

/** Whether the last sentence is like `via @channel`, or a footer that is not learned yet. */
function endsInCredit(post: Post, lines: readonly MappedText[], lastSentence: string): boolean {
  const lastLine = lines.at(-1)
  if (TAGS_ONLY.test(lastSentence)) return true
  return (
    lastLine !== undefined &&
    countWords(lastLine.text) <= MAX_CREDIT_WORD_COUNT &&
    !/\p{N}/u.test(lastLine.text) &&
    hasLink(post, lastLine)
  )
}

/** Returns null if `bodyLines`, the post without its footers, is too short to be a duplicate. */
export function createFingerprint(
  post: Post,
  bodyLines: readonly MappedText[]
): Fingerprint | null {
  const hasher = createHasher()
  hasher.append(post.fileName ?? '')
  const hashes: number[] = []
  let wordCount = 0
  let hashBeforeLastLine: number | undefined
  let lastSentence = ''
  for (const line of bodyLines) {
    hashBeforeLastLine = hashes.at(-1)
    for (const sentence of line.text.split(SENTENCE_BREAK)) {
      hasher.append(normalizeForHash(sentence))
      if (wordCount < MIN_WORD_COUNT) wordCount += countWords(sentence)
      if (wordCount >= MIN_WORD_COUNT) hashes.push(hasher.getHash())
      lastSentence = sentence
    }
  }

  const bodyHash = hashes.at(-1)
  if (bodyHash === undefined) return null
  const hashBeforeCredit = TAGS_ONLY.test(lastSentence) ? hashes.at(-2) : hashBeforeLastLine
  const hasCredit = endsInCredit(post, bodyLines, lastSentence)
  return {
    bodyHash,
    uncreditedHash: (hasCredit ? hashBeforeCredit : undefined) ?? bodyHash,
    prefixHashes: [...new Set([...hashes.slice(0, 1), ...hashes.slice(-MAX_PREFIX_COUNT)])],
  }
}
