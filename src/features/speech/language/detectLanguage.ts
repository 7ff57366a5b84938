import { getBaseLanguage } from '@/i18n/locale'

import { lacksLettersOf, scoreLanguages } from './scoreLanguages'
import {
  findMainScript,
  HAN_AND_KANA,
  isCapitalized,
  isWrittenIn,
  LATIN,
  type ScriptSample,
} from './scripts'

/** By how much n-gram weight another language must lead the expected one: about three words. */
export const POST_SCORE_MARGIN = 300
/** A change of voice inside a post needs about a sentence of evidence. */
export const PARAGRAPH_SCORE_MARGIN = 700
/** Scales a margin when the expected language is only a guess. */
export const WEAK_EXPECTATION_FACTOR = 0.25

const SAMPLE_LENGTH = 600
const MIN_SCORED_LENGTH = 6
const KANA = /[\u3041-\u30FA]/g
const MIN_KANA_SHARE = 0.1
/** Japanese headlines can be all kanji, but not longer texts. */
const MAX_KANJI_ONLY_LENGTH = 16
const MIN_EVIDENCE_SHARE = 0.3
const MAX_NAME_WORD_COUNT = 6
const MAX_NAME_PLAIN_WORD_COUNT = 2

/** Counts the words that are not names, which say little about the language around them. */
function countPlainWords(words: readonly string[]): number {
  // The first word has a capital in any case, so it follows the second.
  return words.filter((word, index) => !isCapitalized(index === 0 ? (words[1] ?? '') : word)).length
}

function selectChineseOrJapanese(text: string, expectedLanguage: string): string {
  if ((text.match(KANA)?.length ?? 0) >= text.length * MIN_KANA_SHARE) return 'ja'
  return expectedLanguage === 'ja' && text.length <= MAX_KANJI_ONLY_LENGTH ? 'ja' : 'zh'
}

function selectLanguage(
  { script, words }: ScriptSample,
  expectedLanguage: string,
  scoreMargin: number
): string {
  const text = words.join(' ').toLowerCase()
  if (script === HAN_AND_KANA) return selectChineseOrJapanese(text, expectedLanguage)
  const [commonLanguage = 'en'] = script.languages
  if (script.languages.length === 1) return commonLanguage

  const isScriptExpected = isWrittenIn(expectedLanguage, script)
  if (isScriptExpected && text.length < MIN_SCORED_LENGTH) return expectedLanguage
  const scores = [...scoreLanguages(text)].filter(([language]) => isWrittenIn(language, script))
  const [bestLanguage, bestScore] = scores[0] ?? [commonLanguage, 0]
  const defaultLanguage = isScriptExpected ? expectedLanguage : commonLanguage
  if (lacksLettersOf(defaultLanguage, text)) return bestLanguage

  const plainWordCount = countPlainWords(words)
  const evidenceShare = Math.max(MIN_EVIDENCE_SHARE, plainWordCount / words.length)
  const defaultScore = scores.find(([language]) => language === defaultLanguage)?.[1] ?? 0
  const lead = (bestScore - defaultScore) * evidenceShare
  // Every voice can read a few Latin words, such as a product name.
  const isLatinName =
    script === LATIN &&
    plainWordCount <= MAX_NAME_PLAIN_WORD_COUNT &&
    words.length <= MAX_NAME_WORD_COUNT
  if (isScriptExpected || isLatinName) return lead > scoreMargin ? bestLanguage : expectedLanguage
  return lead > scoreMargin * WEAK_EXPECTATION_FACTOR ? bestLanguage : commonLanguage
}

/**
 * Returns the BCP-47 tag of `text`. It is `expectedTag` unless that language cannot be written in
 * the text's script, or another one leads it by `scoreMargin`.
 */
export function detectLanguage(text: string, expectedTag: string, scoreMargin: number): string {
  const sample = findMainScript(text.slice(0, SAMPLE_LENGTH))
  if (!sample) return expectedTag
  const expectedLanguage = getBaseLanguage(expectedTag)
  const language = selectLanguage(sample, expectedLanguage, scoreMargin)
  const isSameModel = language === 'id' && expectedLanguage === 'ms'
  return language === expectedLanguage || isSameModel ? expectedTag : language
}
