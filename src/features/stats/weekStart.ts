import type { Day } from 'date-fns'

import { getBaseLanguage, type Locale } from '@/i18n/locale'
import type { DeviceLocale } from '@/platform/deviceLocale'

// Unicode CLDR week data; other countries start on Monday. Hermes has no Intl.Locale to ask.
const SUNDAY_COUNTRIES =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW'
const SATURDAY_COUNTRIES = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'

const COUNTRY_BY_LOCALE: Record<Locale, string> = {
  en: 'US',
  fr: 'FR',
  ja: 'JP',
  ko: 'KR',
  ru: 'RU',
  vi: 'VN',
  zh: 'CN',
}

/** The phone's region decides if the phone uses `locale`; otherwise the language's main region. */
export function getWeekStart(locale: Locale, deviceLocale: DeviceLocale): Day {
  const isDeviceLanguage = deviceLocale.getLanguageTags().map(getBaseLanguage).includes(locale)
  const countryCode = isDeviceLanguage ? deviceLocale.getCountryCode() : COUNTRY_BY_LOCALE[locale]
  if (SUNDAY_COUNTRIES.split(' ').includes(countryCode)) return 0
  return SATURDAY_COUNTRIES.split(' ').includes(countryCode) ? 6 : 1
}
