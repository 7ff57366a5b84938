import type { i18n as I18n } from 'i18next'

import { getBaseLanguage, isLocale, LOCALES } from '@/i18n/locale'

import { isSameLanguage, type Voice } from './voice'
import type { Gender, VoiceOptions } from './voiceProfile'

/** Every voice reads digits in its own language. */
const UNTRANSLATED_SAMPLE = '1, 2, 3, 4, 5.'

export function getSampleText(i18n: I18n, languageTag: string): string {
  const language = getBaseLanguage(languageTag)
  return isLocale(language) ? i18n.t('voices.sample', { lng: language }) : UNTRANSLATED_SAMPLE
}

/** Also lists the interface languages that have no voice, so that the user can install one. */
export function listLanguageChoices(voices: readonly Voice[], currentLanguage: string): string[] {
  const languages = [currentLanguage, ...voices.map(({ language }) => language)]
  const missingLocales = LOCALES.filter(
    (locale) => !languages.some((language) => isSameLanguage(language, locale))
  )
  return [...new Set([...languages, ...missingLocales])]
}

/** Returns the voices of the language's region, or of all its regions if that has none. */
export function listVoiceChoices(voices: readonly Voice[], language: string): Voice[] {
  const regionalVoices = voices.filter((voice) => voice.language === language)
  return regionalVoices.length > 0
    ? regionalVoices
    : voices.filter((voice) => isSameLanguage(voice.language, language))
}

/** Whether a voice of the profile's gender is neither chosen nor known to exist. */
export function isGenderUnavailable(voices: readonly Voice[], options: VoiceOptions): boolean {
  if (options.gender === 'neutral' || options.voiceName !== '') return false
  return !voices.some(
    ({ language, gender }) =>
      gender === options.gender && isSameLanguage(language, options.language)
  )
}

export function contradictsGender(voice: Voice | undefined, gender: Gender): boolean {
  return gender !== 'neutral' && Boolean(voice?.gender) && voice?.gender !== gender
}
