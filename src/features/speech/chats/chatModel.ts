import { z } from 'zod'

import type { Post } from '@/api/generated'

import {
  detectLanguage,
  POST_SCORE_MARGIN,
  WEAK_EXPECTATION_FACTOR,
} from '../language/detectLanguage'
import { joinLines } from '../text/lines'
import type { MappedText } from '../text/mappedText'
import { countWords } from '../text/words'
import { EMPTY_FOOTER_MODEL, footerModelSchema, learnFooters } from './footers'

/** What the app has learned about a chat from its posts. Its size is bounded. */
export const chatModelSchema = z.object({
  footers: footerModelSchema,
  /** The languages of the latest sampled posts, oldest first. */
  recentLanguages: z.array(z.string()),
  postCount: z.int(),
})

export type ChatModel = z.infer<typeof chatModelSchema>

export const EMPTY_CHAT_MODEL: ChatModel = {
  footers: EMPTY_FOOTER_MODEL,
  recentLanguages: [],
  postCount: 0,
}

const LANGUAGE_SAMPLE_COUNT = 5
/** Detection is the costliest step of storing a post, so a known chat is only sampled. */
const LANGUAGE_SAMPLE_INTERVAL = 16
const SAMPLE_LENGTH = 200
const MIN_SAMPLE_WORD_COUNT = 4

/** Returns the chat's most frequent recent language; the latest wins a tie. */
export function getUsualLanguage({ recentLanguages }: ChatModel): string | undefined {
  const countVotes = (language: string): number =>
    recentLanguages.filter((vote) => vote === language).length
  return [...recentLanguages].reverse().sort((a, b) => countVotes(b) - countVotes(a))[0]
}

function sampleLanguage(
  model: ChatModel,
  lines: readonly MappedText[],
  profileLanguage: string
): string[] {
  const { recentLanguages, postCount } = model
  const isDue =
    recentLanguages.length < LANGUAGE_SAMPLE_COUNT || postCount % LANGUAGE_SAMPLE_INTERVAL === 0
  const text = isDue ? joinLines(lines).slice(0, SAMPLE_LENGTH) : ''
  if (countWords(text) < MIN_SAMPLE_WORD_COUNT) return recentLanguages
  // A small margin, so that a wrong first guess cannot confirm itself.
  const expectedLanguage = getUsualLanguage(model) ?? profileLanguage
  const language = detectLanguage(
    text,
    expectedLanguage,
    POST_SCORE_MARGIN * WEAK_EXPECTATION_FACTOR
  )
  return [...recentLanguages, language].slice(-LANGUAGE_SAMPLE_COUNT)
}

export function learnFromPost(
  model: ChatModel,
  post: Post,
  lines: readonly MappedText[],
  profileLanguage: string
): ChatModel {
  return {
    footers: learnFooters(model.footers, post, lines),
    recentLanguages: sampleLanguage(model, lines, profileLanguage),
    postCount: model.postCount + 1,
  }
}
