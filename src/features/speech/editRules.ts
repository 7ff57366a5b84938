import { z } from 'zod'

import type { ReadingRules } from './readingRules'
import { cleanTerm } from './script/pronunciations'
import { isSpeakable } from './text/placeholders'

export type Pronunciation = ReadingRules['pronunciations'][number]
export type TermError = 'empty' | 'unspoken' | 'tooLong' | 'exists'

export const MAX_TERM_LENGTH = 100
export const MAX_POST_AGE_OPTIONS_HOURS = [6, 12, 24, 48, 72, 168] as const

const MUTE_WORD_SEPARATOR = /[,،，、;\n]/

function getTermKey(term: string): string {
  return cleanTerm(term).toLowerCase()
}

function toIssue(error: TermError): { error: TermError; abort: true } {
  return { error, abort: true }
}

/** Issue messages are `TermError` values. Links and emoji never reach a rule, so they fail. */
function createTermSchema(existingTerms: readonly string[]): z.ZodString {
  const existingKeys = new Set(existingTerms.map(getTermKey))
  return z
    .string()
    .trim()
    .min(1, toIssue('empty'))
    .max(MAX_TERM_LENGTH, toIssue('tooLong'))
    .refine((term) => cleanTerm(term) !== '', toIssue('unspoken'))
    .refine((term) => !existingKeys.has(getTermKey(term)), toIssue('exists'))
}

export function createPronunciationSchema(
  otherPronunciations: readonly Pronunciation[]
): z.ZodType<Pronunciation, Pronunciation> {
  return z.object({
    written: createTermSchema(otherPronunciations.map(({ written }) => written)),
    spoken: createTermSchema([]).refine(
      (term) => isSpeakable(cleanTerm(term)),
      toIssue('unspoken')
    ),
  })
}

/** Adds the comma-separated terms of `input`, or none of them. Terms already muted are ignored. */
export function addMuteWords(
  muteWords: readonly string[],
  input: string
): { muteWords: string[] } | { error: TermError } {
  const terms = input.split(MUTE_WORD_SEPARATOR).filter((term) => term.trim() !== '')
  if (terms.length === 0) return { error: 'empty' }

  const result = [...muteWords]
  for (const term of terms) {
    const { data, error } = createTermSchema(result).safeParse(term)
    const termError = error?.issues[0]?.message as TermError | undefined
    if (termError && termError !== 'exists') return { error: termError }
    if (data !== undefined && !isSpeakable(cleanTerm(data))) return { error: 'unspoken' }
    if (data !== undefined) result.push(data)
  }
  return result.length > muteWords.length ? { muteWords: result } : { error: 'exists' }
}
