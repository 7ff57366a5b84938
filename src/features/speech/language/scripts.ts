import { countWords } from '../text/words'

export interface Script {
  /** Matches a run of the script's letters. */
  pattern: RegExp
  /** The languages that use the script, the most common first. Empty for Latin: all others. */
  languages: readonly string[]
}

function defineScript(scriptNames: string, languages: string): Script {
  const letters = scriptNames.replace(/(\w+) ?/g, '\\p{Script=$1}')
  return { pattern: new RegExp(`[${letters}]+`, 'gu'), languages: languages.split(' ') }
}

export const LATIN: Script = {
  pattern: new RegExp(String.raw`\p{Script=Latin}[\p{Script=Latin}\p{M}'’]*`, 'gu'),
  languages: [],
}
export const HAN_AND_KANA = defineScript('Han Hiragana Katakana', 'zh ja')

const NON_LATIN_SCRIPTS = [
  defineScript('Cyrillic', 'ru uk be bg sr kk uz tg ky'),
  defineScript('Arabic', 'ar fa ur ku'),
  HAN_AND_KANA,
  defineScript('Hangul', 'ko'),
  defineScript('Devanagari', 'hi mr'),
  defineScript('Thai', 'th'),
  defineScript('Hebrew', 'he'),
  defineScript('Greek', 'el'),
  defineScript('Armenian', 'hy'),
  defineScript('Georgian', 'ka'),
  defineScript('Ethiopic', 'am'),
  defineScript('Bengali', 'bn'),
  defineScript('Gurmukhi', 'pa'),
  defineScript('Gujarati', 'gu'),
  defineScript('Oriya', 'or'),
  defineScript('Tamil', 'ta'),
  defineScript('Telugu', 'te'),
  defineScript('Kannada', 'kn'),
  defineScript('Malayalam', 'ml'),
  defineScript('Sinhala', 'si'),
  defineScript('Lao', 'lo'),
  defineScript('Khmer', 'km'),
  defineScript('Myanmar', 'my'),
]

/**
 * Posts in every script quote Latin names and terms, and their voices can read them, while a
 * Latin-script voice is silent on other scripts. So a Latin word counts for less.
 */
const LATIN_WORD_WEIGHT = 0.5
const LATIN_NAME_WEIGHT = 0.2

const LETTER = new RegExp(String.raw`\p{L}`, 'u')

export interface ScriptSample {
  script: Script
  /** The words of the text that are in `script`. */
  words: readonly string[]
}

export function isCapitalized(word: string): boolean {
  return word !== word.toLowerCase()
}

/** Returns the script of most of `text`, or null if `text` has no letter. */
export function findMainScript(text: string): ScriptSample | null {
  const latinWords = text.match(LATIN.pattern) ?? []
  const nameCount = latinWords.filter(isCapitalized).length
  let mainSample: ScriptSample | null = { script: LATIN, words: latinWords }
  let mainWeight =
    nameCount * LATIN_NAME_WEIGHT + (latinWords.length - nameCount) * LATIN_WORD_WEIGHT

  let remainder = text.replace(LATIN.pattern, ' ')
  for (const script of NON_LATIN_SCRIPTS) {
    if (!LETTER.test(remainder)) break
    const words = remainder.match(script.pattern)
    if (!words) continue
    remainder = remainder.replace(script.pattern, ' ')
    const weight = countWords(words.join(' '))
    if (weight > mainWeight) {
      mainSample = { script, words }
      mainWeight = weight
    }
  }
  return mainWeight > 0 ? mainSample : null
}

export function isWrittenIn(language: string, script: Script): boolean {
  return script === LATIN
    ? language === 'uz' || !NON_LATIN_SCRIPTS.some(({ languages }) => languages.includes(language))
    : script.languages.includes(language)
}
