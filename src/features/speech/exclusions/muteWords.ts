import { cleanTerm } from '../script/pronunciations'
import { getTermPatternSource } from '../text/termPattern'

/** Matches whole words in any case. A final `*` stands for any ending, as in `football*`. */
export function createMutePattern(muteWords: readonly string[]): RegExp | null {
  const sources = muteWords.flatMap((muteWord) => {
    const isPrefix = muteWord.trim().endsWith('*')
    const term = cleanTerm(muteWord.replace(/\*+\s*$/, ''))
    return term === '' ? [] : [getTermPatternSource(term, { isPrefix })]
  })
  return sources.length > 0 ? new RegExp(sources.join('|'), 'iu') : null
}
