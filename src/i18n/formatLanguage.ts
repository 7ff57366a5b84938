import type { TFunction } from 'i18next'

import { getCanonicalLanguage } from './locale'
import type { en } from './locales/en'

const REGION_SUBTAG = /[-_]([a-z]{2}|\d{3})(?=$|[-_])/i

/**
 * "English (US)" for `en-US`; the tag itself if the language has no name here. The names come from
 * Unicode CLDR and ship with the app, because Hermes has no Intl.DisplayNames.
 */
export function formatLanguage(t: TFunction, languageTag: string): string {
  const code = getCanonicalLanguage(languageTag) as keyof typeof en.languages
  const language = t(`languages.${code}`, { defaultValue: '' })
  if (!language) return languageTag

  const region = REGION_SUBTAG.exec(languageTag)?.[1]?.toUpperCase()
  return region ? t('common.languageWithRegion', { language, region }) : language
}
