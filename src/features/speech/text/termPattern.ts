import { UNSPACED_SCRIPTS } from './words'

/** Korean attaches particles to a word, so a term in Hangul needs no boundary either. */
const WORD_CHARACTER = `(?![${UNSPACED_SCRIPTS}\\uAC00-\\uD7AF])[\\p{L}\\p{M}\\p{N}]`
const STARTS_WITH_WORD = new RegExp(`^${WORD_CHARACTER}`, 'u')
const ENDS_WITH_WORD = new RegExp(`${WORD_CHARACTER}$`, 'u')
const PATTERN_SYNTAX = /[\\^$.*+?()[\]{}|/]/g

/** Returns the source of a Unicode pattern that matches `term` literally, as whole words. */
export function getTermPatternSource(term: string, { isPrefix = false } = {}): string {
  const start = STARTS_WITH_WORD.test(term) ? `(?<!${WORD_CHARACTER})` : ''
  const end = !isPrefix && ENDS_WITH_WORD.test(term) ? `(?!${WORD_CHARACTER})` : ''
  return start + term.replace(PATTERN_SYNTAX, '\\$&') + end
}
