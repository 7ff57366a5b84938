import { getCountry, getLocales, uses24HourClock } from 'react-native-localize'

import type { DeviceLocale } from '../deviceLocale'

export function createDeviceLocale(): DeviceLocale {
  return {
    getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
    getCountryCode: getCountry,
    uses24HourClock,
  }
}
