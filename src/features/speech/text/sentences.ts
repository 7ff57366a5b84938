import { getBaseLanguage } from '@/i18n/locale'

import {
  NAME_PREFIXES,
  NUMBER_PREFIXES,
  ORDINAL_STOP_LANGUAGES,
  SENTENCE_OPENERS,
} from './abbreviations'
import { forEachMatch, splitAtOffsets, type MappedText } from './mappedText'

export const UNKNOWN_LANGUAGE = 'und'

/** Terminal punctuation or a smiley, with the quotation marks and brackets that it closes. */
const TERMINATOR =
  /([.!?…。！？｡؟۔।॥։።។။]+(?: \.)*|．(?![\d０-９])|[:;]-?\)+)(?: ?»|["'”’“)\]」』）】])*/g
const UNSPACED_TERMINATOR = /[。．！？｡।។။]/
const CJK_START = /^[\u3040-\u30FF\u3400-\u9FFF]/
/** After a closing quotation mark or bracket, a particle or a comma continues the sentence. */
const CJK_CONTINUATION = /^(?:[とっのをがはにでも、，,。]|라고|고\s|며\s)/
const LAST_TOKEN = new RegExp(String.raw`[\p{L}\p{M}\p{N}°.]*$`, 'u')
const NEXT_WORD = new RegExp(
  String.raw`^[^\p{L}\p{N}\uE000-\uE002]*([\p{L}\p{N}]+|[\uE000-\uE002])`,
  'u'
)
/** Unicode classes Georgian letters as lower case, although its sentences have no capital. */
const LOWER_CASE_WORD = new RegExp(String.raw`^(?![\u10D0-\u10FF])\p{Ll}+$`, 'u')
/** Thai and Lao end a sentence with a space, which they also put between its clauses. */
const THAI_SPACE = /[\u0E01-\u0EFF] (?=[\u0E01-\u0E44\u0E81-\u0EC4])/g
const MIN_THAI_SENTENCE_LENGTH = 50
/** The rules look no further than this on either side, which keeps the cost linear. */
const CONTEXT_LENGTH = 24

const LIST_MARKER = /(?<=^|\s)(?:[•⁃] ?)?(\d{1,2}|[a-z])(\.\)|[.)])(?= )/g
const SECTION_NUMBER = new RegExp(
  String.raw`^[^\p{L}\p{N}]*(?:\d{1,3}(?:\.\d{1,3})*|[IVX]+|\p{L})$`,
  'u'
)
const SINGLE_LETTER = new RegExp(
  String.raw`^[\p{Lu}\p{Ll}\p{Script=Devanagari}\p{Script=Arabic}]\p{M}*$`,
  'u'
)
const DOTTED_ABBREVIATION = new RegExp(String.raw`^(?:\p{L}{1,2}\.)+\p{L}{1,2}$`, 'u')
const NUMBER_WITH_UNIT = new RegExp(String.raw`\d[ -]?\p{Ll}$`, 'u')
const LEADING_INITIAL = new RegExp(String.raw`^ \p{L}\.`, 'u')

/** `before` is the sentence so far, or its last `CONTEXT_LENGTH` characters. */
function isFinalStop(before: string, nextWord: string, language: string): boolean {
  if (SECTION_NUMBER.test(before)) return false
  const token = LAST_TOKEN.exec(before)?.[0] ?? ''
  const lowerToken = token.toLowerCase()
  const isNumberNext = /^\d/.test(nextWord)
  const uncapitalizedToken = lowerToken.slice(0, 1) + token.slice(1)
  if (NAME_PREFIXES.has(token) || NAME_PREFIXES.has(uncapitalizedToken)) return false
  if (isNumberNext && NUMBER_PREFIXES.has(lowerToken)) return false
  // After a number, a single letter is a unit, as in `2007 г.`, and not an initial.
  if (NUMBER_WITH_UNIT.test(before)) return !isNumberNext
  const hasOrdinalStops = language === UNKNOWN_LANGUAGE || ORDINAL_STOP_LANGUAGES.has(language)
  const isOrdinal = hasOrdinalStops && /^\d{1,2}$/.test(token)
  if (isOrdinal || SINGLE_LETTER.test(token) || DOTTED_ABBREVIATION.test(token)) {
    return SENTENCE_OPENERS.has(nextWord)
  }
  return true
}

function isSentenceEnd(match: RegExpExecArray, sentenceStart: number, language: string): boolean {
  const [punctuation, terminator = ''] = match
  const end = match.index + punctuation.length
  const before = match.input.slice(
    Math.max(sentenceStart, match.index - CONTEXT_LENGTH),
    match.index
  )
  const after = match.input.slice(end, end + CONTEXT_LENGTH)
  const [, nextWord] = NEXT_WORD.exec(after) ?? []
  if (!nextWord) return false
  if (punctuation !== terminator && CJK_CONTINUATION.test(after.trimStart())) return false
  if (UNSPACED_TERMINATOR.test(terminator)) return true
  if (/[!?]/.test(terminator) && CJK_START.test(after)) return true
  if (!after.startsWith(' ')) return false
  if (LOWER_CASE_WORD.test(nextWord) && !after.startsWith(' @')) return false
  // An omission inside a sentence: `[...]` or `. . .`
  if (before.endsWith('[') || terminator === '. . .') return false
  // `U.S. I` and `J. A. Smith`: a letter with its own full stop is another initial.
  const followingWord = LEADING_INITIAL.test(after) ? `${nextWord}.` : nextWord
  return terminator !== '.' || isFinalStop(before, followingWord, language)
}

/** Returns where the later items start in a line such as `1) First 2) Second`. */
function findListItemOffsets(text: string): number[] {
  const offsets: number[] = []
  let expectedMarker: string | null = null
  forEachMatch(text, LIST_MARKER, ([, label = '', suffix = ''], { start }) => {
    const marker = label + suffix
    if (start > 0 && marker !== expectedMarker) return
    if (start > 0) offsets.push(start)
    const nextLabel = /\d/.test(label)
      ? String(Number(label) + 1)
      : String.fromCharCode(label.charCodeAt(0) + 1)
    expectedMarker = nextLabel + suffix
  })
  return offsets
}

/** Returns where each sentence but the last ends. */
export function findSentenceOffsets(text: string, language: string): number[] {
  const offsets: number[] = []
  forEachMatch(text, TERMINATOR, (match, { end }) => {
    if (isSentenceEnd(match, offsets.at(-1) ?? 0, language)) offsets.push(end)
  })
  return offsets
}

function findThaiSentenceOffsets(text: string): number[] {
  const offsets: number[] = []
  forEachMatch(text, THAI_SPACE, (_match, { end }) => {
    if (end - (offsets.at(-1) ?? 0) >= MIN_THAI_SENTENCE_LENGTH) offsets.push(end)
  })
  return offsets
}

/** Splits one line of cleaned text. */
export function splitSentences(line: MappedText, languageTag: string): MappedText[] {
  const language = getBaseLanguage(languageTag)
  return splitAtOffsets(line, findListItemOffsets(line.text))
    .flatMap((item) => splitAtOffsets(item, findSentenceOffsets(item.text, language)))
    .flatMap((sentence) => splitAtOffsets(sentence, findThaiSentenceOffsets(sentence.text)))
}
