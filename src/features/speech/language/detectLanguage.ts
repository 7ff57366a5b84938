import { getBaseLanguage } from '@/i18n/locale'

import { countWords } from '../text/words'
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

const SAMPLE_LENGTH = 600
const KANA = /[\u3041-\u30FA]/g
const MIN_KANA_SHARE = 0.1
/** Japanese headlines can be all kanji, but not longer texts. */
const MAX_KANJI_ONLY_LENGTH = 16
const MIN_LATIN_WORD_COUNT = 3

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
  const scores = [...scoreLanguages(text)].filter(([language]) => isWrittenIn(language, script))
  const [bestLanguage, bestScore] = scores[0] ?? [commonLanguage, 0]
  const defaultLanguage = isScriptExpected ? expectedLanguage : commonLanguage
  if (lacksLettersOf(defaultLanguage, text)) return bestLanguage

  // Names say little about the language around them.
  const nameCount = words.slice(1).filter(isCapitalized).length
  const evidenceShare = Math.max(0.5, 1 - nameCount / words.length)
  const defaultScore = scores.find(([language]) => language === defaultLanguage)?.[1] ?? 0
  const isClear = (bestScore - defaultScore) * evidenceShare > scoreMargin
  if (isClear) return bestLanguage
  // Every voice can read a few Latin words, such as a product name.
  const isLatinName = script === LATIN && words.length - nameCount < MIN_LATIN_WORD_COUNT
  return isLatinName && countWords(text) <= 2 * MIN_LATIN_WORD_COUNT
    ? expectedLanguage
    : defaultLanguage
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
