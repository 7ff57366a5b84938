export const LOCALES = ['vi', 'en', 'zh', 'ja', 'ko', 'ru', 'fr'] as const
export type Locale = (typeof LOCALES)[number]

/** Returns the language subtag of a BCP-47 tag: `zh` for `zh-Hans-CN`. */
export function getBaseLanguage(languageTag: string): string {
  return languageTag.replace(/[-_].*/, '').toLowerCase()
}

/** Codes that speech engines and language detection use for the same language. */
const LANGUAGE_ALIASES: Record<string, string> = {
  cmn: 'zh',
  in: 'id',
  iw: 'he',
  no: 'nb',
  tl: 'fil',
}

/** Like `getBaseLanguage`, with one code for each language: `zh` for `cmn-CN`. */
export function getCanonicalLanguage(languageTag: string): string {
  const language = getBaseLanguage(languageTag)
  return LANGUAGE_ALIASES[language] ?? language
}

/** Returns the first interface language that matches one of `languageTags`, or English. */
export function selectLocale(languageTags: readonly string[]): Locale {
  return languageTags.map(getBaseLanguage).find(isLocale) ?? 'en'
}

export function isLocale(language: string): language is Locale {
  return LOCALES.some((locale) => locale === language)
}

/** Each language in its own words, so that a user can find it whatever the current language. */
export const LOCALE_NAMES: Record<Locale, string> = {
  vi: 'Tiếng Việt',
  en: 'English',
  zh: '中文',
  ja: '日本語',
  ko: '한국어',
  ru: 'Русский',
  fr: 'Français',
}
