import type { ReadingRules } from '../readingRules'
import { cleanText } from '../text/cleanText'
import { replaceMatches, type MappedText } from '../text/mappedText'
import { PLACEHOLDER } from '../text/placeholders'
import { getTermPatternSource } from '../text/termPattern'

export type Pronouncer = (input: MappedText) => MappedText

/** Returns a term that the user typed in the form that it has in a post's cleaned text. */
export function cleanTerm(term: string): string {
  return cleanText(term).text.replace(PLACEHOLDER, ' ').replace(/\s+/g, ' ').trim()
}

/** The pronouncer ignores case, prefers the longest term, and never replaces its own output. */
export function createPronouncer(pronunciations: ReadingRules['pronunciations']): Pronouncer {
  const terms = pronunciations
    .map(({ written, spoken }) => ({ written: cleanTerm(written), spoken: cleanTerm(spoken) }))
    .filter(({ written }) => written !== '')
    .sort((first, second) => second.written.length - first.written.length)
  if (terms.length === 0) return (input) => input

  const groups = terms.map(({ written }) => `(${getTermPatternSource(written)})`)
  const pattern = new RegExp(groups.join('|'), 'giu')
  return (input) =>
    replaceMatches(input, pattern, (match) => {
      const term = terms.find((_term, index) => match[index + 1] !== undefined)
      return term?.spoken ?? match[0]
    })
}
