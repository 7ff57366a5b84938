// Metro inlines this import, so the 1 MB n-gram table loads at the first detection.
import { eld } from 'eld/extrasmall'

/** eld's codes that voices know under another tag. It has one model for Malay and Indonesian. */
const LANGUAGE_TAGS: Record<string, string> = { ms: 'id', no: 'nb', tl: 'fil' }

/** eld reads this many UTF-8 bytes of a text, in n-grams that start three bytes apart. */
const SAMPLE_BYTE_COUNT = 350
const NGRAM_STRIDE_BYTES = 3
/** eld reports a mean n-gram weight `w` as the score `w / (w + SCORE_SCALE)`. */
const SCORE_SCALE = 25

/** Letters that a language lacks and a neighbour has. They decide texts too short for n-grams. */
const FOREIGN_LETTERS: Record<string, RegExp> = {
  ru: /[іїєґўјљњћђџ]/g,
  uk: /[ыэъёўјљњћђџ]/g,
  be: /[ищъїєјљњћђџ]/g,
  bg: /[ыэёіїєґўјљњћђџ]/g,
  sr: /[ыэёъьйяющіїєґў]/g,
  ar: /[پچژگکیٹڈڑےں]/g,
  fa: /[ةٹڈڑےں]/g,
  en: /[đơưă\u1EA0-\u1EF9]/g,
}

/** Spellings that identify a language that eld lacks. The first match wins. */
const UNMODELLED_LANGUAGES: [language: string, spelling: RegExp][] = [
  ['tg', /[ӣӯҷ]/g],
  ['kk', /[әұ]/g],
  ['uz', /[қғҳ]|[og][ʻ‘'’](?!s\b|clock)[a-z]|q[aeio]|(?:lari|ning|dagi|moqda)\b/g],
  ['ky', /[ңөү]/g],
]

/** A rarer letter is probably part of a quoted name. */
const MIN_LETTER_SHARE = 0.015

function isFrequent(pattern: RegExp | undefined, text: string): boolean {
  const count = pattern ? (text.match(pattern)?.length ?? 0) : 0
  return count > text.length * MIN_LETTER_SHARE
}

export function lacksLettersOf(language: string, text: string): boolean {
  return isFrequent(FOREIGN_LETTERS[language], text)
}

/**
 * Returns the total n-gram weight of each language that the lower-case `text` can be in, highest
 * first. Unlike eld's scores, the gap between two totals grows with the length of the text.
 */
export function scoreLanguages(text: string): Map<string, number> {
  const byteCount = Math.min(SAMPLE_BYTE_COUNT, new TextEncoder().encode(text).length)
  const ngramCount = byteCount / NGRAM_STRIDE_BYTES
  const result = eld.detect(text)
  const scores = Object.entries(result.getScores())
    .map(([code, score]): [string, number] => [
      LANGUAGE_TAGS[code] ?? code,
      (ngramCount * SCORE_SCALE * score) / (1 - score),
    ])
    .filter(([language]) => !lacksLettersOf(language, text))

  const isLatin = /^[a-z]/.test(text)
  const [unmodelled] = UNMODELLED_LANGUAGES.find(([, spelling]) => isFrequent(spelling, text)) ?? []
  if (unmodelled && !(isLatin && result.isReliable())) scores.unshift([unmodelled, Infinity])
  return new Map(scores)
}
