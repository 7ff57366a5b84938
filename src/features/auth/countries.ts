import { getCountries, getCountryCallingCode, type CountryCode } from 'libphonenumber-js/min'

import type { Locale } from '@/i18n/locale'

import en from './countryNames/en.json'
import fr from './countryNames/fr.json'
import ja from './countryNames/ja.json'
import ko from './countryNames/ko.json'
import ru from './countryNames/ru.json'
import vi from './countryNames/vi.json'
import zh from './countryNames/zh.json'

/** From Unicode CLDR. The names ship with the app because Hermes has no Intl.DisplayNames. */
const COUNTRY_NAMES: Record<Locale, Record<CountryCode, string>> = { en, fr, ja, ko, ru, vi, zh }

export interface Country {
  code: CountryCode
  name: string
  englishName: string
  /** With its plus sign. */
  callingCode: string
}

export function getCountry(code: CountryCode, locale: Locale): Country {
  return {
    code,
    name: COUNTRY_NAMES[locale][code],
    englishName: en[code],
    callingCode: `+${getCountryCallingCode(code)}`,
  }
}

/** Sorted by name, in the order of `locale`. */
export function listCountries(locale: Locale): Country[] {
  const collator = new Intl.Collator(locale)
  return getCountries()
    .map((code) => getCountry(code, locale))
    .sort((first, second) => collator.compare(first.name, second.name))
}
