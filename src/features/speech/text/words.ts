/** A character class body for the scripts that put no space between words. */
export const UNSPACED_SCRIPTS =
  '\\u0E00-\\u0EFF\\u1000-\\u109F\\u1780-\\u17FF\\u3040-\\u30FF\\u3400-\\u9FFF\\uF900-\\uFAFF'

const SPACED_WORD = new RegExp(`[\\p{L}\\p{N}][^\\s${UNSPACED_SCRIPTS}]*`, 'gu')
const UNSPACED_CHARACTER = new RegExp(`[${UNSPACED_SCRIPTS}]`, 'g')
const LETTER_OR_DIGIT = new RegExp(String.raw`[\p{L}\p{N}]`, 'u')
const HAN_CHARACTER = /[\u3400-\u9FFF\uF900-\uFAFF]/
const KANA_CHARACTER = /[\u3040-\u30FF]/

export function hasLetterOrDigit(text: string): boolean {
  return LETTER_OR_DIGIT.test(text)
}

function getCharactersPerWord(character: string): number {
  if (HAN_CHARACTER.test(character)) return 1.6
  return KANA_CHARACTER.test(character) ? 2.5 : 4.5
}

/** Counts words; in a script without spaces it estimates them from the usual word length. */
export function countWords(text: string): number {
  let wordCount = 0
  const spacedText = text.replace(UNSPACED_CHARACTER, (character) => {
    wordCount += 1 / getCharactersPerWord(character)
    return ' '
  })
  return wordCount + (spacedText.match(SPACED_WORD)?.length ?? 0)
}
