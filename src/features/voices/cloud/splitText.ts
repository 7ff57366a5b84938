import { hasLetterOrDigit } from '@/features/speech/text/words'

/** The ends of clauses, then of words, then of any character with its combining marks. */
const BOUNDARY_PATTERNS = [
  /[,;:)»”–—]\s+|[、，；：]/g,
  /\s+/g,
  new RegExp(String.raw`\P{M}\p{M}*`, 'gu'),
]
const SENTENCE_END = /[.!?…。！？][\p{Pe}\p{Pf}"']*$/u
const CLAUSE_END = /[,;:、，；：]$/

/** Splits at the most natural boundary near the middle. Parts with nothing to say are dropped. */
export function splitInHalf(text: string): string[] {
  const getDistanceFromMiddle = (offset: number): number => Math.abs(offset - text.length / 2)
  const [offset = Math.ceil(text.length / 2)] = BOUNDARY_PATTERNS.flatMap((pattern) =>
    [...text.matchAll(pattern)]
      .map((match) => match.index + match[0].length)
      .filter((candidate) => getDistanceFromMiddle(candidate) <= text.length / 3)
      .sort((first, second) => getDistanceFromMiddle(first) - getDistanceFromMiddle(second))
  )
  return [text.slice(0, offset), text.slice(offset)]
    .map((part) => part.trim())
    .filter(hasLetterOrDigit)
}

export function splitToByteLimit(text: string, maxBytes: number): string[] {
  if (new TextEncoder().encode(text).length <= maxBytes) return [text]
  return splitInHalf(text).flatMap((part) => splitToByteLimit(part, maxBytes))
}

/** Puts each text on its own line and ends it as a sentence, so that the engine pauses after it. */
export function joinSentences(texts: readonly string[]): string {
  return texts
    .map((text, index) => {
      const needsFullStop = index < texts.length - 1 && !SENTENCE_END.test(text)
      return needsFullStop ? `${text.replace(CLAUSE_END, '')}.` : text
    })
    .join('\n')
}
