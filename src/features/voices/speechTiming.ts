import { SECOND_MS } from '@/utils/duration'

/** Deliberate pauses at rate 1. Faster speech shortens them in proportion. */
export const CLAUSE_PAUSE_MS = 100
export const SENTENCE_PAUSE_MS = 250
export const POST_PAUSE_MS = 800

const LETTERS_PER_SECOND = 15
const SYLLABIC_CHARACTER =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/gu
const LETTERS_PER_SYLLABIC_CHARACTER = 2.5

export function estimateSpeechMs(text: string, rate: number): number {
  const syllabicCount = text.match(SYLLABIC_CHARACTER)?.length ?? 0
  const letterCount = text.length + syllabicCount * (LETTERS_PER_SYLLABIC_CHARACTER - 1)
  return (letterCount / LETTERS_PER_SECOND / rate) * SECOND_MS
}
