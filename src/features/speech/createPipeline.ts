import type { Post } from '@/api/generated'
import { getPostKey, type CachedMessage } from '@/features/posts/types'
import { HOUR_MS } from '@/utils/duration'

import { getUsualLanguage, learnFromPost } from './chats/chatModel'
import { omitFooters } from './chats/footers'
import type { ChatModels } from './chats/loadChatModels'
import type { DuplicateIndex } from './exclusions/duplicateIndex'
import { createFingerprint } from './exclusions/fingerprint'
import { createMutePattern } from './exclusions/muteWords'
import type { ReadingRules } from './readingRules'
import { createScriptDraft, hasSpeech, type ScriptDraft } from './script/buildScript'
import { createDraftCache } from './script/draftCache'
import { estimateTextSec } from './script/duration'
import { createPronouncer } from './script/pronunciations'
import { joinLines, parseLines } from './text/lines'
import type { MappedText } from './text/mappedText'
import type { ScriptBuilder } from './types'

const PREPARATION_TEXT_LENGTH = 1500

export type Classification = Pick<CachedMessage, 'exclusionReason' | 'originalKey'>

export interface PipelineDependencies {
  chatModels: ChatModels
  duplicateIndex: DuplicateIndex
  getRules(): ReadingRules
  getProfileLanguage(): string
  /** Returns the language that the user has fixed for a source. */
  getFixedLanguage(chatId: number): string | null
  getTimeMs(): number
}

/** The reading rules as functions of a post, with no post store, timer or screen. */
export interface Pipeline extends Pick<ScriptBuilder, 'buildScript' | 'prepareScript'> {
  /** Learns from newly fetched posts, then classifies each. */
  addPosts(posts: readonly Post[]): Classification[]
  /** Decides whether a rule excludes `post`. If none does, later posts can be its duplicates. */
  classifyPost(post: Post): Classification
  isTooOld(post: Post): boolean
  /** Estimates the speech time of the footers that the script of `post` leaves out. */
  estimateFooterSec(post: Post): number
  /** Removes the text of `post` from the cache of scripts. */
  removeScript(post: Post): void
}

/** Returns `compute` with a cache of its latest result. */
function memoizeLast<Input, Output>(compute: (input: Input) => Output): (input: Input) => Output {
  let last: { input: Input; output: Output } | undefined
  return (input) => {
    if (last?.input !== input) last = { input, output: compute(input) }
    return last.output
  }
}

export function createPipeline(dependencies: PipelineDependencies): Pipeline {
  const { chatModels, duplicateIndex, getRules, getProfileLanguage } = dependencies
  const getMutePattern = memoizeLast(createMutePattern)
  const getPronouncer = memoizeLast(createPronouncer)
  const draftCache = createDraftCache()

  function getBodyLines(post: Post, lines: readonly MappedText[]): readonly MappedText[] {
    return omitFooters(chatModels.get(post.chatId).footers, post, lines)
  }

  function getSpokenLines(post: Post, lines: readonly MappedText[]): readonly MappedText[] {
    return getRules().omitsFooters ? getBodyLines(post, lines) : lines
  }

  function isTooOld(post: Post): boolean {
    const { maxPostAgeHours } = getRules()
    if (maxPostAgeHours === null) return false
    return dependencies.getTimeMs() - Date.parse(post.sentAt) > maxPostAgeHours * HOUR_MS
  }

  function classifyLines(post: Post, lines: readonly MappedText[]): Classification {
    const rules = getRules()
    const key = getPostKey(post)
    function exclude(
      exclusionReason: Classification['exclusionReason'],
      originalKey: string | null = null
    ): Classification {
      duplicateIndex.remove(key)
      return { exclusionReason, originalKey }
    }

    const bodyLines = getBodyLines(post, lines)
    if (!hasSpeech(post, rules.omitsFooters ? bodyLines : lines)) return exclude('noSpeech')
    if (isTooOld(post)) return exclude('tooOld')
    // Footers count, because an advertisement is often marked only there.
    if (getMutePattern(rules.muteWords)?.test(joinLines(lines))) return exclude('muted')

    const fingerprint = createFingerprint(post, bodyLines)
    if (fingerprint) {
      const originalKey = duplicateIndex.findOriginalKey(post, fingerprint)
      if (originalKey && rules.excludesDuplicates) return exclude('duplicate', originalKey)
      const sentAtMs = Date.parse(post.sentAt)
      duplicateIndex.add({ key, chatId: post.chatId, sentAtMs, hashes: fingerprint.prefixHashes })
    }
    return { exclusionReason: null, originalKey: null }
  }

  function getDraft(post: Post): ScriptDraft {
    const rules = getRules()
    const chatModel = chatModels.get(post.chatId)
    const fixedLanguage = dependencies.getFixedLanguage(post.chatId)
    const options = {
      expectedLanguage: fixedLanguage ?? getUsualLanguage(chatModel) ?? getProfileLanguage(),
      isLanguageFixed: fixedLanguage !== null,
      pronounce: getPronouncer(rules.pronunciations),
    }
    return draftCache.getDraft(post, { ...options, rules, chatModel }, () =>
      createScriptDraft(post, getSpokenLines(post, parseLines(post)), options)
    )
  }

  return {
    isTooOld,
    classifyPost: (post) => classifyLines(post, parseLines(post)),
    addPosts(posts) {
      const parsedPosts = posts.map((post) => ({ post, lines: parseLines(post) }))
      for (const chatId of new Set(posts.map((post) => post.chatId))) {
        const model = parsedPosts
          .filter(({ post }) => post.chatId === chatId)
          .reduce(
            (model, { post, lines }) => learnFromPost(model, post, lines, getProfileLanguage()),
            chatModels.get(chatId)
          )
        chatModels.set(chatId, model)
      }
      return parsedPosts.map(({ post, lines }) => classifyLines(post, lines))
    },
    removeScript: draftCache.removeDrafts,
    prepareScript: (post) => getDraft(post).prepareLines(PREPARATION_TEXT_LENGTH),
    buildScript: (post, { includesSender }) => getDraft(post).buildScript(includesSender),
    estimateFooterSec(post) {
      const lines = parseLines(post)
      const spokenLines = getSpokenLines(post, lines)
      return estimateTextSec(joinLines(lines.filter((line) => !spokenLines.includes(line))))
    },
  }
}
