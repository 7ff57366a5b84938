import { getBaseLanguage, isLocale } from '@/i18n/locale'
import { resources } from '@/i18n/resources'

import otherSpokenWords from './otherSpokenWords.json'

export type SpokenWords = typeof resources.en.translation.spoken

/** Languages that posts are often written in and that the interface does not offer. */
const OTHER_SPOKEN_WORDS: Partial<Record<string, SpokenWords>> = otherSpokenWords

/** Returns the words that the app adds to a post, in `languageTag` or, failing that, in English. */
export function getSpokenWords(languageTag: string): { words: SpokenWords; language: string } {
  const language = getBaseLanguage(languageTag)
  const words = isLocale(language)
    ? resources[language].translation.spoken
    : OTHER_SPOKEN_WORDS[language]
  return words
    ? { words, language: languageTag }
    : { words: resources.en.translation.spoken, language: 'en' }
}
